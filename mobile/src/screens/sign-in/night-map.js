import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { CarMarker, routeStrokes } from "@/components/map-markers";
import { colors, mapColors, radii } from "@/design/tokens";

const streets =
  "M-40 20H440M-40 62H130M200 50H440M-40 104H200M270 92H440M-40 142H60M130 150H440M-40 236H130M200 244H440" +
  "M-40 290H270M60 328H440M-40 372H440M20-40V236M60 104V440M96-40V200M164 200V440M166-40V150M236 50V440" +
  "M310-40V150M304 244V440M346 92V328M384-40V440";
const roads = "M-40 200H440M130-40V440M270-40V440M200-40V150";
const route = "M72 236H118q12 0 12-12v-12q0-12 12-12H258q12 0 12-12v-4q0-12 12-12H330";

/** A drawing of a ride across town, which takes whatever height the form leaves. */
export function NightMap() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="20 20 360 360"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <G transform="rotate(-8 200 200)" fill="none" strokeLinecap="round">
          <Rect x={137} y={250} width={92} height={72} rx={14} fill={mapColors.park} />
          <Rect x={26} y={26} width={98} height={72} rx={14} fill={mapColors.park} />
          <Path d={streets} stroke={mapColors.street} strokeWidth={1.5} />
          <Path d="M292 52q26-26 58-8t16 52-46 24-28-68z" fill={mapColors.water} />
          <Path d={roads} stroke={mapColors.road} strokeWidth={3} />
          <Path
            d="M-40 150Q120 150 250-40M150 440Q260 280 440 290"
            stroke={mapColors.highway}
            strokeWidth={4}
          />
          {routeStrokes.map(({ color, width }) => (
            <Path key={width} d={route} stroke={color} strokeWidth={width} />
          ))}
          <G stroke={colors.page} strokeWidth={3}>
            <Circle cx={72} cy={236} r={8} fill={mapColors.pickup} />
            <Rect x={322} y={164} width={16} height={16} rx={4} fill={mapColors.destination} />
          </G>
        </G>
      </Svg>
      <View style={styles.car}>
        <CarMarker />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 132,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.sheet,
    backgroundColor: mapColors.land
  },
  car: { transform: [{ rotate: "82deg" }] }
});
