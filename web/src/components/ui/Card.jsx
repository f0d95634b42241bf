import styles from "./Card.module.css";

/** A `tone` colours its border, for what is live or urgent. */
export const Card = ({ as: Tag = "section", tone, className = "stack", ...rest }) => (
  <Tag className={`${styles.card} ${className}`} data-tone={tone} {...rest} />
);
