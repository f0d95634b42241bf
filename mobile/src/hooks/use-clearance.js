import { createContext, use, useSyncExternalStore } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/design/tokens";

/** How far the floating navigation reaches up the screen, where there is one. */
export const NavigationHeightContext = createContext(0);

function watchKeyboard(onChange) {
  const listeners = ["keyboardDidShow", "keyboardDidHide"].map((name) =>
    Keyboard.addListener(name, onChange)
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** The room to leave for the status bar above, and for the home bar or the navigation below. */
export function useClearance() {
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationHeightContext);
  const keyboardOpen = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const covered = keyboardOpen ? 0 : navigation || Math.max(insets.bottom, space.xs);
  return { top: insets.top + space.md, bottom: covered + space.sm };
}
