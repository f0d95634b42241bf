import { withDriverStatuses } from "@payana/common/rides.js";
import { formatDuration } from "@payana/common/units.js";
import { Siren } from "lucide-react";
import { useTranslation } from "react-i18next";
import { MapLayout, PinnedAction } from "../../components/layout/MapLayout.jsx";
import { LazyMap } from "../../components/map/LazyMap.jsx";
import { CallPolice } from "../../components/ride/CallPolice.jsx";
import { DriverCard } from "../../components/ride/DriverCard.jsx";
import { Freshness } from "../../components/ride/Freshness.jsx";
import { Itinerary } from "../../components/ride/Places.jsx";
import { RideSteps } from "../../components/ride/RideSteps.jsx";
import { Badge } from "../../components/ui/Badge.jsx";
import { Notice } from "../../components/ui/Notice.jsx";
import { useAgedFix } from "../../hooks/useAgedFix.js";

function TripDetails({ trip, name, fresh }) {
  const { t } = useTranslation("sharedTrip");
  const { status, etaSeconds, driver, vehicle } = trip;
  // An arrival time worked out from a stale position would only mislead.
  const timed = fresh && etaSeconds !== null && ["arriving", "started"].includes(status);
  return (
    <>
      <div className="stack tight">
        <h2 className="toned" aria-live="polite">
          {timed ? t(`eta.${status}`, { eta: formatDuration(t, etaSeconds) }) : t(`stage.${status}`)}
        </h2>
        {withDriverStatuses.includes(status) && <RideSteps status={status} />}
      </div>
      {driver && (
        <DriverCard driver={driver} vehicle={vehicle}>
          {!vehicle && <small className="soft">{t("ownCar", { name })}</small>}
        </DriverCard>
      )}
      <Itinerary ride={trip} />
    </>
  );
}

export function LiveTrip({ shared: { sos, riderName, trip, position }, receivedAt }) {
  const { t } = useTranslation("sharedTrip");
  const name = riderName ?? t("unnamed");
  const fix = useAgedFix(position, receivedAt);
  const marker = fix?.source === "rider" ? { person: fix } : { car: fix };
  const { polyline, pickup, stops, destination } = trip ?? {};

  return (
    <MapLayout
      tallMap
      map={
        (trip || fix) && (
          <LazyMap polyline={polyline} pickup={pickup} stops={stops} destination={destination} {...marker} />
        )
      }
    >
      <div className="row wrap spread">
        <h1>{t(sos ? "sos.title" : "title", { name })}</h1>
        {fix ? <Freshness fix={fix} /> : <Badge>{t("noPosition")}</Badge>}
      </div>
      {sos && (
        <Notice tone="danger" icon={Siren}>
          {t("sos.text", { name })}
        </Notice>
      )}
      {sos && fix && (
        <p className="soft">
          {marker.person && t("sos.phone", { name })} {t("sos.coordinates")}{" "}
          <strong className="figure">
            {fix.lat.toFixed(5)}, {fix.lng.toFixed(5)}
          </strong>
        </p>
      )}
      {trip && <TripDetails trip={trip} name={name} fresh={Boolean(fix) && !fix.stale} />}
      <small className="muted">{t(sos ? "sos.note" : "note")}</small>
      {sos && (
        <PinnedAction>
          <CallPolice />
        </PinnedAction>
      )}
    </MapLayout>
  );
}
