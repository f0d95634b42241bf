import { withDriverStatuses } from "@payana/common/rides.js";
import { useTranslation } from "react-i18next";
import styles from "./RideSteps.module.css";

const steps = [...withDriverStatuses, "completed"];

export function RideSteps({ status }) {
  const { t } = useTranslation("ride");
  return (
    <ol className={styles.steps}>
      {steps.map((step, index) => (
        <li
          key={step}
          data-reached={index <= steps.indexOf(status)}
          aria-current={step === status ? "step" : undefined}
        >
          {t(`status.${step}`)}
        </li>
      ))}
    </ol>
  );
}
