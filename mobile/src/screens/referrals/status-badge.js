import { useTranslation } from "react-i18next";
import { Badge } from "@/components";

export const statusTones = {
  joined: "lavender",
  qualified: "cyan",
  checking: "warning",
  requested: "warning",
  verified: "success",
  paid: "success",
  rejected: "danger"
};

/** `of` is the part of the catalogue that names the status: friends, bank or withdrawals. */
export function StatusBadge({ of, status }) {
  const { t } = useTranslation("referrals");
  return <Badge label={t(`${of}.status.${status}`)} tone={statusTones[status]} />;
}
