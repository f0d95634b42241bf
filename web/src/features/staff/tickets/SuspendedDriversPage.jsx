import { formatPhone } from "@payana/common/phones.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { support } from "../api.js";
import { RelativeTime } from "../components/Details.jsx";
import { SuspensionAction } from "../components/People.jsx";
import { CellText, PagedTable } from "../components/Table.jsx";
import { createPagedQuery } from "../queries.js";

const columns = {
  driver: ({ name, phone }) => <CellText note={formatPhone(phone)}>{name}</CellText>,
  vehicle: ({ vehicle }) => vehicle && <CellText note={vehicle.model}>{vehicle.plate}</CellText>,
  suspended: ({ staffSuspendedAt }) => <RelativeTime timestamp={staffSuspendedAt} />
};

export function SuspendedDriversPage() {
  const query = useInfiniteQuery(
    createPagedQuery(["tickets", "suspendedDrivers"], "drivers", support.listSuspendedDrivers)
  );
  return (
    <PagedTable
      query={query}
      columns={columns}
      emptyKey="deskSupport:noSuspendedDrivers"
      renderActions={(driver) => <SuspensionAction driver={driver} />}
    />
  );
}
