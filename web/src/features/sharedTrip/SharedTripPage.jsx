import { Flag, Unlink } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Brand } from "../../components/layout/Brand.jsx";
import { LanguageSwitch } from "../../components/layout/LanguageSwitch.jsx";
import { OfflineBanner } from "../../components/layout/OfflineBanner.jsx";
import { EmptyState } from "../../components/ui/EmptyState.jsx";
import { Loading } from "../../components/ui/Loading.jsx";
import { LiveTrip } from "./LiveTrip.jsx";
import styles from "./sharedTrip.module.css";
import { useSharedTrip } from "./useSharedTrip.js";

function Content({ shared, receivedAt }) {
  const { t } = useTranslation("sharedTrip");
  if (!shared) return <Loading />;
  if (shared.unknown) {
    return (
      <EmptyState as="h1" icon={Unlink} tone="warning" title={t("unknown.title")}>
        {t("unknown.text")}
      </EmptyState>
    );
  }
  if (shared.ended) return <EmptyState as="h1" icon={Flag} title={t("ended")} />;
  return <LiveTrip shared={shared} receivedAt={receivedAt} />;
}

export function SharedTripPage({ token }) {
  const { offline, ...answer } = useSharedTrip(token);
  return (
    <>
      <header className={`${styles.header} row spread`}>
        <Brand />
        <LanguageSwitch />
      </header>
      <OfflineBanner online={!offline} />
      <main>
        <Content {...answer} />
      </main>
    </>
  );
}
