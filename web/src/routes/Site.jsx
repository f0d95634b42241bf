import { Suspense } from "react";
import { useTranslation } from "react-i18next";
import { Route, Switch, useLocation } from "wouter";
import { ErrorBoundary } from "../components/layout/ErrorBoundary.jsx";
import { OfflineBanner } from "../components/layout/OfflineBanner.jsx";
import { Loading } from "../components/ui/Loading.jsx";
import { AccountDialog } from "../features/account/AccountDialog.jsx";
import { useFocusOnNavigation } from "../hooks/useFocusOnNavigation.js";
import { useOnline } from "../hooks/useOnline.js";
import { NotFoundPage } from "./NotFoundPage.jsx";
import { pageAt } from "./pageAt.js";
import { SiteHeader } from "./SiteHeader.jsx";

export function Site() {
  const { t } = useTranslation("site");
  const [path] = useLocation();
  const content = useFocusOnNavigation(path);

  return (
    <>
      <a className="skip-link" href="#content">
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
