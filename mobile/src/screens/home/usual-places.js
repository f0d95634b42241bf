import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components";
import { space } from "@/design/tokens";
import { useUsualPlaces } from "@/screens/places/place-queries";

export function UsualPlaces({ onPick }) {
  const { t } = useTranslation("booking");
  const { saved, recent } = useUsualPlaces();
  const entries = [...saved, ...recent];
  if (entries.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter, marginVertical: -space.xxs },
  chips: { gap: space.xs, paddingHorizontal: space.gutter },
  chip: { maxWidth: 200 }
});
