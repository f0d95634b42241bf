import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Row, Text } from "@/components";
import { colors, space } from "@/design/tokens";

export function OtpCard({ otp }) {
  const { t } = useTranslation("trip");
  const digits = [...otp];

  return (
    <Card tone="cyan" style={styles.card}>
      <View style={styles.words}>
        <Text bold>{t("otp.title")}</Text>
        <Text variant="small" tone="soft">
          {t("otp.hint")}
        </Text>
      </View>
      <Row
        gap={space.xxs}
        accessible
        role="group"
        aria-label={t("otp.spoken", { digits: digits.join(" ") })}
        style={styles.digits}
      >
        {digits.map((digit, index) => (
          <Text
            key={index}
            variant="display"
            centred
            tabular
            maxFontSizeMultiplier={1.3}
            style={styles.digit}
          >
            {digit}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xxs,
    padding: space.xs,
    paddingLeft: space.sm
  },
  words: { flex: 5 },
  digits: { flex: 6 },
  digit: { flex: 1, paddingVertical: 6, overflow: "hidden", borderRadius: 10, backgroundColor: colors.page }
});
