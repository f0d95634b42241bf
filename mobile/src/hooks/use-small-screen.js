import { useWindowDimensions } from "react-native";

/** Whether the phone is `narrow` or `short` for its text size, so that a crowded screen can drop ornament. */
export function useSmallScreen() {
  const { width, height, fontScale } = useWindowDimensions();
  return { narrow: width / fontScale < 380, short: height / fontScale < 700 };
}
