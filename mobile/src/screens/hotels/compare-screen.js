import { formatMoney } from "@payana/common/money.js";
import { amenities } from "@payana/common/travel.js";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button, Divider, Icon, Row, Screen, Text } from "@/components";
import { radii, space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";
import { refundKind } from "@/screens/travel/option-choice";
import { describeHotel, GuestRating, HotelPicture } from "./hotel-parts";
import { useHotels } from "./use-hotels";

function Mark({ yes }) {
  const { t } = useTranslation("hotels");
  return (
    <View accessible role="img" aria-label={t(yes ? "compare.yes" : "compare.no")}>
      <Icon icon={yes ? Check : Minus} tone={yes ? "success" : "muted"} size={18} />
    </View>
  );
}

function Columns({ hotels, cell }) {
  return (
    <Row gap={space.xs} style={styles.columns}>
      {hotels.map((hotel) => (
        <View key={hotel.id} style={styles.column}>
          {cell(hotel) || <Mark />}
        </View>
      ))}
    </Row>
  );
}

/** Each hotel's cheapest room that is `wanted`, with the lowest of them picked out. */
function priceCell(hotels, wanted) {
  const priceOf = ({ options }) => options.find(wanted)?.price;
  const lowest = Math.min(...hotels.map(priceOf).filter(Boolean));
  return (hotel) =>
    priceOf(hotel) && (
      <Text tone={priceOf(hotel) === lowest ? "success" : "text"} bold tabular>
        {formatMoney(priceOf(hotel))}
      </Text>
    );
}

export function CompareScreen() {
  const { ids = "" } = useLocalSearchParams();
  const { t } = useTranslation("hotels");
  const now = useServiceTime().now();
  const { hotels: found, nights, stay } = useHotels();
  const hotels = found.filter(({ id }) => ids.split(",").includes(id));
  if (!hotels.length) return <Redirect href="/hotels" />;

  const rows = [
    [t("totalFor", { count: nights }), priceCell(hotels, Boolean)],
    [t("compare.breakfast"), priceCell(hotels, ({ perks }) => perks.includes("breakfast"))],
    [t("compare.freeCancellation"), priceCell(hotels, (room) => refundKind(room, now) === "free")],
    [t("compare.rating"), (hotel) => hotel.rating && <GuestRating hotel={hotel} />],
    [t("compare.kind"), (hotel) => <Text variant="small">{describeHotel(t, hotel)}</Text>],
    ...amenities
      .filter((amenity) => hotels.some((hotel) => hotel.amenities.includes(amenity)))
      .map((amenity) => [
        t(`amenities.${amenity}`),
        (hotel) => <Mark yes={hotel.amenities.includes(amenity)} />
      ])
  ];

  const heading = ({ name, pictures }) => (
    <>
      <HotelPicture url={pictures[0]} style={styles.picture} />
      <Text variant="small" bold numberOfLines={2}>
        {name}
      </Text>
    </>
  );
  const roomsButton = ({ id, name }) => (
    <Button
      compact
      label={t("compare.rooms")}
      aria-label={t("compare.roomsAt", { name })}
      onPress={() => router.push(`/hotels/${id}`)}
      style={styles.button}
    />
  );

  return (
    <Screen
      back
      scroll={false}
      title={t("compare.title")}
      subtitle={stay}
      footer={<Columns hotels={hotels} cell={roomsButton} />}
      contentStyle={styles.rows}
    >
      <Columns hotels={hotels} cell={heading} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.rows}>
        {rows.map(([label, cell]) => (
          <View key={label} role="group" aria-label={label} style={styles.row}>
            <Divider />
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Columns hotels={hotels} cell={cell} />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  column: { flex: 1, gap: space.xxs },
  picture: { height: 68, borderRadius: radii.control },
  rows: { gap: space.xs },
  row: { gap: space.xxs },
  button: { paddingHorizontal: space.xxs }
});
