import { formatMoney } from "@payana/common/money.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { Download } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui/Badge.jsx";
import { Dialog } from "../../../components/ui/Dialog.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { saveFile } from "../../../services/saveFile.js";
import { payouts } from "../api.js";
import { InstantAction } from "../components/Actions.jsx";
import { DescriptionList } from "../components/Details.jsx";
import { PagedTable } from "../components/Table.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { useIdempotentRequest } from "../hooks/useIdempotentRequest.js";
import { queueQueries } from "../queries.js";
import { Withdrawals } from "./Withdrawals.jsx";

function BatchDrawer({ batch: { id, number, count, total, unsettled, createdAt }, onClose }) {
  const { t } = useTranslation("deskMoney");
  const clock = useServiceTime();

  async function downloadFile() {
    const { fileName, csv } = await payouts.batchFile(id);
    saveFile(fileName, csv, "text/csv");
  }

  return (
    <Dialog drawer title={t("batch.title", { number })} onClose={onClose}>
      <DescriptionList made={clock.dateTime(createdAt)} withdrawals={count} amount={formatMoney(total)} />
      {unsettled > 0 && (
        <>
          <InstantAction
            variant="primary"
            icon={Download}
            i18nKey="deskMoney:batch.download"
            onExecute={downloadFile}
          />
          <small className="soft">{t("batch.text")}</small>
        </>
      )}
      <Withdrawals batchId={id} />
    </Dialog>
  );
}

export function WithdrawalsPage() {
  const { t } = useTranslation("deskMoney");
  const clock = useServiceTime();
  const query = useInfiniteQuery(queueQueries.batches);
  const { waiting, rows } = query.data ?? {};
  const drawer = useDrawerParam("batch", rows);
  const createBatch = useIdempotentRequest((_, key) => payouts.createBatch(key));

  const columns = {
    batch: ({ number }) => t("batch.title", { number }),
    made: ({ createdAt }) => clock.dateTime(createdAt),
    withdrawals: ({ count }) => count,
    amount: ({ total }) => formatMoney(total),
    status: ({ unsettled }) => (
      <Badge tone={unsettled ? "warning" : "success"}>
        {t(unsettled ? "batch.unsettled" : "batch.settled", { unsettled })}
      </Badge>
    )
  };

  return (
    <>
      <div className="row wrap spread">
        <h2>{t("withdrawal.waiting")}</h2>
        {waiting?.count > 0 && (
          <InstantAction
            variant="primary"
            i18nKey="deskMoney:batch.create"
            values={{ total: formatMoney(waiting.total) }}
            onExecute={() => createBatch().then(drawer.open)}
          />
        )}
      </div>
      <Withdrawals />
      <h2>{t("batch.all")}</h2>
      <PagedTable
        query={query}
        columns={columns}
        emptyKey="deskMoney:batch.none"
        emptyIcon={Download}
        onOpen={drawer.open}
      />
      {drawer.row && <BatchDrawer batch={drawer.row} onClose={drawer.close} />}
    </>
  );
}
