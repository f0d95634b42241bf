import { firstName } from "@payana/common/names.js";
import Clock from "lucide-react-native/icons/clock";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import { useReducer } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, BrandMark, Chip, Divider, IconButton, MapPill, MapScreen, Row, Text } from "@/components";
import { colors, radii, sizes, space } from "@/design/tokens";
import { setHomePickup, useHomePickup } from "@/screens/booking/draft";
import { planRide } from "@/screens/booking/plan-ride";
import { choosePlace } from "@/screens/places/choose-place";
import { PlaceField } from "@/screens/places/place-field";
import { useCity } from "@/screens/places/place-queries";
import { useHere } from "@/screens/places/use-here";
import { useUser } from "@/state/session";
import { CurrentRideCard } from "./current-ride-card";
import { ServiceTiles } from "./service-tiles";
import { UsualPlaces } from "./usual-places";

function LocationBanner({ here: { trouble, locate }, city }) {
  const { t } = useTranslation("booking");
  const label = { denied: t("home.allow"), lost: t("common:retry"), rough: t("common:retry") }[trouble];
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      text={t(`home.location.${trouble}`, { city: city?.name ?? t("home.ourArea") })}
      action={label && { label, onPress: locate }}
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation("booking");
  const user = useUser();
  const here = useHere();
  const city = useCity();
  const typedPickup = useHomePickup((state) => state.pickup);
  const [viewKey, recentre] = useReducer((count) => count + 1, 0);
  const pickup = typedPickup ?? here.place;
  const ride = (plan) => planRide({ pickup, ...plan });

  async function choosePickup() {
    const place = await choosePlace({ title: t("ask.pickup"), near: pickup });
    if (place) setHomePickup(place);
  }

  async function chooseDestination() {
    const destination = await choosePlace({ title: t("ask.destination"), near: pickup });
    if (destination) ride({ destination });
  }

  function showDevice() {
    if (here.place) setHomePickup(null);
    recentre();
    here.locate();
  }

  return (
    <MapScreen
      map={{
        centre: typedPickup ?? here.point ?? city?.centre,
        zoom: typedPickup || here.point ? undefined : 12,
        viewKey,
        device: here.point,
        pickup: typedPickup
      }}
      left={<MapPill left={<BrandMark size={26} />} label={t("common:appName")} />}
      right={<IconButton icon={LocateFixed} label={t("places:locate")} onPress={showDevice} />}
      banner={here.trouble && !typedPickup && <LocationBanner here={here} city={city} />}
    >
      <CurrentRideCard />
      <Text role="heading" variant="title" numberOfLines={1}>
        {t("home.greeting", { name: firstName(user.name) })}
      </Text>
      <View style={styles.trip}>
        <Row style={styles.end}>
          <PlaceField
            mark="pickup"
            label={t("pickup")}
            value={pickup?.label}
            placeholder={t(here.locating ? "locating" : "typePickup")}
            onPress={choosePickup}
          />
        </Row>
        <Divider />
        <Row gap={space.xxs} style={styles.end}>
          <PlaceField
            mark="destination"
            label={t("destination")}
            placeholder={t("searchDestination")}
            onPress={chooseDestination}
          />
          <Chip icon={Clock} label={t("home.later")} onPress={() => ride({ pickTime: true })} />
        </Row>
      </View>
      <UsualPlaces onPick={(destination) => ride({ destination })} />
      <ServiceTiles onRide={ride} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  trip: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.wash
  },
  end: { minHeight: sizes.control - 2 }
});
