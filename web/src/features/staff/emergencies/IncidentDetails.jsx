import { decodePath, formatPoint } from "@payana/common/geo.js";
import { MapPinOff } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/ui/Notice.jsx";
import { DriverSection, RiderSection } from "../components/People.jsx";
import { PositionMap } from "../components/PositionMap.jsx";

/** Shows the position, rider and driver of `incident`, an emergency or a ride-watch question. */
export function IncidentDetails({ incident: { rider, driver, trip, position } }) {
  const { t } = useTranslation("deskSupport");
  // A completed trip's polyline is the path driven, so its last point is where the rider was left.
  const dropOffPoint = trip?.status === "completed" && trip.polyline && decodePath(trip.polyline).at(-1);
  return (
    <>
      {(trip || position) && <PositionMap trip={trip} position={position} />}
      {!position && (
        <Notice tone="warning" icon={MapPinOff}>
          {dropOffPoint
            ? t("emergency.dropOff", { point: formatPoint(dropOffPoint) })
            : t("emergency.noPosition")}
        </Notice>
      )}
      <RiderSection rider={rider} />
      {driver && <DriverSection driver={driver} />}
    </>
  );
}
