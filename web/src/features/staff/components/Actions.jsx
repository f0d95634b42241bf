// Props shared by all actions:
// - `i18nKey`: a translation group with `label` (button) and `done` (toast), plus `title`, `text` and
//   `confirm` for actions that open a dialog.
// - `values`: the interpolation values of that group.
// - `onExecute`: sends the request and returns its promise.
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui/Button.jsx";
import { ConfirmDialog } from "../../../components/ui/ConfirmDialog.jsx";
import { Dialog } from "../../../components/ui/Dialog.jsx";
import { Form } from "../../../components/ui/Form.jsx";
import { showToast } from "../../../components/ui/Toast.jsx";
import { useApiForm } from "../../../hooks/useApiForm.js";
import { invalidateQueries } from "../queries.js";

function useAction({ i18nKey, values, onExecute }) {
  const { t } = useTranslation();
  const getText = (key) => t(`${i18nKey}.${key}`, values);
  async function executeAction(input) {
    try {
      await onExecute(input);
      showToast(getText("done"));
    } finally {
      // A failure often means that another member changed the record first, so it also refetches.
      invalidateQueries();
    }
  }
  return { getText, executeAction };
}

const ActionButton = (props) => <Button variant="secondary" compact {...props} />;

export function InstantAction({ i18nKey, values, onExecute, ...buttonProps }) {
  const { getText, executeAction } = useAction({ i18nKey, values, onExecute });
  const mutation = useMutation({
    mutationFn: executeAction,
    onError: ({ message }) => showToast(message, "danger")
  });
  return (
    <ActionButton busy={mutation.isPending} onClick={() => mutation.mutate()} {...buttonProps}>
      {getText("label")}
    </ActionButton>
  );
}

export function ConfirmedAction({ i18nKey, values, onExecute, ...buttonProps }) {
  const { t } = useTranslation();
  const { getText, executeAction } = useAction({ i18nKey, values, onExecute });
  // Captured when the dialog opens, so a refetch cannot change what is being confirmed.
  const [dialogProps, setDialogProps] = useState(null);
  const openDialog = () =>
    setDialogProps({
      title: getText("title"),
      children: getText("text"),
      confirmLabel: getText("confirm"),
      onConfirm: executeAction
    });
  return (
    <>
      <ActionButton onClick={openDialog} {...buttonProps}>
        {getText("label")}
      </ActionButton>
      {dialogProps && (
        <ConfirmDialog {...dialogProps} keepLabel={t("back")} onClose={() => setDialogProps(null)} />
      )}
    </>
  );
}

function FormDialog({ schema, defaultValues, onClose, children: renderFields, ...actionProps }) {
  const { getText, executeAction } = useAction(actionProps);
  const form = useApiForm({ schema, defaultValues, send: (input) => executeAction(input).then(onClose) });
  return (
    <Dialog title={getText("title")} onClose={onClose}>
      <Form form={form} action={getText("confirm")}>
        <p className="soft">{getText("text")}</p>
        {renderFields(form)}
      </Form>
    </Dialog>
  );
}

/** `children` is a function that receives the form and returns its fields. */
export function FormAction({ variant = "secondary", tone, icon, ...dialogProps }) {
  const { getText } = useAction(dialogProps);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton variant={variant} tone={tone} icon={icon} onClick={() => setIsOpen(true)}>
        {getText("label")}
      </ActionButton>
      {isOpen && <FormDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
