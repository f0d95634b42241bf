import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export const useReducedMotion = create(() => false);

const note = (reduced) => useReducedMotion.setState(Boolean(reduced), true);

AccessibilityInfo.isReduceMotionEnabled().then(note);
AccessibilityInfo.addEventListener("reduceMotionChanged", note);
