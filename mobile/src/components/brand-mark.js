import { LinearGradient } from "expo-linear-gradient";
import Svg, { Circle, Path } from "react-native-svg";
import { colors, gradients } from "@/design/tokens";

/** A road that leaves a pickup dot and bends into a P. */
export function BrandMark({ size = 28 }) {
  return (
    <LinearGradient
      aria-hidden
      colors={gradients.action}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M35 58V36q0-11 11-11h7a17 17 0 0 1 0 34h-2"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={10}
          strokeLinecap="round"
        />
        <Circle cx={35} cy={74} r={6.5} fill={colors.onAccent} />
      </Svg>
    </LinearGradient>
  );
}
