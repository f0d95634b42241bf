import { ROYALTY_PERCENT } from "@payana/common/referrals.js";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Gift from "lucide-react-native/icons/gift";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, ListRow, Row, Text } from "@/components";
import { colors, radii, space, tint } from "@/design/tokens";
import { useAction } from "@/hooks/use-action";
import { showNotice } from "@/services/toasts";

export function CodeCard({ code }) {
  const { t } = useTranslation("referrals");
  const copy = useAction({ run: () => setStringAsync(code), onSuccess: () => showNotice(t("code.copied")) });

  return (
    <Card tone="lavender">
      <ListRow
        icon={Gift}
        tone="lavender"
        lines={0}
        title={t("code.offer", { percent: ROYALTY_PERCENT })}
        subtitle={t("code.how")}
      />
      <Row spread wrap gap={0} style={styles.ticket}>
        <Text selectable variant="title" style={styles.code}>
          {code}
        </Text>
        <Button variant="text" icon={Copy} label={t("code.copy")} onPress={copy.start} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: tint(colors.lavender, 0.55),
    borderRadius: radii.control,
    backgroundColor: colors.page
  },
  code: { letterSpacing: 2 }
});
