import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { RelativeTime } from "../components/Details.jsx";
import { CellText, PagedTable } from "../components/Table.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { queueQueries } from "../queries.js";
import { OrderDrawer } from "./OrderDrawer.jsx";
import { useBookingColumns } from "./useBookingColumns.jsx";

export function TravelPage() {
  const { t } = useTranslation("deskRides");
  const query = useInfiniteQuery(queueQueries.orders);
  const drawer = useDrawerParam("order", query.data?.rows);
  const { booking, rider, starts } = useBookingColumns();

  const columns = {
    booking,
    rider,
    starts,
    partner: ({ partnerName }) => partnerName,
    waitingFor: ({ waitingFor, waitingSince }) => (
      <CellText note={<RelativeTime timestamp={waitingSince} />}>
        {t(`order.waitingFor.${waitingFor}`)}
      </CellText>
    )
  };
  return (
    <>
      <PagedTable query={query} columns={columns} emptyKey="deskRides:order.none" onOpen={drawer.open} />
      {drawer.row && <OrderDrawer order={drawer.row} onClose={drawer.close} />}
    </>
  );
}
