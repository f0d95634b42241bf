import { useTranslation } from "react-i18next";
import { Brand } from "../../../components/layout/Brand.jsx";
import { LanguageSwitch } from "../../../components/layout/LanguageSwitch.jsx";
import { PageTitle } from "../../../components/layout/Page.jsx";
import { CodeSignIn } from "../../../components/signIn/CodeSignIn.jsx";
import { Card } from "../../../components/ui/Card.jsx";
import { session, staff } from "../api.js";
import styles from "./shell.module.css";

export function SignInPage() {
  const { t } = useTranslation("desk");
  return (
    <main className={styles.signIn}>
      <PageTitle>{t("title")}</PageTitle>
      <div className="row spread">
        <Brand />
        <LanguageSwitch />
      </div>
      <Card>
        <h1>{t("title")}</h1>
        <CodeSignIn
          channels={["email"]}
          intro={t("signIn")}
          sendCode={staff.sendCode}
          verifyCode={staff.verifyCode}
          onVerified={({ token }) => session.open(token)}
        />
      </Card>
    </main>
  );
}
