import { firstName } from "@payana/common/names.js";
import { pages } from "@payana/common/pages.js";
import { useTranslation } from "react-i18next";
import { Link, useLocation } from "wouter";
import { Brand } from "../components/layout/Brand.jsx";
import { LanguageSwitch } from "../components/layout/LanguageSwitch.jsx";
import { Button } from "../components/ui/Button.jsx";
import { askForAccount, useMe, useMessageLanguage, useSignOut } from "../features/account/useAccount.js";
import { rider } from "../services/rider.js";
import styles from "./Site.module.css";

const sections = ["book", "bookings", "fares", "support", "privacy"];

export function SiteHeader() {
  const { t } = useTranslation("site");
  const [path] = useLocation();
  const signedIn = Boolean(rider.useToken());
  const name = useMe().data?.name;
  const signOut = useSignOut();
  const section = `/${path.split("/")[1]}`;

  return (
    <header className={styles.header}>
      <Brand as={Link} href={pages.book} />
      <nav className={styles.nav}>
        {sections.map((page) => (
          <Link key={page} href={pages[page]} aria-current={pages[page] === section ? "page" : undefined}>
            {t(`nav.${page}`)}
          </Link>
        ))}
      </nav>
      <div className={styles.account}>
        {name && <span className={styles.name}>{t("nav.hello", { name: firstName(name) })}</span>}
        <LanguageSwitch onChosen={useMessageLanguage()} />
        <Button
          variant="secondary"
          compact
          busy={signOut.isPending}
          onClick={() => (signedIn ? signOut.mutate() : askForAccount())}
        >
          {t(signedIn ? "ui:signOut" : "ui:signIn.title")}
        </Button>
      </div>
    </header>
  );
}
