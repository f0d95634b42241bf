import styles from "./Badge.module.css";

/** `tone` is neutral, info, success, warning or danger. */
export const Badge = ({ tone = "neutral", children }) => (
  <span className={styles.badge} data-tone={tone}>
    {children}
  </span>
);

export const IconDisc = ({ icon: Icon, tone = "info" }) => (
  <span className={styles.disc} data-tone={tone}>
    <Icon size={22} />
  </span>
);
