import { formatMoney } from "@payana/common/money.js";
import { paymentInput } from "@payana/common/referrals.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui/Badge.jsx";
import { Field } from "../../../components/ui/Field.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { payouts } from "../api.js";
import { FormAction } from "../components/Actions.jsx";
import { CellText, PagedTable } from "../components/Table.jsx";
import { createPagedQuery } from "../queries.js";
import { renderAccountCell } from "./renderAccountCell.jsx";
import { RejectAction } from "./RejectAction.jsx";

const tones = { requested: "warning", paid: "success", rejected: "danger" };

function SettlementActions({ withdrawal: { id, amount, holderName } }) {
  const { t } = useTranslation("deskMoney");
  const values = { amount: formatMoney(amount), name: holderName };
  return (
    <>
      <FormAction
        tone="success"
        i18nKey="deskMoney:withdrawal.pay"
        values={values}
        schema={paymentInput}
        defaultValues={{ bankReference: "" }}
        onExecute={({ bankReference }) => payouts.markPaid(id, bankReference)}
      >
        {(form) => (
          <Field label={t("withdrawal.pay.field")} autoComplete="off" {...form.field("bankReference")} />
        )}
      </FormAction>
      <RejectAction
        i18nKey="deskMoney:withdrawal.reject"
        values={values}
        onReject={(reason) => payouts.rejectWithdrawal(id, reason)}
      />
    </>
  );
}

/** Lists the withdrawals of `batchId`, or the unbatched withdrawals when it is undefined. */
export function Withdrawals({ batchId }) {
  const { t } = useTranslation("deskMoney");
  const clock = useServiceTime();
  const query = useInfiniteQuery(
    createPagedQuery(["payouts", "withdrawals", batchId], "withdrawals", (cursor) =>
      payouts.withdrawals({ batchId, cursor })
    )
  );

  const renderRequestTime = ({ at }) => clock.dateTime(at);
  const renderStatus = (withdrawal) => (
    <CellText note={withdrawal.bankReference ?? withdrawal.reason}>
      <Badge tone={tones[withdrawal.status]}>{t(`withdrawal.status.${withdrawal.status}`)}</Badge>
    </CellText>
  );
  const columns = {
    holder: ({ holderName, reference }) => (
      <CellText note={reference}>{holderName ?? t("withdrawal.erased")}</CellText>
    ),
    account: renderAccountCell,
    amount: ({ amount }) => formatMoney(amount),
    ...(batchId ? { status: renderStatus } : { requested: renderRequestTime })
  };
  const renderActions = (withdrawal) =>
    withdrawal.status === "requested" && <SettlementActions withdrawal={withdrawal} />;

  return (
    <PagedTable
      query={query}
      columns={columns}
      emptyKey="deskMoney:withdrawal.none"
      renderActions={batchId && renderActions}
    />
  );
}
