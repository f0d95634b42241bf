import { addDays, daysBetween } from "@payana/common/travel.js";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { Field, FieldError, Select } from "../../components/ui/Field.jsx";
import { useServiceTime } from "../../hooks/useService.js";
import styles from "./fields.module.css";
import { changeDraft } from "./useDraft.js";

/** The draft's `leaving` or `returning`: a day within `range`, and a time on the service's clock. */
export function WhenFields({ name, value, now, range, error, children }) {
  const { t } = useTranslation("site");
  const clock = useServiceTime();
  const errorId = useId();

  const firstDay = clock.isoDate(range.earliest);
  const days = Array.from({ length: daysBetween(firstDay, clock.isoDate(range.latest)) + 1 }, (_, index) => {
    const day = addDays(firstDay, index);
    const near = ["today", "tomorrow"][daysBetween(clock.isoDate(now), day)];
    return { value: day, label: near ? t(`booking.${near}`) : clock.day(clock.fromWallClock(day)) };
  });
  const hasDay = days.some((day) => day.value === value.day);
  const wrong = error && { "aria-invalid": true, "aria-describedby": errorId };
  const changer =
    (part) =>
    ({ target }) =>
      changeDraft({ [name]: { ...value, [part]: target.value } });

  return (
    <div className="stack tight">
      <div className={styles.fields}>
        <Select
          label={t(`booking.${name}.day`)}
          options={hasDay ? days : [{ value: value.day, label: t("booking.chooseDay") }, ...days]}
          value={value.day}
          onChange={changer("day")}
          {...(!hasDay && wrong)}
        />
        <Field
          label={t(`booking.${name}.time`)}
          type="time"
          value={value.time}
          onChange={changer("time")}
          {...(hasDay && wrong)}
        />
        {children}
      </div>
      {error && <FieldError id={errorId}>{error}</FieldError>}
    </div>
  );
}
