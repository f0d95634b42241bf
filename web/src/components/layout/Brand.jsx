import { useTranslation } from "react-i18next";
import logo from "../../assets/logo.svg";
import styles from "./Brand.module.css";

export function Brand({ as: Tag = "span", ...rest }) {
  const { t } = useTranslation();
  return (
    <Tag className={styles.brand} {...rest}>
      <img src={logo} alt="" width={32} height={32} />
      {t("appName")}
    </Tag>
  );
}
