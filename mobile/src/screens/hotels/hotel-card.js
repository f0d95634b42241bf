import { formatMoney } from "@payana/common/money.js";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Chip, ListRow, Row, Tappable, Text } from "@/components";
import { space } from "@/design/tokens";
import { describeHotel, GuestRating, HotelPicture } from "./hotel-parts";

export function HotelCard({ hotel, nights, compared, onCompare }) {
  const { t } = useTranslation("hotels");
  const open = () => router.push(`/hotels/${hotel.id}`);

  return (
    <Card style={styles.card}>
      <Tappable onPress={open}>
        <HotelPicture url={hotel.pictures[0]} style={styles.picture} />
        <ListRow
          title={hotel.name}
          subtitle={describeHotel(t, hotel)}
          right={<GuestRating hotel={hotel} />}
          style={styles.name}
        />
      </Tappable>
      <Row style={styles.foot}>
        <Tappable onPress={open} style={styles.price}>
          <Text variant="heading" tone="cyan" tabular>
            {formatMoney(hotel.options[0].price)}
          </Text>
          <Text variant="tiny" tone="muted">
            {t("totalFor", { count: nights })}
          </Text>
        </Tappable>
        <Chip
          role="checkbox"
          aria-label={t("compare.add", { name: hotel.name })}
          icon={compared ? Check : Plus}
          label={t("compare.chip")}
          selected={compared}
          onPress={onCompare}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: 0, boxShadow: "none" },
  picture: { aspectRatio: 1.9 },
  name: { paddingHorizontal: space.md, paddingTop: space.sm },
  foot: { paddingHorizontal: space.md, paddingBottom: space.sm },
  price: { flex: 1 }
});
