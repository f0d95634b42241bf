import { firstName } from "@payana/common/names.js";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { colors, radii, tint } from "@/design/tokens";
import { Text } from "./text";

/** A photo over the name's first letter, which shows until it loads. */
export function Avatar({ name, photoUrl, label = name, size = 56, tone = "hairline" }) {
  return (
    <View style={[styles.avatar, { width: size, height: size, borderColor: colors[tone] }]}>
      <Text
        aria-hidden
        tone="lavender"
        bold
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {[...firstName(name)][0]?.toUpperCase()}
      </Text>
      {Boolean(photoUrl) && (
        <Image
          source={{ uri: photoUrl }}
          accessible
          accessibilityLabel={label}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 2,
    borderRadius: radii.pill,
    backgroundColor: tint(colors.lavender)
  }
});
