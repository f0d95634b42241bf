import { formatMoney } from "@payana/common/money.js";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, Button, ConfirmDialog, Icon, Row, Text } from "@/components";
import { sizes, space } from "@/design/tokens";
import { useOnline } from "@/hooks/use-online";
import { FareSheet } from "./fare-sheet";
import { findObstacle } from "./find-obstacle";
import { leaveForRide, useConfirm } from "./use-confirm";

function FareNote({ plan, option }) {
  const { t } = useTranslation("booking");
  const [open, setOpen] = useState(false);
  const saving =
    option?.discount > 0 && t("promo.saves", { code: plan.promoCode, amount: formatMoney(option.discount) });

  return (
    <Row gap={space.xs} style={styles.note}>
      <Icon icon={saving ? Tag : ShieldCheck} tone="success" size={16} />
      <Text variant="small" tone={saving ? "success" : "soft"} style={styles.words}>
        {saving || t("ride:promise")}
      </Text>
      {option && <Button variant="text" label={t("fare.details")} onPress={() => setOpen(true)} />}
      {option && open && <FareSheet plan={plan} option={option} onClose={() => setOpen(false)} />}
    </Row>
  );
}

/** A form's pinned foot: what the rider should know of the `chosen` option, then Confirm or the step before it. */
export function ConfirmBar({ form, chosen, label }) {
  const { t } = useTranslation("booking");
  const online = useOnline();
  const { confirm, confirming, repriced, clash, closeClash } = useConfirm();
  const { plan, estimate } = form;
  const option = chosen?.quote ? chosen : null;
  const obstacle = findObstacle(t, form, chosen);

  const newFare =
    option &&
    repriced?.quote === option.quote &&
    t(repriced.was === option.total ? "fare.renewed" : "fare.changed", {
      was: formatMoney(repriced.was),
      now: formatMoney(option.total)
    });
  const warning = obstacle?.message ?? [option?.promoRefusal?.message, newFare].filter(Boolean).join(" ");

  return (
    <View style={obstacle?.message ? styles.spaced : !warning && styles.snug}>
      {Boolean(warning) && (
        <Banner tone="warning" icon={CircleAlert} text={warning} action={obstacle?.offer} />
      )}
      {!obstacle?.message && <FareNote plan={plan} option={option} />}
      {obstacle?.remedy ? (
        <Button {...obstacle.remedy} />
      ) : (
        <Button
          label={option ? `${label} · ${formatMoney(option.total)}` : label}
          busy={confirming || estimate.isFetching}
          disabled={!option || Boolean(obstacle) || !online}
          onPress={() => confirm({ plan, option })}
        />
      )}
      <ConfirmDialog
        open={Boolean(clash)}
        title={t("clash.title")}
        text={clash?.message}
        confirmLabel={t("clash.open")}
        onConfirm={() => {
          closeClash();
          leaveForRide(clash.bookingId);
        }}
        onClose={closeClash}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.xs },
  snug: { marginTop: -space.xs },
  note: { minHeight: sizes.target },
  words: { flex: 1 }
});
