import { useEffect, useState } from "react";
import { Animated, Platform, StyleSheet } from "react-native";
import { colors, radii, tint } from "@/design/tokens";
import { useReducedMotion } from "@/hooks/use-reduced-motion";

export function Radar() {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) return scale.setValue(0.6);
    const pulse = Animated.loop(
      Animated.timing(scale, { toValue: 1, duration: 2000, useNativeDriver: Platform.OS !== "web" })
    );
    pulse.start();
    return () => pulse.stop();
  }, [scale, still]);

  return (
    <Animated.View style={[styles.ring, { opacity: Animated.subtract(1, scale), transform: [{ scale }] }]} />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 240,
    height: 240,
    borderWidth: 2,
    borderColor: colors.cyan,
    borderRadius: radii.pill,
    backgroundColor: tint(colors.cyan, 0.25)
  }
});
