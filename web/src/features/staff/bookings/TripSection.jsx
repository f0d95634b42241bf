import { useTranslation } from "react-i18next";
import { Itinerary } from "../../../components/ride/Places.jsx";
import { Button } from "../../../components/ui/Button.jsx";
import { DrawerSection } from "../components/Details.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";

/** Summarizes the ride linked to a ticket or ride-watch question. Renders nothing when `trip` is null. */
export function TripSection({ trip, bookingId }) {
  const { t } = useTranslation("deskRides");
  const rideDrawer = useDrawerParam("ride");
  if (!trip) return null;
  return (
    <DrawerSection
      title={`${t("ride.title", { reference: trip.reference })} · ${t(`ride:status.${trip.status}`)}`}
      aside={
        <Button variant="quiet" flush onClick={() => rideDrawer.open({ id: bookingId })}>
          {t("ride.open")}
        </Button>
      }
    >
      <Itinerary ride={trip} />
    </DrawerSection>
  );
}
