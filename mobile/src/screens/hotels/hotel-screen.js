import { formatMoney } from "@payana/common/money.js";
import { Redirect, useLocalSearchParams } from "expo-router";
import Accessibility from "lucide-react-native/icons/accessibility";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Flower from "lucide-react-native/icons/flower-2";
import Snowflake from "lucide-react-native/icons/snowflake";
import SquareParking from "lucide-react-native/icons/square-parking";
import Utensils from "lucide-react-native/icons/utensils";
import WavesLadder from "lucide-react-native/icons/waves-ladder";
import Wifi from "lucide-react-native/icons/wifi";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button, Row, Screen, Section, Text } from "@/components";
import { radii, space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";
import { stayHours } from "@/screens/travel/itinerary-card";
import { dotted, IconLine } from "@/screens/travel/lines";
import { OptionChoice } from "@/screens/travel/option-choice";
import { checkOut } from "@/screens/travel/travel-store";
import { GuestRating, HotelPicture } from "./hotel-parts";
import { useHotels } from "./use-hotels";

const amenityIcons = {
  wifi: Wifi,
  airConditioning: Snowflake,
  restaurant: Utensils,
  parking: SquareParking,
  pool: WavesLadder,
  gym: Dumbbell,
  spa: Flower,
  stepFree: Accessibility
};

function Gallery({ pictures }) {
  const { t } = useTranslation("hotels");
  // The next picture's edge shows that there is more to swipe to.
  const width = useWindowDimensions().width - space.gutter * (pictures.length > 1 ? 3 : 2);
  return (
    <View style={styles.gallery}>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + space.xs}
        decelerationRate="fast"
        contentContainerStyle={styles.pictures}
      >
        {pictures.map((url, index) => (
          <HotelPicture
            key={index}
            url={url}
            label={t("picture", { number: index + 1, total: pictures.length })}
            style={[styles.picture, { width }]}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export function HotelScreen() {
  const { id } = useLocalSearchParams();
  const { t } = useTranslation("hotels");
  const time = useServiceTime();
  const { search, hotels, stay } = useHotels();
  const [chosen, setChosen] = useState(null);
  const hotel = hotels.find((candidate) => candidate.id === id);
  if (!hotel) return <Redirect href="/hotels/results" />;

  const room = hotel.options.find(({ quote }) => quote === chosen?.quote) ?? hotel.options[0];
  const book = () =>
    checkOut({ mode: "hotel", party: search.guests, rooms: search.rooms, result: hotel, option: room });

  return (
    <Screen
      back
      title={hotel.name}
      subtitle={stay}
      footer={<Button label={dotted(t("common:continue"), formatMoney(room.price))} onPress={book} />}
    >
      <Gallery pictures={hotel.pictures} />
      <View style={styles.facts}>
        <GuestRating hotel={hotel} withReviews />
        <Text tone="soft">{dotted(hotel.stars && t("stars", { stars: hotel.stars }), hotel.address)}</Text>
        <Text variant="small" tone="muted">
          {dotted(...stayHours(t, time, hotel))}
        </Text>
      </View>
      <OptionChoice title={t("chooseRoom")} options={hotel.options} value={room} onChange={setChosen} />
      {hotel.amenities.length > 0 && (
        <Section title={t("amenitiesTitle")}>
          <Row wrap>
            {hotel.amenities.map((amenity) => (
              <IconLine
                key={amenity}
                icon={amenityIcons[amenity]}
                text={t(`amenities.${amenity}`)}
                style={styles.amenity}
              />
            ))}
          </Row>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gallery: { marginHorizontal: -space.gutter },
  pictures: { gap: space.xs, paddingHorizontal: space.gutter },
  picture: { aspectRatio: 1.7, borderRadius: radii.card },
  facts: { gap: 2 },
  amenity: { width: "47%" }
});
