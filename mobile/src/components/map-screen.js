import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "@/design/tokens";
import { useClearance } from "@/hooks/use-clearance";
import { Card } from "./card";
import { BackButton } from "./header";
import { MapView } from "./map-view";

/** A map with a sheet below it. The sheet grows with its content, then scrolls, so some map always shows. */
export function MapScreen({ map, back, left, right, banner, overlay, footer, contentStyle, children }) {
  const clearance = useClearance();
  const [sheetHeight, setSheetHeight] = useState(0);
  const padding = { top: clearance.top + sizes.target - space.xs, bottom: sheetHeight };

  // A screen under another reports no height.
  const measure = ({ nativeEvent: { layout } }) => layout.height && setSheetHeight(Math.round(layout.height));

  return (
    <View style={styles.screen}>
      <MapView {...map} padding={padding} style={StyleSheet.absoluteFill} />
      {overlay && <View style={[styles.overlay, padding]}>{overlay}</View>}
      <View style={[styles.window, { paddingTop: clearance.top }]}>
        <View style={styles.controls}>
          {back && <BackButton back={back} />}
          {left}
          <View style={styles.right}>{right}</View>
        </View>
        {banner}
      </View>
      <Card onLayout={measure} style={[styles.sheet, { paddingBottom: clearance.bottom }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          tabIndex={0}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none"
  },
  window: {
    flexGrow: 1,
    minHeight: "25%",
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
    pointerEvents: "box-none"
  },
  controls: { flexDirection: "row", alignItems: "center", gap: space.xs, pointerEvents: "box-none" },
  right: { marginLeft: "auto", flexDirection: "row", gap: space.xs },
  sheet: {
    flexShrink: 1,
    gap: 0,
    padding: 0,
    borderBottomWidth: 0,
    borderRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0
  },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.xxs },
  footer: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.xs }
});
