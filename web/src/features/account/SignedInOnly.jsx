import { Ticket } from "lucide-react";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/ui/Button.jsx";
import { EmptyState } from "../../components/ui/EmptyState.jsx";
import { rider } from "../../services/rider.js";
import { askForAccount } from "./useAccount.js";

export function SignedInOnly({ children }) {
  const { t } = useTranslation("site");
  const token = rider.useToken();
  if (token) return <Fragment key={token}>{children}</Fragment>;
  return (
    <EmptyState
      as="h1"
      icon={Ticket}
      title={t("account.needed")}
      action={<Button onClick={() => askForAccount()}>{t("ui:signIn.title")}</Button>}
    >
      {t("account.signIn.intro")}
    </EmptyState>
  );
}
