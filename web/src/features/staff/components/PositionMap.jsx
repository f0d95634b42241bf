import { SECOND, secondsBetween } from "@payana/common/durations.js";
import { agedFix } from "@payana/common/liveRide.js";
import { useTranslation } from "react-i18next";
import { LazyMap } from "../../../components/map/LazyMap.jsx";
import { Freshness } from "../../../components/ride/Freshness.jsx";
import { useNow } from "../../../hooks/useService.js";
import styles from "./components.module.css";

/** Draws `trip`, `position` or both. The coordinates are also printed, so an agent can dictate them to the police. */
export function PositionMap({ trip, position }) {
  const { t } = useTranslation("desk");
  const now = useNow(SECOND);
  const { polyline, pickup, stops, destination } = trip ?? {};
  const fix = position && agedFix({ ...position, ageSeconds: secondsBetween(position.at, now) }, 0);
  const marker = position?.source === "rider" ? "person" : "car";

  return (
    <div className="stack tight">
      <div className={styles.map}>
        <LazyMap
          polyline={polyline}
          pickup={pickup}
          stops={stops}
          destination={destination}
          {...{ [marker]: fix }}
        />
      </div>
      {fix && (
        <div className="row wrap spread">
          <small className="soft">
            {t(`position.${marker}`)}{" "}
            <span className={styles.coordinates}>{`${fix.lat.toFixed(5)}, ${fix.lng.toFixed(5)}`}</span>
          </small>
          <Freshness fix={fix} />
        </div>
      )}
    </div>
  );
}
