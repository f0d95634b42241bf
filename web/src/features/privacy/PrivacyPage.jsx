import { retention } from "@payana/common/retention.js";
import { Database, Eye, Globe, Trash2 } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Page } from "../../components/layout/Page.jsx";
import { TopicCard } from "../../components/ui/Card.jsx";
import { DataActions } from "./DataActions.jsx";

const topics = {
  kept: { icon: Database, points: ["account", "bookings", "routes", "messages", "bank", "signIn"] },
  seen: { icon: Eye, points: ["driver", "link", "partner", "referrer", "staff"] }
};

export function PrivacyPage() {
  const { t } = useTranslation("site");
  return (
    <Page narrow title={t("privacy.title")} intro={t("privacy.intro")}>
      {Object.entries(topics).map(([topic, { icon, points }]) => (
        <TopicCard key={topic} icon={icon} title={t(`privacy.${topic}.title`)}>
          <dl className="stack">
            {points.map((point) => (
              <div key={point}>
                <dt>
                  <strong>{t(`privacy.${topic}.${point}.name`)}</strong>
                </dt>
                <dd className="soft">{t(`privacy.${topic}.${point}.text`, retention)}</dd>
              </div>
            ))}
          </dl>
        </TopicCard>
      ))}
      <TopicCard icon={Globe} title={t("privacy.browser.title")}>
        <p className="soft">{t("privacy.browser.text")}</p>
      </TopicCard>
      <TopicCard icon={Trash2} title={t("privacy.deleting.title")} action={<DataActions />}>
        <p className="soft">{t("privacy.deleting.how")}</p>
        <p className="soft">{t("privacy.deleting.text", retention)}</p>
      </TopicCard>
    </Page>
  );
}
