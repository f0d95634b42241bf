import { Linking } from "react-native";
import { i18n } from "@/text/i18n";
import { showError } from "./toasts";

/** Does not ask `canOpenURL` first: Android denies that even where the call would go through. */
export const dial = (phone) =>
  Linking.openURL(`tel:${phone}`).catch(() => showError(i18n.t("app:cannotCall", { phone })));
