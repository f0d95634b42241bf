import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/design/tokens";
import { IconButton } from "./icon-button";
import { Row } from "./row";
import { Text } from "./text";

export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** `back` is true for the previous screen, or a function to call instead. */
export function BackButton({ back }) {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t("back")} onPress={back === true ? goBack : back} />;
}

export function Header({ title, subtitle, back, right }) {
  return (
    <Row style={styles.header}>
      {back && <BackButton back={back} />}
      <View style={styles.words}>
        {Boolean(title) && (
          <Text role="heading" variant={back ? "title" : "display"} numberOfLines={2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  words: { flex: 1 }
});
