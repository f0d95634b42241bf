import { ScrollView, StyleSheet } from "react-native";
import { space } from "@/design/tokens";

/** One row of chips, which runs off the screen's edge and scrolls when they do not fit. */
export function ChipStrip({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter, marginVertical: -space.xxs },
  chips: { gap: 6, paddingHorizontal: space.gutter }
});
