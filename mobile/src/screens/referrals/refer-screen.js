import Share2 from "lucide-react-native/icons/share-2";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, EmptyState, PagedList, Screen, Section } from "@/components";
import { space } from "@/design/tokens";
import { useParts } from "@/device/parts";
import { useAction } from "@/hooks/use-action";
import { useUser } from "@/state/session";
import { BalanceCard } from "./balance-card";
import { CodeCard } from "./code-card";
import { ReferralRow } from "./referral-row";
import { useReferrals } from "./use-royalties";

export function ReferScreen() {
  const { t } = useTranslation("referrals");
  const { share } = useParts();
  const code = useUser().referralCode;
  const referrals = useReferrals();
  const { summary } = referrals;
  const invite = useAction({
    run: () => share.text(t("invitation", { code, link: summary?.link ?? "" }).trim())
  });

  return (
    <Screen
      title={t("title")}
      scroll={false}
      footer={<Button icon={Share2} label={t("share")} onPress={invite.start} />}
    >
      <PagedList
        query={referrals}
        header={
          <View style={styles.header}>
            <CodeCard code={code} />
            {summary && <BalanceCard summary={summary} />}
            {referrals.items.length > 0 && <Section title={t("friends.title")} />}
          </View>
        }
        renderItem={(referral) => <ReferralRow referral={referral} />}
        empty={<EmptyState icon={Users} title={t("friends.none")} text={t("friends.noneHint")} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
