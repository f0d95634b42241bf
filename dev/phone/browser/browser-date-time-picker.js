import { PickerSheet } from "@/components/picker-sheet";
import { colors, radii, sizes, space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";

export function BrowserDateTimePicker(props) {
  const { label, mode, min, max, value } = props;
  const { wallClock, fromWallClock } = useServiceTime();
  const reading = (moment) =>
    moment && wallClock(moment).format(mode === "date" ? "YYYY-MM-DD" : "YYYY-MM-DDTHH:mm");

  return (
    <PickerSheet {...props}>
      {(_, setDraft) => (
        <input
          aria-label={label}
          type={mode === "date" ? "date" : "datetime-local"}
          defaultValue={reading(value)}
          min={reading(min)}
          max={reading(max)}
          onChange={({ target }) => target.value && setDraft(fromWallClock(target.value))}
          style={style}
        />
      )}
    </PickerSheet>
  );
}

const style = {
  height: sizes.control,
  padding: `0 ${space.md}px`,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.control,
  background: colors.wash,
  color: colors.text,
  font: "18px system-ui"
};
