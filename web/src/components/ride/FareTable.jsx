import { formatMoney } from "@payana/common/money.js";
import { useTranslation } from "react-i18next";
import { FigureTable } from "../ui/FigureTable.jsx";

/** The lines of `describeFare` or `describeRideFare`. A `final` fare stands beside its estimate. */
export function FareTable({ lines, final }) {
  const { t } = useTranslation("ride");
  const columns = final ? { estimated: t("estimate"), amount: t("final") } : { amount: t("estimate") };
  const sums = (some) =>
    Object.keys(columns).map((column) => formatMoney(some.reduce((sum, line) => sum + line[column], 0)));

  return (
    <FigureTable
      columns={Object.values(columns)}
      rows={lines.map((line) => ({ name: line.label, note: line.rate, figures: sums([line]) }))}
      total={{ name: t("total"), figures: sums(lines) }}
    />
  );
}
