import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { FieldError } from "./field";
import { Sheet } from "./sheet";

/** The frame for a picker that has no dialog of its own. Its child is `(draft, setDraft) => element`. */
export function PickerSheet({ label, value, check, onPick, onClose, children }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  const problem = check(draft);

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={t("done")} disabled={Boolean(problem)} onPress={() => onPick(draft)} />}
    >
      {children(draft, setDraft)}
      <FieldError error={problem} />
    </Sheet>
  );
}
