import { limits } from "@payana/common/limits.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { SearchX } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "../../../components/ui/Field.jsx";
import { useDebounced } from "../../../hooks/useDebounced.js";
import { rides } from "../api.js";
import { PagedTable } from "../components/Table.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { createPagedQuery } from "../queries.js";
import { OrderDrawer } from "./OrderDrawer.jsx";
import { useBookingColumns } from "./useBookingColumns.jsx";

export function BookingsPage() {
  const { t } = useTranslation("deskRides");
  const [inputValue, setInputValue] = useState("");
  const searchText = useDebounced(inputValue.trim());
  const query = useInfiniteQuery(
    createPagedQuery(["rides", "search", searchText], "bookings", (cursor) =>
      rides.search(searchText, cursor)
    )
  );
  const { booking, rider, starts, fare, status } = useBookingColumns();
  const rideDrawer = useDrawerParam("ride");
  const orderDrawer = useDrawerParam("order", query.data?.rows);

  return (
    <>
      <Field
        type="search"
        label={t("search.label")}
        maxLength={limits.label}
        autoComplete="off"
        spellCheck={false}
        value={inputValue}
        onChange={({ target }) => setInputValue(target.value)}
      />
      <h2>{t(searchText ? "search.found" : "search.newest")}</h2>
      <PagedTable
        query={query}
        columns={{ booking, rider, starts, fare, status }}
        emptyKey="deskRides:search.none"
        emptyIcon={SearchX}
        onOpen={(row) => (row.kind === "travel" ? orderDrawer : rideDrawer).open(row)}
      />
      {orderDrawer.row && <OrderDrawer order={orderDrawer.row} onClose={orderDrawer.close} />}
    </>
  );
}
