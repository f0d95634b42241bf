import { limits } from "@payana/common/limits.js";
import { formatMoney } from "@payana/common/money.js";
import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Landmark from "lucide-react-native/icons/landmark";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, Divider, ListRow, Row, Text } from "@/components";
import { colors, gradients, radii, space } from "@/design/tokens";
import { statusTones } from "./status-badge";
import { canWithdraw, useWithdraw } from "./use-royalties";

function Progress({ balance }) {
  const { t } = useTranslation("referrals");
  const goal = limits.minimumWithdrawal;
  const percent = Math.min(100, Math.floor((balance * 100) / goal));
  const words = canWithdraw(balance)
    ? t("balance.ready")
    : t(balance ? "balance.toGo" : "balance.empty", {
        amount: formatMoney(goal - balance),
        goal: formatMoney(goal)
      });

  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={t("balance.progress", { goal: formatMoney(goal) })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <LinearGradient
          colors={gradients.action}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.track, { width: `${percent}%` }]}
        />
      </View>
      <Text variant="small" tone="muted">
        {words}
      </Text>
    </View>
  );
}

function BankAccountRow({ account }) {
  const { t } = useTranslation("referrals");
  return (
    <ListRow
      icon={Landmark}
      tone={statusTones[account?.status]}
      title={t("bank.title")}
      subtitle={
        account ? `${t("bank.masked", account)} · ${t(`bank.status.${account.status}`)}` : t("bank.add")
      }
      onPress={() => router.navigate("/bank-account")}
    />
  );
}

function WithdrawalsRow({ latest }) {
  const { t } = useTranslation("referrals");
  return (
    <ListRow
      icon={History}
      tone={statusTones[latest.status]}
      title={t("withdrawals.title")}
      subtitle={`${formatMoney(latest.amount)} · ${t(`withdrawals.status.${latest.status}`)}`}
      onPress={() => router.navigate("/withdrawals")}
    />
  );
}

export function BalanceCard({ summary: { balance, bankAccount, latestWithdrawal } }) {
  const { t } = useTranslation("referrals");
  const withdraw = useWithdraw();

  return (
    <Card>
      <Row spread wrap>
        <View accessible role="group" aria-label={`${t("balance.title")} ${formatMoney(balance)}`}>
          <Text variant="small" tone="soft">
            {t("balance.title")}
          </Text>
          <Text variant="display" tabular>
            {formatMoney(balance)}
          </Text>
        </View>
        <Button
          compact
          variant="secondary"
          label={t("balance.withdraw")}
          disabled={!canWithdraw(balance)}
          busy={withdraw.isPending}
          onPress={withdraw.start}
        />
      </Row>
      <Progress balance={balance} />
      <Divider />
      <BankAccountRow account={bankAccount} />
      {latestWithdrawal && <WithdrawalsRow latest={latestWithdrawal} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.hairline }
});
