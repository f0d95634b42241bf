import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "@/components";
import { ChipStrip } from "@/screens/booking/chip-strip";
import { useUsualPlaces } from "@/screens/places/place-queries";

export function UsualPlaces({ onPick }) {
  const { t } = useTranslation("booking");
  const { saved, recent } = useUsualPlaces();
  const entries = [...saved, ...recent];
  if (entries.length === 0) return null;

  return (
    <ChipStrip>
      {entries.map(({ key, icon, name, place }) => (
        <Chip
          key={key}
          icon={icon}
          label={name}
          aria-label={t("home.rideTo", { place: name })}
          onPress={() => onPick(place)}
          style={styles.chip}
        />
      ))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 200 } });
