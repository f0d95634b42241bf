import { formatMoney } from "@payana/common/money.js";
import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, EmptyState, PagedList, Row, Screen, Text } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { StatusBadge } from "./status-badge";
import { useWithdrawals } from "./use-royalties";

function WithdrawalCard({ withdrawal }) {
  const { t } = useTranslation("referrals");
  const time = useServiceTime();
  return (
    <Card>
      <View>
        <Row spread wrap>
          <Text variant="title" tabular>
            {formatMoney(withdrawal.amount)}
          </Text>
          <StatusBadge of="withdrawals" status={withdrawal.status} />
        </Row>
        <Text variant="small" tone="muted">
          {`${time.dateTime(withdrawal.at)} · ${t("bank.masked", withdrawal)}`}
        </Text>
      </View>
      <Text selectable variant="small" tone="soft">
        {t(`withdrawals.note.${withdrawal.status}`, withdrawal)}
      </Text>
    </Card>
  );
}

export function WithdrawalsScreen() {
  const { t } = useTranslation("referrals");
  return (
    <Screen back title={t("withdrawals.title")} scroll={false}>
      <PagedList
        query={useWithdrawals()}
        renderItem={(withdrawal) => <WithdrawalCard withdrawal={withdrawal} />}
        empty={<EmptyState icon={History} title={t("withdrawals.none")} text={t("withdrawals.noneHint")} />}
      />
    </Screen>
  );
}
