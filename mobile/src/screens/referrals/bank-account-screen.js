import Landmark from "lucide-react-native/icons/landmark";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner, Button, Card, IconDisc, QueryState, Row, Screen, Text } from "@/components";
import { BankAccountForm } from "./bank-account-form";
import { StatusBadge, statusTones } from "./status-badge";
import { useBankAccount } from "./use-royalties";

function SavedAccount({ account }) {
  const { t } = useTranslation("referrals");
  return (
    <>
      <Card>
        <Row spread>
          <IconDisc icon={Landmark} />
          <StatusBadge of="bank" status={account.status} />
        </Row>
        <Text variant="display" tabular>
          {t("bank.masked", account)}
        </Text>
        {["holderName", "bankCode"].map((name) => (
          <View key={name}>
            <Text variant="small" tone="muted">
              {t(`bank.${name}`)}
            </Text>
            <Text bold>{account[name]}</Text>
          </View>
        ))}
      </Card>
      <Banner
        tone={statusTones[account.status]}
        title={account.reason}
        text={t(`bank.next.${account.status}`)}
      />
    </>
  );
}

export function BankAccountScreen() {
  const { t } = useTranslation("referrals");
  const query = useBankAccount();
  const [editing, setEditing] = useState(false);
  const account = query.data?.bankAccount;

  if (editing || account === null)
    return <BankAccountForm account={account} onSaved={() => setEditing(false)} />;

  return (
    <Screen
      back
      title={t("bank.title")}
      footer={
        account && <Button variant="secondary" label={t("bank.change")} onPress={() => setEditing(true)} />
      }
    >
      <QueryState query={query}>{() => <SavedAccount account={account} />}</QueryState>
    </Screen>
  );
}
