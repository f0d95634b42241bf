import { Headset, Phone, Siren } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Columns, Page } from "../../components/layout/Page.jsx";
import { CallPolice } from "../../components/ride/CallPolice.jsx";
import { Badge } from "../../components/ui/Badge.jsx";
import { Button } from "../../components/ui/Button.jsx";
import { TopicCard } from "../../components/ui/Card.jsx";
import { useService } from "../../hooks/useService.js";

export function SupportPage() {
  const { t } = useTranslation("support");
  const { supportPhone } = useService();

  return (
    <Page title={t("site:nav.support")} intro={t("intro")}>
      <Columns>
        <TopicCard
          icon={Siren}
          tone="danger"
          title={t("emergency.title")}
          badge={<Badge tone="success">{t("always")}</Badge>}
          action={<CallPolice />}
        >
          <p className="soft">{t("emergency.text")}</p>
        </TopicCard>
        <TopicCard
          icon={Headset}
          title={t("general.title")}
          action={
            <Button as="a" variant="secondary" icon={Phone} href={`tel:${supportPhone}`}>
              {t("call", { phone: supportPhone })}
            </Button>
          }
        >
          <p className="soft">{t("general.text")}</p>
        </TopicCard>
      </Columns>
    </Page>
  );
}
