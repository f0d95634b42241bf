import { useMutation } from "@tanstack/react-query";
import { Button } from "./Button.jsx";
import { Dialog } from "./Dialog.jsx";
import { Notice } from "./Notice.jsx";

/** Asks before something that cannot be undone. It closes once `onConfirm` succeeds. */
export function ConfirmDialog({ title, confirmLabel, keepLabel, onConfirm, onClose, children }) {
  const action = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => onClose() });
  return (
    <Dialog title={title} onClose={onClose}>
      <p className="soft">{children}</p>
      {action.error && <Notice tone="danger">{action.error.message}</Notice>}
      <div className="stack tight">
        <Button variant="secondary" tone="danger" busy={action.isPending} onClick={() => action.mutate()}>
          {confirmLabel}
        </Button>
        <Button onClick={() => onClose()}>{keepLabel}</Button>
      </div>
    </Dialog>
  );
}
