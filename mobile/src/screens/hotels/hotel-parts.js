import { Image } from "expo-image";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Row, Text } from "@/components";
import { colors, space } from "@/design/tokens";
import { dotted } from "@/screens/travel/lines";
import { modeIcons } from "@/screens/travel/modes";

export const describeHotel = (t, { stars, area }) => dotted(stars && t("stars", { stars }), area);

/** An icon holds its place until it loads, or when the hotel has none. */
export function HotelPicture({ url, label = "", style }) {
  return (
    <View style={[styles.picture, style]}>
      <Icon icon={modeIcons.hotel} tone="muted" size={28} />
      {url && (
        <Image
          source={{ uri: url }}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function GuestRating({ hotel: { rating, reviews }, withReviews }) {
  const { t } = useTranslation("hotels");
  if (!rating) return null;
  const score = rating.toFixed(1);
  return (
    <Row accessible role="img" aria-label={t("ratedBy", { score, count: reviews })} gap={space.xxs}>
      <Icon icon={Star} tone="warning" fill={colors.warning} size={14} />
      <Text tone="warning" bold tabular>
        {score}
      </Text>
      {withReviews && (
        <Text variant="small" tone="muted">
          {t("reviews", { count: reviews })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.wash
  }
});
