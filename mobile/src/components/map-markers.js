import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { colors, mapColors, tint } from "@/design/tokens";
import { Text } from "./text";

export const MARKER_SIZE = 56;

/** The route's glow, then its line. */
export const routeStrokes = [
  { color: tint(mapColors.route, 0.2), width: 11 },
  { color: mapColors.route, width: 4 }
];

function Picture({ label, caption, children }) {
  return (
    // Android flattens a view that only lays out, and the marker is then blank.
    <View collapsable={false} role="img" aria-label={label} style={styles.picture}>
      <View>
        <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="-28 -28 56 56">
          {children}
        </Svg>
      </View>
      {caption && (
        <Text variant="tiny" tone="onAccent" bold allowFontScaling={false} style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const edge = { stroke: colors.page, strokeWidth: 3 };

export const PickupMarker = (props) => (
  <Picture {...props}>
    <Circle r={8} fill={mapColors.pickup} {...edge} />
  </Picture>
);

export const StopMarker = (props) => (
  <Picture {...props}>
    <Circle r={11} fill={colors.soft} {...edge} />
  </Picture>
);

export const DestinationMarker = (props) => (
  <Picture {...props}>
    <Rect x={-8} y={-8} width={16} height={16} rx={4} fill={mapColors.destination} {...edge} />
  </Picture>
);

export const DeviceMarker = (props) => (
  <Picture {...props}>
    <Circle r={28} fill={tint(colors.cyan)} />
    <Circle r={8} fill={colors.cyan} stroke={colors.text} strokeWidth={3} />
  </Picture>
);

/** Seen from above with its nose to the north. */
export function CarMarker({ stale, ...props }) {
  const color = stale ? colors.muted : colors.cyan;
  return (
    <Picture {...props}>
      <Circle r={19} fill={colors.page} stroke={color} strokeWidth={2} />
      <Path d="M-6.5-8q0-5 6.5-5t6.5 5v3l2 1v1.5h-2V10q0 3-6.5 3t-6.5-3V-2.5h-2V-4l2-1z" fill={color} />
      <Path d="M-5-5.5q5-2.5 10 0L4-1.5q-4-1.2-8 0zM-4 6q4 1 8 0l.6 3q-4.6 1.5-9.2 0z" fill={colors.page} />
    </Picture>
  );
}

const styles = StyleSheet.create({
  picture: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: "center", justifyContent: "center" },
  caption: { position: "absolute" }
});
