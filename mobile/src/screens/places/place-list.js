import { metresBetween } from "@payana/common/geo.js";
import { formatDistance } from "@payana/common/units.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ListRow, Section, Text } from "@/components";
import { space } from "@/design/tokens";

/** Each entry is `{key, icon, name, detail, place}`. Distances are as the crow flies from `near`. */
export function PlaceList({ title, entries, tone = "soft", near, onPick }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;

  const rows = (
    <View>
      {entries.map(({ key, icon, name, detail, place }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={name}
          subtitle={detail}
          right={
            near ? (
              <Text variant="small" tone="muted" tabular>
                {formatDistance(t, metresBetween(near, place))}
              </Text>
            ) : null
          }
          onPress={() => onPick(place)}
          style={styles.row}
        />
      ))}
    </View>
  );
  return title ? <Section title={title}>{rows}</Section> : rows;
}

const styles = StyleSheet.create({ row: { paddingVertical: space.xs } });
