import { holidayForm } from "@payana/common/support.js";
import { useQuery } from "@tanstack/react-query";
import { CalendarOff, Plus } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Field } from "../../../components/ui/Field.jsx";
import { QueryState } from "../../../components/ui/QueryState.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { support } from "../api.js";
import { ConfirmedAction, FormAction } from "../components/Actions.jsx";
import { Toolbar } from "../components/Details.jsx";
import { CellText, Table } from "../components/Table.jsx";
import { createPolledQuery } from "../queries.js";

const renderRemoveAction = ({ day, name }) => (
  <ConfirmedAction
    i18nKey="deskService:holiday.remove"
    values={{ name }}
    onExecute={() => support.removeHoliday(day)}
  />
);

export function HolidaysPage() {
  const { t } = useTranslation("desk");
  const clock = useServiceTime();
  const query = useQuery(createPolledQuery(["holidays"], support.holidays));
  const columns = {
    holiday: ({ name }) => <CellText>{name}</CellText>,
    date: ({ day }) => clock.wallClock(clock.fromWallClock(day)).format("dddd D MMMM YYYY")
  };

  return (
    <>
      <Toolbar>
        <FormAction
          variant="primary"
          icon={Plus}
          i18nKey="deskService:holiday.add"
          schema={holidayForm}
          defaultValues={{ name: "", day: "" }}
          onExecute={support.saveHoliday}
        >
          {(form) => (
            <>
              <Field label={t("column.holiday")} autoComplete="off" {...form.field("name")} />
              <Field label={t("column.date")} type="date" {...form.field("day")} />
            </>
          )}
        </FormAction>
      </Toolbar>
      <QueryState query={query}>
        {({ holidays }) => (
          <Table
            columns={columns}
            rows={holidays.map((holiday) => ({ ...holiday, id: holiday.day }))}
            emptyKey="deskService:holiday.none"
            emptyIcon={CalendarOff}
            renderActions={renderRemoveAction}
          />
        )}
      </QueryState>
    </>
  );
}
