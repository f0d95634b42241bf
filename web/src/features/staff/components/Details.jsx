import { SECOND, secondsBetween } from "@payana/common/durations.js";
import { formatDuration } from "@payana/common/units.js";
import { useTranslation } from "react-i18next";
import { useNow } from "../../../hooks/useService.js";
import styles from "./components.module.css";

export const DrawerSection = ({ title, aside, children }) => (
  <section className={styles.section}>
    <div className="row spread">
      <h3>{title}</h3>
      {aside}
    </div>
    {children}
  </section>
);

/** Each prop name is a translation key under `desk:column`. Props with a falsy value are omitted. */
export function DescriptionList(items) {
  const { t } = useTranslation("desk");
  return (
    <dl className={styles.descriptionList}>
      {Object.entries(items)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <div key={name}>
            <dt className="muted small">{t(`column.${name}`)}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export const ButtonRow = ({ children }) => <div className={styles.buttons}>{children}</div>;

/** Filters and actions above a table. */
export const Toolbar = ({ children }) => <div className={styles.toolbar}>{children}</div>;

export const FieldGrid = ({ children }) => <div className={styles.fieldGrid}>{children}</div>;

/** Formats `timestamp` as `5 min ago` or `in 2 h`. */
export function RelativeTime({ timestamp }) {
  const { t } = useTranslation("desk");
  const seconds = secondsBetween(timestamp, useNow(10 * SECOND));
  if (Math.abs(seconds) < 60) return t("justNow");
  return t(seconds > 0 ? "ago" : "ahead", { time: formatDuration(t, Math.abs(seconds)) });
}
