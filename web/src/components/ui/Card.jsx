import { IconDisc } from "./Badge.jsx";
import styles from "./Card.module.css";

/** A `tone` colours its border, for what is live or urgent. */
export const Card = ({ as: Tag = "section", tone, className = "stack", ...rest }) => (
  <Tag className={`${styles.card} ${className}`} data-tone={tone} {...rest} />
);

/** A card headed by an icon and a title, with its `action` at the foot. */
export const TopicCard = ({ icon, tone, title, badge, action, children }) => (
  <Card className={styles.topic}>
    <div className="row wrap">
      <IconDisc icon={icon} tone={tone} />
      <h2>{title}</h2>
      {badge}
    </div>
    <div className="stack grow">{children}</div>
    {action}
  </Card>
);
