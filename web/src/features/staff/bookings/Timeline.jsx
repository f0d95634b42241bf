import { useTranslation } from "react-i18next";
import { useServiceTime } from "../../../hooks/useService.js";
import { DrawerSection } from "../components/Details.jsx";
import styles from "./Timeline.module.css";

/** `steps` are `{at, label, actor?}`, oldest first. */
export function Timeline({ steps }) {
  const { t } = useTranslation("deskRides");
  const clock = useServiceTime();
  return (
    <DrawerSection title={t("timeline")}>
      <ol className={styles.timeline}>
        {steps.map(({ at, label, actor }, index) => (
          <li key={index}>
            <span>
              {label} {actor && <small className="muted">{actor}</small>}
            </span>
            <small className="soft figure">{clock.dateTime(at)}</small>
          </li>
        ))}
      </ol>
    </DrawerSection>
  );
}
