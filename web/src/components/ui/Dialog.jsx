import { X } from "lucide-react";
import { useId, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./Button.jsx";
import styles from "./Dialog.module.css";

/**
 * Open for as long as it is rendered: a sheet on a phone, and a box or a side `drawer` on a wide
 * screen. A press outside does not close it, so typed text is not lost by accident.
 */
export function Dialog({ title, drawer, onClose, children }) {
  const { t } = useTranslation();
  const dialog = useRef(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const element = dialog.current;
    element.showModal();
    if (!drawer) element.querySelector("input:not([type=radio]), textarea")?.focus();
    // Closing it before it leaves the page hands the focus back to what opened it.
    return () => element.close();
  }, [drawer]);

  return (
    <dialog
      ref={dialog}
      className={styles.dialog}
      data-drawer={drawer || undefined}
      aria-labelledby={titleId}
      onClose={({ target }) => target === dialog.current && !target.open && onClose()}
    >
      <div className={styles.head}>
        <h2 id={titleId}>{title}</h2>
        <IconButton icon={X} label={t("close")} onClick={() => onClose()} />
      </div>
      <div className="stack">{children}</div>
    </dialog>
  );
}
