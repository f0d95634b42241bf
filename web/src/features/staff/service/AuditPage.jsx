import { formatMoney } from "@payana/common/money.js";
import { auditSubjectTypes } from "@payana/common/staff.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui/Button.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { staff } from "../api.js";
import { CellText, PagedTable } from "../components/Table.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { createPagedQuery } from "../queries.js";

const subjectTypesWithDrawer = ["ride", "ticket"];

function formatSubject(t, { action, subjectLabel, details: { name, role, bookingType, vehicleClass } }) {
  if (auditSubjectTypes[action] === "batch") return t("deskMoney:batch.title", { number: subjectLabel });
  if (bookingType === "driverHire") return t("ride:kind.driverHire");
  if (bookingType) {
    return `${t(`ride:bookingType.${bookingType}`)} · ${t(`ride:vehicleClass.${vehicleClass}`)}`;
  }
  return role ? `${name} · ${t(`desk:role.${role}`)}` : (name ?? subjectLabel);
}

function ChangedValues({ entry: { action, details } }) {
  const { t } = useTranslation("deskService");
  const clock = useServiceTime();
  const { from = {}, to } = details;
  const labelGroup = auditSubjectTypes[action] === "promo" ? "deskMoney:promo.field" : "desk:column";

  function formatValue(field, value) {
    if (value === null) return t("audit.unset");
    if (field.endsWith("At")) return clock.dateTime(value);
    return field === "percent" || field.endsWith("Limit") ? value : formatMoney(value);
  }

  return Object.keys(to).map((field) => (
    <div key={field} className="small">
      <span className="muted">{t(`${labelGroup}.${field}`)}</span>{" "}
      {from[field] != null && `${formatValue(field, from[field])} → `}
      {formatValue(field, to[field])}
    </div>
  ));
}

function OpenSubjectButton({ subjectType, id }) {
  const { t } = useTranslation("deskService");
  const drawer = useDrawerParam(subjectType);
  return (
    <Button variant="secondary" compact onClick={() => drawer.open({ id })}>
      {t(`audit.open.${subjectType}`)}
    </Button>
  );
}

function renderActions({ action, subject }) {
  const subjectType = auditSubjectTypes[action];
  if (!subjectTypesWithDrawer.includes(subjectType)) return null;
  return <OpenSubjectButton subjectType={subjectType} id={subject} />;
}

export function AuditPage() {
  const { t } = useTranslation("deskService");
  const clock = useServiceTime();
  const query = useInfiniteQuery(createPagedQuery(["audit"], "entries", staff.audit));

  const columns = {
    action: (entry) => (
      <CellText note={formatSubject(t, entry)}>{t(`audit.action.${entry.action}`)}</CellText>
    ),
    member: ({ staffEmail, at }) => (
      <CellText note={clock.dateTime(at)}>{staffEmail ?? t("audit.operator")}</CellText>
    ),
    change: (entry) => entry.details.to && <ChangedValues entry={entry} />
  };

  return <PagedTable query={query} columns={columns} renderActions={renderActions} />;
}
