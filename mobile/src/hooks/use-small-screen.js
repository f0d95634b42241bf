import { useWindowDimensions } from "react-native";

/** Whether the phone is `narrow` or `short`, so that a crowded screen can drop ornament. */
export function useSmallScreen() {
  const { width, height } = useWindowDimensions();
  return { narrow: width < 380, short: height < 700 };
}
