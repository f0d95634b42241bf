import { useTranslation } from "react-i18next";
import styles from "./Places.module.css";

/** The same shapes as on the map. */
export const PlaceMark = ({ kind, number }) => (
  <span className={styles.mark} data-kind={kind} aria-hidden="true">
    {kind === "stop" && number}
  </span>
);

export function Itinerary({ ride: { pickup, stops = [], destination } }) {
  const { t } = useTranslation("ui");
  const visits = [["pickup", pickup], ...stops.map((stop) => ["stop", stop]), ["destination", destination]];
  return (
    <ol className={styles.itinerary}>
      {visits
        .filter(([, place]) => place)
        .map(([kind, { label }], number) => (
          <li key={number}>
            <PlaceMark kind={kind} number={number} />
            <span className="visually-hidden">{t(`place.${kind}`, { number })}</span>
            {label}
          </li>
        ))}
    </ol>
  );
}
