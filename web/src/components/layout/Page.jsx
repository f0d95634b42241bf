import { useTranslation } from "react-i18next";
import styles from "./Page.module.css";

export function PageTitle({ children }) {
  const { t } = useTranslation();
  return <title>{`${children} · ${t("appName")}`}</title>;
}

export const Page = ({ title, intro, narrow, children }) => (
  <div className={styles.page} data-narrow={narrow || undefined}>
    <PageTitle>{title}</PageTitle>
    <div className="stack tight">
      <h1>{title}</h1>
      {intro && <p className={styles.intro}>{intro}</p>}
    </div>
    {children}
  </div>
);

/** Side by side where there is room. */
export const Columns = ({ children }) => <div className={styles.columns}>{children}</div>;
