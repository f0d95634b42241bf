import styles from "./Notice.module.css";

/** A line that screen readers announce. `action` is a button at its end. */
export const Notice = ({ tone = "info", icon: Icon, action, children }) => (
  <div className={styles.notice} data-tone={tone} role={tone === "danger" ? "alert" : "status"}>
    {Icon && <Icon size={20} className="toned" />}
    <div className={styles.words}>{children}</div>
    {action}
  </div>
);
