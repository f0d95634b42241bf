import { useId } from "react";
import styles from "./Segmented.module.css";

/** One choice among a few `{value, label}` options. They are radio buttons, so arrow keys work. */
export function Segmented({ label, options, value, onChange }) {
  const name = useId();
  return (
    <div className={styles.group} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <label key={option.value} className={styles.option}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          <span>{option.label}</span>
        </label>
      ))}
    </div>
  );
}
