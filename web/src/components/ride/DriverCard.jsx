import { Star, UserRound } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import styles from "./DriverCard.module.css";

function Photo({ name, photoUrl }) {
  const { t } = useTranslation("ui");
  const [brokenUrl, setBrokenUrl] = useState(null);
  if (brokenUrl === photoUrl) return <UserRound className={styles.photo} />;
  return (
    <img
      className={styles.photo}
      src={photoUrl}
      alt={t("driver.photo", { name })}
      onError={() => setBrokenUrl(photoUrl)}
    />
  );
}

/** A hired driver has no `vehicle`. `children` go under the name. */
export function DriverCard({ driver, vehicle, children }) {
  const { t } = useTranslation("ui");
  return (
    <div className="row wrap">
      <Photo {...driver} />
      <div className={styles.person}>
        <strong>{driver.name}</strong>
        {driver.rating != null && (
          <small className={styles.rating}>
            <Star size={12} fill="currentColor" role="img" aria-label={t("driver.rating")} />{" "}
            {driver.rating.toFixed(1)}
          </small>
        )}
        {children}
      </div>
      {vehicle && (
        <div className={styles.vehicle}>
          <strong className={styles.plate}>{vehicle.plate}</strong>
          <small className="soft">{vehicle.model}</small>
        </div>
      )}
    </div>
  );
}
