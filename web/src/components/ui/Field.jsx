import { ChevronDown } from "lucide-react";
import { useId } from "react";
import styles from "./Field.module.css";

export const FieldError = (props) => <small className={styles.error} role="alert" {...props} />;

/** A label above a control and its hint or error under it. `before` and `after` sit inside the frame. */
export function Field({ as: Control = "input", label, hint, error, before, after, ...control }) {
  const id = useId();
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
          aria-describedby={error || hint ? `${id}-note` : undefined}
          {...control}
        />
        {after}
      </div>
      {error && <FieldError id={`${id}-note`}>{error}</FieldError>}
      {!error && hint && (
        <small id={`${id}-note`} className="muted">
          {hint}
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
