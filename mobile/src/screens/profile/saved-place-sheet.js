import { nameInput } from "@payana/common/inputs.js";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button, FormInput, ListRow, Sheet } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { savedPlaceName, savedPlaces } from "@/hooks/use-saved-places";
import { choosePlace } from "@/screens/places/choose-place";

const schema = z.object({ name: nameInput.nullable() });
const refresh = ["savedPlaces"];

export const useSavePlace = (options) =>
  useAction({
    run: (entry, key) => (entry.id ? savedPlaces.change(entry.id, entry) : savedPlaces.add(entry, key)),
    refresh,
    ...options
  });

/** Edits a draft of a saved place. `onChange` gets a new draft, or null to close. */
export function SavedPlaceSheet({ entry, onChange }) {
  const { t } = useTranslation("profile");
  const close = () => onChange(null);
  const form = useCheckedForm(schema, { name: entry.name });
  const save = useSavePlace({ form, onSuccess: close });
  const remove = useAction({ run: () => savedPlaces.remove(entry.id), refresh, onSuccess: close });
  const submit = form.handleSubmit(({ name }) => save.start({ ...entry, name }));

  async function move() {
    const name = form.getValues("name");
    // The sheet would cover the search.
    close();
    const place = await choosePlace({ title: t("places.choose") });
    onChange({ ...entry, name, place: place ?? entry.place });
  }

  return (
    <Sheet
      title={entry.kind === "other" ? t("places.kinds.other") : savedPlaceName(t, entry)}
      onClose={close}
      footer={
        <>
          <Button label={t("common:save")} busy={save.isPending} onPress={submit} />
          {entry.id && (
            <Button
              variant="text"
              tone="danger"
              label={t("places.remove")}
              busy={remove.isPending}
              onPress={remove.start}
            />
          )}
        </>
      }
    >
      {entry.kind === "other" && (
        <FormInput
          form={form}
          name="name"
          label={t("places.name")}
          hint={t("places.nameHint")}
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      )}
      <ListRow
        icon={MapPin}
        tone="lavender"
        title={entry.place.label}
        subtitle={entry.place.locality}
        right={<Button variant="text" label={t("places.change")} onPress={move} />}
      />
    </Sheet>
  );
}
