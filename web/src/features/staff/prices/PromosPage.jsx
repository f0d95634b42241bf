import { formatMoney } from "@payana/common/money.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { Plus, Tag } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui/Badge.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { prices } from "../api.js";
import { ConfirmedAction } from "../components/Actions.jsx";
import { Toolbar } from "../components/Details.jsx";
import { CellText, PagedTable } from "../components/Table.jsx";
import { useIdempotentRequest } from "../hooks/useIdempotentRequest.js";
import { createPagedQuery } from "../queries.js";
import { PromoAction } from "./PromoAction.jsx";

const tones = { live: "success", promoNotStarted: "info" };

const renderActions = (promo) => (
  <>
    {promo.state in tones && (
      <ConfirmedAction
        i18nKey="deskMoney:promo.end"
        values={{ code: promo.code }}
        onExecute={() => prices.endPromo(promo.id)}
      />
    )}
    <PromoAction
      promo={promo}
      i18nKey="deskMoney:promo.edit"
      onExecute={(terms) => prices.savePromo(promo.id, terms)}
    />
  </>
);

export function PromosPage() {
  const { t } = useTranslation("deskMoney");
  const clock = useServiceTime();
  const query = useInfiniteQuery(createPagedQuery(["prices", "promos"], "promos", prices.promos));
  const addPromo = useIdempotentRequest(prices.addPromo);
  const formatTerm = (key, paise) => paise && t(`promo.${key}`, { amount: formatMoney(paise) });

  const columns = {
    code: ({ code }) => <CellText>{code}</CellText>,
    discount: ({ flat, percent, cap, minFare }) => (
      <CellText note={[formatTerm("cap", cap), formatTerm("minFare", minFare)].filter(Boolean).join(" · ")}>
        {flat ? formatMoney(flat) : `${percent}%`}
      </CellText>
    ),
    ends: ({ startsAt, endsAt }) => (
      <CellText note={startsAt && t("promo.from", { time: clock.dateTime(startsAt) })}>
        {endsAt ? clock.dateTime(endsAt) : t("promo.noEnd")}
      </CellText>
    ),
    uses: ({ uses, totalLimit, riderLimit }) => (
      <CellText note={riderLimit && t("promo.perRider", { riderLimit })}>
        {totalLimit ? `${uses} / ${totalLimit}` : uses}
      </CellText>
    ),
    status: ({ state }) => <Badge tone={tones[state]}>{t(`promo.state.${state}`)}</Badge>
  };

  return (
    <>
      <Toolbar>
        <PromoAction variant="primary" icon={Plus} i18nKey="deskMoney:promo.add" onExecute={addPromo} />
      </Toolbar>
      <PagedTable
        query={query}
        columns={columns}
        emptyKey="deskMoney:promo.none"
        emptyIcon={Tag}
        renderActions={renderActions}
      />
    </>
  );
}
