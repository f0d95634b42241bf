import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** False without a signal, and also while the backend does not answer. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
