import { pages } from "@payana/common/pages.js";
import { Suspense, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Route, Switch, useLocation } from "wouter";
import { ErrorBoundary } from "../components/layout/ErrorBoundary.jsx";
import { OfflineBanner } from "../components/layout/OfflineBanner.jsx";
import { lazyNamed } from "../components/lazyNamed.js";
import { Loading } from "../components/ui/Loading.jsx";
import { AccountDialog } from "../features/account/AccountDialog.jsx";
import { BookingPage } from "../features/booking/BookingPage.jsx";
import { useOnline } from "../hooks/useOnline.js";
import { NotFoundPage } from "./NotFoundPage.jsx";
import styles from "./Site.module.css";
import { SiteHeader } from "./SiteHeader.jsx";

const pageAt = {
  [pages.book]: BookingPage,
  [pages.bookings]: lazyNamed("BookingsPage", () => import("../features/myBookings/BookingsPage.jsx")),
  [pages.ride]: lazyNamed("RidePage", () => import("../features/myBookings/RidePage.jsx")),
  [pages.fares]: lazyNamed("FaresPage", () => import("../features/fares/FaresPage.jsx")),
  [pages.support]: lazyNamed("SupportPage", () => import("../features/support/SupportPage.jsx")),
  [pages.privacy]: lazyNamed("PrivacyPage", () => import("../features/privacy/PrivacyPage.jsx")),
  [pages.referral]: lazyNamed("ReferralPage", () => import("../features/referral/ReferralPage.jsx"))
};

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
