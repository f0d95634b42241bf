import { ticketTypes } from "@payana/common/support.js";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Select } from "../../../components/ui/Field.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { support } from "../api.js";
import { Toolbar } from "../components/Details.jsx";
import { renderRiderCell } from "../components/People.jsx";
import { CellText, PagedTable } from "../components/Table.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { createPagedQuery, queueQueries } from "../queries.js";
import { StatusFilter } from "./StatusFilter.jsx";
import { TicketBadge } from "./TicketDrawer.jsx";

const types = ["all", ...ticketTypes.filter((type) => type !== "emergency")];

export function TicketsPage() {
  const { t } = useTranslation("deskSupport");
  const clock = useServiceTime();
  const drawer = useDrawerParam("ticket");
  const [status, setStatus] = useState("open");
  const [type, setType] = useState("all");
  const filter = { status, ...(type !== "all" && { type }) };
  const query = useInfiniteQuery(
    createPagedQuery(["tickets", filter], "tickets", (cursor) => support.tickets({ ...filter, cursor }))
  );
  const waiting = useQuery(queueQueries.tickets).data?.waiting ?? {};

  const options = types.map((value) => ({
    value,
    label: t(`type.${value}`) + (waiting[value] ? ` (${waiting[value]})` : "")
  }));
  const columns = {
    ticket: (ticket) => <CellText note={ticket.text}>{t(`type.${ticket.type}`)}</CellText>,
    rider: renderRiderCell,
    opened: ({ createdAt, reference }) => <CellText note={reference}>{clock.dateTime(createdAt)}</CellText>,
    status: (ticket) => <TicketBadge ticket={ticket} />
  };

  return (
    <>
      <Toolbar>
        <StatusFilter value={status} onChange={setStatus} />
        <Select
          label={t("ticket.kind")}
          options={options}
          value={type}
          onChange={({ target }) => setType(target.value)}
        />
      </Toolbar>
      <PagedTable query={query} columns={columns} emptyKey="deskSupport:ticket.none" onOpen={drawer.open} />
    </>
  );
}
