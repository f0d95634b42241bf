import { ChevronDown } from "lucide-react";
import { useId } from "react";
import styles from "./Field.module.css";

/** A label above a control and its hint or error under it. `before` and `after` sit inside the frame. */
export function Field({ as: Control = "input", label, hint, error, before, after, ...control }) {
  const id = useId();
  const note = error || hint;
  return (
    <div className={styles.field}>
      <label className={styles.label} htmlFor={id}>
        {label}
      </label>
      <div className={styles.frame}>
        {before}
        <Control
          id={id}
          className={styles.control}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? `${id}-note` : undefined}
          {...control}
        />
        {after}
      </div>
      {note && (
        <small
          id={`${id}-note`}
          className={error ? styles.error : "muted"}
          role={error ? "alert" : undefined}
        >
          {note}
        </small>
      )}
    </div>
  );
}

export const TextArea = (props) => <Field as="textarea" rows={3} {...props} />;

/** `options` are `{value, label}`. */
export function Select({ options, ...props }) {
  return (
    <Field as="select" after={<ChevronDown size={18} className={styles.chevron} />} {...props}>
      {options.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </Field>
  );
}
