import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (listener) => onlineManager.subscribe(listener);

/** False while the browser is offline or the backend does not answer. */
export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
