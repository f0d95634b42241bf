import { SECOND } from "@payana/common/durations.js";
import { useEffect, useRef } from "react";
import { create } from "zustand";
import { Notice } from "./Notice.jsx";
import styles from "./Toast.module.css";

const SHOWN_MS = 6 * SECOND;

const useToast = create(() => null);

export const showToast = (message, tone = "success") => useToast.setState({ message, tone }, true);

export function ToastHost() {
  const toast = useToast();
  const host = useRef(null);

  useEffect(() => {
    if (!toast) return;
    // As a popover it shows above an open dialog.
    host.current.togglePopover?.(true);
    const timer = setTimeout(() => useToast.setState(null, true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <div aria-live="polite">
      {toast && (
        <div ref={host} popover="manual" className={styles.toast}>
          <Notice tone={toast.tone}>{toast.message}</Notice>
        </div>
      )}
    </div>
  );
}
