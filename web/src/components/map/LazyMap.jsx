import { lazy, Suspense, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { apiUrl } from "../../services/apiUrl.js";
import { ErrorBoundary } from "../layout/ErrorBoundary.jsx";
import styles from "./LazyMap.module.css";

const TripMap = lazy(async () => ({ default: (await import("./TripMap.jsx")).TripMap }));

/** A `TripMap` that is fetched only once the page around it has been drawn. */
export function LazyMap(props) {
  const { t } = useTranslation("ui");
  const [drawn, setDrawn] = useState(false);
  useEffect(() => setDrawn(true), []);

  return (
    <div className={styles.ground}>
      <ErrorBoundary fallback={<p>{t("map.failed")}</p>}>
        <Suspense fallback={<p>{t("map.loading")}</p>}>
          {drawn && (
            <TripMap
              apiUrl={apiUrl}
              label={t("map.label")}
              zoomLabels={{ in: t("map.zoomIn"), out: t("map.zoomOut") }}
              {...props}
            />
          )}
        </Suspense>
      </ErrorBoundary>
    </div>
  );
}
