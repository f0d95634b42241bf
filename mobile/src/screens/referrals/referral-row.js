import { formatMoney } from "@payana/common/money.js";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow } from "@/components";
import { sizes } from "@/design/tokens";
import { StatusBadge } from "./status-badge";

function storyOf({ status, royalty }) {
  if (status === "joined") return "waiting";
  return royalty ? "earned" : "noRoyalty";
}

export function ReferralRow({ referral }) {
  const { t } = useTranslation("referrals");
  const name = referral.name ?? t("friends.unnamed");
  return (
    <ListRow
      left={<Avatar name={name} size={sizes.target} />}
      title={name}
      subtitle={t(`friends.${storyOf(referral)}`, { amount: formatMoney(referral.royalty) })}
      right={<StatusBadge of="friends" status={referral.status} />}
    />
  );
}
