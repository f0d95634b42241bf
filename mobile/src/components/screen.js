import { LinearGradient } from "expo-linear-gradient";
import { ScrollView, StyleSheet, View } from "react-native";
import { gradients, space } from "@/design/tokens";
import { useClearance } from "@/hooks/use-clearance";
import { Header } from "./header";

/** A page: its header, content that scrolls, and a footer that stays above the keyboard and the navigation. */
export function Screen({ title, subtitle, back, right, footer, scroll = true, contentStyle, children }) {
  const clearance = useClearance();
  const content = [styles.content, { paddingBottom: footer ? space.sm : clearance.bottom }, contentStyle];

  return (
    <LinearGradient colors={gradients.page} style={[styles.fill, { paddingTop: clearance.top }]}>
      {Boolean(title || back) && <Header title={title} subtitle={subtitle} back={back} right={right} />}
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={content}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, content]}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: clearance.bottom }]}>{footer}</View>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xxs },
  footer: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.xs }
});
