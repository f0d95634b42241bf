import { Suspense, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Route, Switch, useLocation } from "wouter";
import { ErrorBoundary } from "../components/layout/ErrorBoundary.jsx";
import { OfflineBanner } from "../components/layout/OfflineBanner.jsx";
import { Loading } from "../components/ui/Loading.jsx";
import { AccountDialog } from "../features/account/AccountDialog.jsx";
import { useOnline } from "../hooks/useOnline.js";
import { NotFoundPage } from "./NotFoundPage.jsx";
import { pageAt } from "./pageAt.js";
import styles from "./Site.module.css";
import { SiteHeader } from "./SiteHeader.jsx";

/** After a move to another page, reading and the keyboard start from the top of its content. */
function useFocusOnArrival(path) {
  const content = useRef(null);
  const shownPath = useRef(path);
  useEffect(() => {
    if (shownPath.current === path) return;
    shownPath.current = path;
    content.current.focus({ preventScroll: true });
    scrollTo(0, 0);
  }, [path]);
  return content;
}

export function Site() {
  const { t } = useTranslation("site");
  const [path] = useLocation();
  const content = useFocusOnArrival(path);

  return (
    <>
      <a className={styles.skip} href="#content">
        {t("nav.skip")}
      </a>
      <SiteHeader />
      <OfflineBanner online={useOnline()} />
      <main id="content" ref={content} tabIndex={-1}>
        <ErrorBoundary key={path}>
          <Suspense fallback={<Loading />}>
            <Switch>
              {Object.entries(pageAt).map(([pattern, page]) => (
                <Route key={pattern} path={pattern} component={page} />
              ))}
              <Route component={NotFoundPage} />
            </Switch>
          </Suspense>
        </ErrorBoundary>
      </main>
      <AccountDialog />
    </>
  );
}
