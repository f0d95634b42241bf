import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { PickerSheet } from "@/components/picker-sheet";
import { useService } from "@/hooks/use-service";
import { showError } from "@/services/toasts";

function IosPicker(props) {
  const { timeZone } = useService();
  const { language } = useTranslation().i18n;
  return (
    <PickerSheet {...props}>
      {(draft, setDraft) => (
        <NativePicker
          mode={props.mode}
          display="spinner"
          themeVariant="dark"
          locale={`${language}-IN`}
          timeZoneName={timeZone}
          value={draft}
          minimumDate={props.min}
          maximumDate={props.max}
          onValueChange={(_, moment) => setDraft(moment)}
          style={styles.wheels}
        />
      )}
    </PickerSheet>
  );
}

/** Android asks for the date and the time in turn, and its clock ignores limits, so we check after it. */
function AndroidPicker({ mode, value, min, max, check, onPick, onClose }) {
  const { timeZone } = useService();

  const finish = useEffectEvent((moment) => {
    const problem = check(moment);
    if (!problem) return onPick(moment);
    showError(problem);
    onClose();
  });

  const ask = useEffectEvent((step, from, onAnswer) =>
    DateTimePickerAndroid.open({
      mode: step,
      value: from,
      is24Hour: true,
      timeZoneName: timeZone,
      minimumDate: min,
      maximumDate: max,
      onValueChange: (_, moment) => onAnswer(moment),
      onDismiss: onClose
    })
  );

  const begin = useEffectEvent(() =>
    ask("date", value, (day) => (mode === "date" ? finish(day) : ask("time", day, (time) => finish(time))))
  );

  useEffect(() => void begin(), []);
  return null;
}

export const DeviceDateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
