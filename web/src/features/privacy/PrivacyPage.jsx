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
  const { t } = useTranslation("privacy");
  return (
    <Page narrow title={t("title")} intro={t("intro")}>
      {Object.entries(topics).map(([topic, { icon, points }]) => (
        <TopicCard key={topic} icon={icon} title={t(`${topic}.title`)}>
          <dl className="stack">
            {points.map((point) => (
              <div key={point}>
                <dt>
                  <strong>{t(`${topic}.${point}.name`)}</strong>
                </dt>
                <dd className="soft">{t(`${topic}.${point}.text`, retention)}</dd>
              </div>
            ))}
          </dl>
        </TopicCard>
      ))}
      <TopicCard icon={Globe} title={t("browser.title")}>
        <p className="soft">{t("browser.text")}</p>
      </TopicCard>
      <TopicCard icon={Trash2} title={t("deleting.title")} action={<DataActions />}>
        <p className="soft">{t("deleting.how")}</p>
        <p className="soft">{t("deleting.text", retention)}</p>
      </TopicCard>
    </Page>
  );
}
