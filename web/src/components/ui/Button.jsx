import styles from "./Button.module.css";
import { Spinner } from "./Spinner.jsx";

/**
 * `variant` is primary, secondary or quiet, and `tone` colours the last two. `as` makes it a link.
 * A busy button keeps the keyboard's focus but ignores presses.
 */
export function Button({
  as: Tag = "button",
  variant = "primary",
  tone,
  compact,
  flush,
  icon: Icon,
  busy,
  onClick,
  children,
  ...rest
}) {
  return (
    <Tag
      type={Tag === "button" ? "button" : undefined}
      className={`${styles.button} ${styles[variant]}`}
      data-tone={tone}
      data-compact={compact || undefined}
      data-flush={flush || undefined}
      aria-disabled={busy || undefined}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      {busy ? <Spinner /> : Icon && <Icon size={18} />}
      {children}
    </Tag>
  );
}

export function IconButton({ icon: Icon, label, ...rest }) {
  return (
    <button
      type="button"
      className={`${styles.button} ${styles.icon}`}
      aria-label={label}
      title={label}
      {...rest}
    >
      <Icon size={20} />
    </button>
  );
}
