import { router } from "expo-router";
import Repeat from "lucide-react-native/icons/repeat";
import Star from "lucide-react-native/icons/star";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, ListRow, MapView, Section } from "@/components";
import { radii, space } from "@/design/tokens";
import { DriverCard } from "@/screens/trip/driver-card";
import { planAgain } from "@/screens/trip/plan-again";
import { RideDetails } from "@/screens/trip/ride-details";
import { PastRideHelp } from "@/screens/safety/ride-controls";
import { useRideMap } from "@/screens/trip/use-ride-map";

/** The route driven, who drove it, and what the rider can still do about a past ride. */
export function TripRecord({ ride }) {
  const { t } = useTranslation("trip");
  const { id, pickup, destination, tripWay, rating } = ride;

  return (
    <Section title={t("yourRide")} style={styles.section}>
      <MapView {...useRideMap(ride)} style={styles.map} />
      <RideDetails ride={ride} />
      <DriverCard ride={ride} />
      <Card>
        <ListRow icon={Repeat} title={t("bookAgain")} onPress={() => planAgain(ride)} />
        {destination && tripWay !== "roundTrip" && (
          <ListRow
            icon={Undo2}
            title={t("bookReturn")}
            onPress={() => planAgain(ride, { pickup: destination, destination: pickup })}
          />
        )}
        {rating && (
          <ListRow
            icon={Star}
            tone="warning"
            title={t("rate.given", { count: rating.stars })}
            subtitle={rating.comment}
            onPress={() => router.push(`/ride/${id}/rate`)}
          />
        )}
        <PastRideHelp ride={ride} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  // A thumb that lands on the map still scrolls the page.
  map: { height: 180, borderRadius: radii.card, pointerEvents: "none" }
});
