import { pages } from "@payana/common/pages.js";
import { Smartphone } from "lucide-react";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { Page } from "../../components/layout/Page.jsx";
import { Promises } from "../../components/ride/Promises.jsx";
import { Button } from "../../components/ui/Button.jsx";
import { Card } from "../../components/ui/Card.jsx";
import { NotFoundPage } from "../../routes/NotFoundPage.jsx";
import { invitation } from "./invitation.js";
import styles from "./ReferralPage.module.css";

export function ReferralPage({ params }) {
  const { t } = useTranslation("referral");
  // A link copied from a message often brings the sentence's full stop along.
  const code = /^[a-z\d]{8}\b/i.exec(params.code)?.[0].toUpperCase();
  useEffect(() => void (code && invitation.keep(code)), [code]);
  if (!code) return <NotFoundPage />;

  return (
    <Page narrow title={t("title")} intro={t("intro")}>
      <Card tone="info">
        <h2>{t("code")}</h2>
        <p className={styles.code}>{code}</p>
        <p className="soft">{t("hint")}</p>
        <Button as="a" icon={Smartphone} href={`payana://r/${code}`}>
          {t("openApp")}
        </Button>
        <Button as={Link} variant="secondary" href={pages.book}>
          {t("stay")}
        </Button>
      </Card>
      <Promises />
    </Page>
  );
}
