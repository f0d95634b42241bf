import { IconDisc } from "./Badge.jsx";
import styles from "./EmptyState.module.css";

/** Stands in for content that is missing, and says what to do next. `as` is its title's tag. */
export const EmptyState = ({ as: Title = "h2", icon, tone, title, action, children }) => (
  <div className={styles.empty}>
    {icon && <IconDisc icon={icon} tone={tone} />}
    <Title>{title}</Title>
    {children && <p className="soft">{children}</p>}
    {action}
  </div>
);
