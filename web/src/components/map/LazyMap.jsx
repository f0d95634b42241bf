import { decodePath } from "@payana/common/geo.js";
import { Suspense, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { apiUrl } from "../../services/apiUrl.js";
import { ErrorBoundary } from "../layout/ErrorBoundary.jsx";
import { lazyNamed } from "../lazyNamed.js";
import styles from "./LazyMap.module.css";

const TripMap = lazyNamed("TripMap", () => import("./TripMap.jsx"));

// Keeps markers from being framed under the zoom buttons.
const zoomControlPadding = { right: 32 };

/** A `TripMap` that is fetched only once the page around it has been drawn. It takes a `polyline` or a `path`. */
export function LazyMap({ polyline, ...props }) {
  const { t } = useTranslation("ui");
  const [drawn, setDrawn] = useState(false);
  const path = useMemo(() => decodePath(polyline ?? ""), [polyline]);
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
              padding={zoomControlPadding}
              path={path}
              {...props}
            />
          )}
        </Suspense>
      </ErrorBoundary>
    </div>
  );
}
