import { WifiOff } from "lucide-react";
import { useTranslation } from "react-i18next";
import styles from "./OfflineBanner.module.css";

export function OfflineBanner({ online }) {
  const { t } = useTranslation("ui");
  return (
    <div role="status">
      {!online && (
        <p className={styles.banner}>
          <WifiOff size={16} />
          {t("offline")}
        </p>
      )}
    </div>
  );
}
