import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui/Badge.jsx";
import { CellText, PagedTable } from "../components/Table.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { queueQueries } from "../queries.js";
import { useBookingColumns } from "./useBookingColumns.jsx";

function RideQueue({ name, columns }) {
  const { booking, rider, pickup } = useBookingColumns();
  return (
    <PagedTable
      query={useInfiniteQuery(queueQueries[name])}
      columns={{ booking, rider, pickup, ...columns }}
      emptyKey={`deskRides:${name}.none`}
      onOpen={useDrawerParam("ride").open}
    />
  );
}

export const UnassignedPage = () => (
  <RideQueue name="unassigned" columns={{ from: ({ pickup }) => <CellText>{pickup.label}</CellText> }} />
);

export function StuckPage() {
  const { t } = useTranslation("deskRides");
  const cause = ({ stuck }) => <Badge tone="warning">{t(`stuck.${stuck}.label`)}</Badge>;
  return <RideQueue name="stuck" columns={{ cause }} />;
}
