import styles from "./MapLayout.module.css";

/** A panel beside the map on a wide screen, and a sheet under it on a phone. */
export const MapLayout = ({ map, tallMap, children }) => (
  <div className={styles.layout} data-tall={tallMap || undefined}>
    <div className={styles.panel}>{children}</div>
    <div className={styles.map}>{map}</div>
  </div>
);

/** The panel's main action, which stays in view while the panel scrolls. */
export const PinnedAction = ({ children }) => <div className={styles.pinned}>{children}</div>;
