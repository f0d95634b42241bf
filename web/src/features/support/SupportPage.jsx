import { supportApi } from "@payana/common/api/support.js";
import { MINUTE } from "@payana/common/durations.js";
import { formatPhone } from "@payana/common/phones.js";
import { useQuery } from "@tanstack/react-query";
import { Headset, Phone, Siren } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Columns, Page } from "../../components/layout/Page.jsx";
import { CallPolice } from "../../components/ride/CallPolice.jsx";
import { Badge } from "../../components/ui/Badge.jsx";
import { Button } from "../../components/ui/Button.jsx";
import { TopicCard } from "../../components/ui/Card.jsx";
import { QueryState } from "../../components/ui/QueryState.jsx";
import { useService, useServiceTime } from "../../hooks/useService.js";
import { rider } from "../../services/rider.js";

function Opening({ hours: { open, opensAt } }) {
  const { t } = useTranslation("support");
  const clock = useServiceTime();
  if (open) return <Badge tone="success">{t("general.open")}</Badge>;
  return <Badge tone="warning">{t("general.opens", { when: clock.dateTime(opensAt) })}</Badge>;
}

export function SupportPage() {
  const { t } = useTranslation("support");
  const { supportPhone } = useService();
  const hours = useQuery({
    queryKey: ["supportHours"],
    queryFn: supportApi(rider.http).hours,
    refetchInterval: MINUTE,
    meta: { public: true }
  });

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
          badge={hours.data && <Opening hours={hours.data} />}
          action={
            <Button as="a" variant="secondary" icon={Phone} href={`tel:${supportPhone}`}>
              {t("call", { phone: formatPhone(supportPhone) })}
            </Button>
          }
        >
          <QueryState query={hours}>
            {({ from, until }) => <strong>{t("general.hours", { from, until })}</strong>}
          </QueryState>
          <p className="soft">{t("general.text")}</p>
        </TopicCard>
      </Columns>
    </Page>
  );
}
