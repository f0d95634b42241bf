import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Text } from "@/components";
import { colors, space, tint } from "@/design/tokens";
import { useOnline } from "@/hooks/use-online";

/** The banner takes the top of the screen, status bar included, so that it covers nothing. */
export function OfflineFrame({ children }) {
  const { t } = useTranslation("app");
  const online = useOnline();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.frame}>
      {!online && (
        <View role="alert" aria-live="polite" style={[styles.banner, { paddingTop: insets.top + space.xs }]}>
          <Icon icon={WifiOff} tone="warning" size={16} />
          <Text variant="small" tone="warning" bold style={styles.words}>
            {t("offline.banner")}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={online ? insets : { ...insets, top: 0 }}>
        <View style={styles.frame}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
    backgroundColor: tint(colors.warning)
  },
  words: { flexShrink: 1 }
});
