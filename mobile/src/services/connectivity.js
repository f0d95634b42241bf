import { SECOND } from "@payana/common/durations.js";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { service } from "./http";

const PROBE_EVERY = 3 * SECOND;

// Only our backend's answer counts, so NetInfo need not call Google to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * The app is offline from a lost signal or an unanswered call until the backend next answers,
 * and keeps asking meanwhile. Returns the function that stops watching.
 */
export function watchConnectivity() {
  const probe = () => onlineManager.isOnline() || service.facts().catch(() => {});
  const timer = setInterval(() => focusManager.isFocused() && probe(), PROBE_EVERY);
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? onlineManager.setOnline(false) : probe()
  );
  const appState = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active")
  );

  return () => {
    clearInterval(timer);
    stopNetInfo();
    appState.remove();
  };
}
