import { limits } from "@payana/common/limits.js";
import { formatMoney } from "@payana/common/money.js";
import { erasureTime } from "@payana/common/retention.js";
import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Eraser from "lucide-react-native/icons/eraser";
import FileLock from "lucide-react-native/icons/file-lock";
import Ticket from "lucide-react-native/icons/ticket";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, ConfirmDialog, ListRow, Screen } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { canWithdraw, useBankAccount, useReferrals, useWithdraw } from "@/screens/referrals/use-royalties";
import { useRequestDeletion } from "./use-account";

const consequences = { now: CalendarX, later: Eraser, royalty: Wallet, tickets: Ticket, kept: FileLock };

function WithdrawFirst({ amount }) {
  const { t } = useTranslation("profile");
  const verified = useBankAccount().data?.bankAccount?.verified;
  const withdraw = useWithdraw();

  return (
    <Card tone="warning">
      <ListRow
        lines={0}
        title={t("deletion.balance.title", { amount })}
        subtitle={t(verified ? "deletion.balance.ready" : "deletion.balance.needsAccount")}
      />
      {verified ? (
        <Button
          label={t("deletion.balance.withdraw", { amount })}
          busy={withdraw.isPending}
          onPress={withdraw.start}
        />
      ) : (
        <Button
          variant="secondary"
          label={t("referrals:bank.title")}
          onPress={() => router.navigate("/bank-account")}
        />
      )}
    </Card>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation("profile");
  const time = useServiceTime();
  const referrals = useReferrals();
  const [asking, setAsking] = useState(false);
  const deletion = useRequestDeletion({ onError: () => setAsking(false) });
  const balance = referrals.summary?.balance ?? 0;
  const facts = {
    day: time.day(erasureTime(time.now())),
    amount: formatMoney(balance),
    minimum: formatMoney(limits.minimumWithdrawal)
  };

  return (
    <Screen
      back
      title={t("deletion.title")}
      footer={
        // It waits for the balance, so that nobody leaves money behind unawares.
        <Button
          variant="secondary"
          tone="danger"
          label={t("deletion.start")}
          busy={referrals.isFetching}
          onPress={() => setAsking(true)}
        />
      }
    >
      {canWithdraw(balance) && <WithdrawFirst amount={facts.amount} />}
      {Object.entries(consequences).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          tone="lavender"
          lines={0}
          title={t(`deletion.${name}.title`, facts)}
          subtitle={t(`deletion.${name}.text`, facts)}
          style={styles.consequence}
        />
      ))}
      <ConfirmDialog
        danger
        open={asking}
        title={t("deletion.question")}
        text={t(balance ? "deletion.warningWithBalance" : "deletion.warning", facts)}
        confirmLabel={t("deletion.confirm")}
        cancelLabel={t("keep.action")}
        busy={deletion.isPending}
        onConfirm={deletion.start}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ consequence: { alignItems: "flex-start" } });
