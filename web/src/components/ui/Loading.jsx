import { useTranslation } from "react-i18next";
import styles from "./EmptyState.module.css";
import { Spinner } from "./Spinner.jsx";

export function Loading() {
  const { t } = useTranslation();
  return (
    <div className={`${styles.empty} toned`} role="status">
      <Spinner />
      <span className="visually-hidden">{t("loading")}</span>
    </div>
  );
}
