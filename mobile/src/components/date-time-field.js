import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useParts } from "@/device/parts";
import { useServiceTime } from "@/hooks/use-service";
import { Field, fieldBox } from "./field";
import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

const dateOf = (moment) => (moment ? new Date(moment) : undefined);
const formatFor = (time, mode) => (mode === "date" ? time.day : time.dateTime);

/** Gives `onChange` a whole minute, or in "date" mode the start of a day, in the service's zone. */
export function DateTimeDialog({
  open = true,
  label,
  mode = "datetime",
  value,
  min,
  max,
  onChange,
  onClose
}) {
  const { t } = useTranslation("app");
  const { DateTimePicker } = useParts();
  const time = useServiceTime();
  if (!open) return null;

  const whole = (moment) =>
    time.fromWallClock(time.wallClock(moment).startOf(mode === "date" ? "day" : "minute"));
  const tooEarly = (moment) => min && whole(moment) < whole(min);
  const tooLate = (moment) => max && whole(moment) > whole(max);
  const wanted = value || time.now();

  function check(moment) {
    if (tooEarly(moment)) return t("picker.tooEarly", { limit: formatFor(time, mode)(min) });
    return tooLate(moment) ? t("picker.tooLate", { limit: formatFor(time, mode)(max) }) : null;
  }

  function onPick(moment) {
    onClose();
    onChange(whole(moment));
  }

  return (
    <DateTimePicker
      label={label}
      mode={mode}
      value={dateOf((tooEarly(wanted) && min) || (tooLate(wanted) && max) || wanted)}
      min={dateOf(min && whole(min))}
      max={dateOf(max)}
      check={check}
      onPick={onPick}
      onClose={onClose}
    />
  );
}

export function DateTimeField({ error, hint, placeholder, style, ...picker }) {
  const { label, mode = "datetime", value } = picker;
  const { t } = useTranslation("app");
  const time = useServiceTime();
  const [open, setOpen] = useState(false);
  const shown = value ? formatFor(time, mode)(value) : (placeholder ?? t(`picker.${mode}`));

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Tappable
        label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={fieldBox({ focused: open, error })}
      >
        <Icon icon={CalendarDays} tone="muted" size={18} />
        <Text tone={value ? "text" : "muted"} style={styles.value}>
          {shown}
        </Text>
      </Tappable>
      <DateTimeDialog {...picker} open={open} onClose={() => setOpen(false)} />
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
