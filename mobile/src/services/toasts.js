import { SECOND } from "@payana/common/durations.js";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

let latest = null;

/** Also run when a sheet closes and takes its own toast host with it. */
export function showLatestToast() {
  const visibilityTime = latest && latest.until - Date.now();
  if (visibilityTime > 0) Toast.show({ type: "notice", props: latest, visibilityTime });
}

function show(toast, seconds) {
  latest = { ...toast, until: Date.now() + seconds * SECOND };
  showLatestToast();
  AccessibilityInfo.announceForAccessibility(toast.text);
}

export function hideToast() {
  latest = null;
  Toast.hide();
}

export const showNotice = (text, { title } = {}) => show({ tone: "success", title, text }, 4);

/** Takes words, or an error whose message is already in the rider's language. */
export const showError = (problem, { retry } = {}) =>
  show({ tone: "danger", text: problem.message ?? problem, retry }, retry ? 12 : 6);
