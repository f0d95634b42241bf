import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { ShieldCheck } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServiceTime } from "../../../hooks/useService.js";
import { support } from "../api.js";
import { RelativeTime, Toolbar } from "../components/Details.jsx";
import { renderRiderCell } from "../components/People.jsx";
import { CellText, PagedTable } from "../components/Table.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { createPagedQuery, queueQueries } from "../queries.js";
import { StatusFilter } from "../tickets/StatusFilter.jsx";
import { EmergencyBadge, EmergencyDrawer } from "./EmergencyDrawer.jsx";
import { RideWatch } from "./RideWatch.jsx";

export function EmergenciesPage() {
  const { t } = useTranslation("deskSupport");
  const clock = useServiceTime();
  const [status, setStatus] = useState("open");
  const query = useInfiniteQuery(
    createPagedQuery(["emergencies", "list", status], "emergencies", (cursor) =>
      support.emergencies({ status, cursor })
    )
  );
  // The drawer prefers this query's rows because its shorter poll interval keeps the position current.
  const { data: openEmergencies = [] } = useQuery(queueQueries.emergencies);
  const drawer = useDrawerParam("emergency", [...openEmergencies, ...(query.data?.rows ?? [])]);

  const columns = {
    rider: renderRiderCell,
    cause: ({ cause, reference }) => <CellText note={reference}>{t(`cause.${cause}`)}</CellText>,
    driver: ({ driver }) => driver && <CellText note={driver.vehicle?.plate}>{driver.name}</CellText>,
    raised: ({ waitingSince, closedAt }) => (
      <CellText note={!closedAt && <RelativeTime timestamp={waitingSince} />}>
        {clock.dateTime(waitingSince)}
      </CellText>
    ),
    status: (emergency) => <EmergencyBadge emergency={emergency} />
  };

  return (
    <>
      <Toolbar>
        <StatusFilter value={status} onChange={setStatus} />
      </Toolbar>
      <PagedTable
        query={query}
        columns={columns}
        emptyKey={`deskSupport:emergency.none.${status}`}
        emptyIcon={ShieldCheck}
        onOpen={drawer.open}
      />
      <RideWatch />
      {drawer.row && <EmergencyDrawer emergency={drawer.row} onClose={drawer.close} />}
    </>
  );
}
