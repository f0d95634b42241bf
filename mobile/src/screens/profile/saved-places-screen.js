import { limits } from "@payana/common/limits.js";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Icon, ListRow, QueryState, Screen, Text } from "@/components";
import { savedPlaceIcons, savedPlaceName, useSavedPlaces } from "@/hooks/use-saved-places";
import { choosePlace } from "@/screens/places/choose-place";
import { SavedPlaceSheet, useSavePlace } from "./saved-place-sheet";

/** Home and Work always have a row, saved or not. */
const rowsOf = (saved) => [
  ...["home", "work"].map((kind) => saved.find((entry) => entry.kind === kind) ?? { kind }),
  ...saved.filter((entry) => entry.kind === "other")
];

export function SavedPlacesScreen() {
  const { t } = useTranslation("profile");
  const query = useSavedPlaces();
  const save = useSavePlace();
  const [editing, setEditing] = useState(null);
  const full = query.data?.saved.filter(({ kind }) => kind === "other").length >= limits.savedPlaces;

  async function add(kind) {
    const place = await choosePlace({ title: t(`places.add.${kind}`) });
    if (!place) return;
    if (kind === "other") setEditing({ kind, name: place.label, place });
    else save.start({ kind, place });
  }

  return (
    <Screen
      back
      title={t("places.title")}
      footer={
        <Button
          icon={Plus}
          label={t("places.add.other")}
          disabled={full}
          busy={save.isPending}
          onPress={() => add("other")}
        />
      }
    >
      <QueryState query={query}>
        {({ saved }) => (
          <>
            <Card>
              {rowsOf(saved).map((entry) => (
                <ListRow
                  key={entry.id ?? entry.kind}
                  icon={savedPlaceIcons[entry.kind]}
                  tone={entry.place ? "cyan" : "muted"}
                  title={entry.place ? savedPlaceName(t, entry) : t(`places.add.${entry.kind}`)}
                  subtitle={entry.place?.label}
                  right={entry.place ? undefined : <Icon icon={Plus} tone="cyan" size={18} />}
                  onPress={() => (entry.place ? setEditing(entry) : add(entry.kind))}
                />
              ))}
            </Card>
            <Text variant="small" tone="muted">
              {t(full ? "places.full" : "places.where")}
            </Text>
          </>
        )}
      </QueryState>
      {editing && <SavedPlaceSheet entry={editing} onChange={setEditing} />}
    </Screen>
  );
}
