import { pages } from "@payana/common/pages.js";
import { rolesFor } from "@payana/common/staff.js";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Redirect, Router, useLocation } from "wouter";
import { ErrorBoundary } from "../../../components/layout/ErrorBoundary.jsx";
import { OfflineBanner } from "../../../components/layout/OfflineBanner.jsx";
import { Page } from "../../../components/layout/Page.jsx";
import { QueryState } from "../../../components/ui/QueryState.jsx";
import { useChanges } from "../../../hooks/useChanges.js";
import { useFocusOnNavigation } from "../../../hooks/useFocusOnNavigation.js";
import { useOnline } from "../../../hooks/useOnline.js";
import { session, staff } from "../api.js";
import { RideDrawer } from "../bookings/RideDrawer.jsx";
import { Alarm } from "../emergencies/Alarm.jsx";
import { AlarmTitle } from "../emergencies/AlarmBanners.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { createPolledQuery, invalidateQueries } from "../queries.js";
import { TicketDrawer } from "../tickets/TicketDrawer.jsx";
import { getAllowedSections } from "./sections.js";
import styles from "./shell.module.css";
import { Sidebar } from "./Sidebar.jsx";
import { SignInPage } from "./SignInPage.jsx";

/** The drawers and the alarm that support roles get on every page. */
function SupportOverlays() {
  const ticketDrawer = useDrawerParam("ticket");
  const rideDrawer = useDrawerParam("ride");
  return (
    <>
      <ErrorBoundary>
        {ticketDrawer.id && (
          <TicketDrawer key={ticketDrawer.id} id={ticketDrawer.id} onClose={ticketDrawer.close} />
        )}
        {rideDrawer.id && <RideDrawer key={rideDrawer.id} id={rideDrawer.id} onClose={rideDrawer.close} />}
      </ErrorBoundary>
      <Alarm />
    </>
  );
}

function Workspace({ member }) {
  const { t } = useTranslation("desk");
  const [path] = useLocation();
  const contentRef = useFocusOnNavigation(path);
  const hasSupportRole = rolesFor.support.includes(member.role);
  const sections = getAllowedSections(member);
  const { name, page: SectionPage } = sections.find((section) => path === `/${section.name}`) ?? sections[0];

  return (
    <div className={styles.desk}>
      {path !== `/${name}` && <Redirect to={`/${name}`} replace />}
      <a className="skip-link" href="#content">
        {t("skip")}
      </a>
      <Sidebar member={member} sections={sections} current={name} />
      <main id="content" ref={contentRef} tabIndex={-1}>
        <OfflineBanner online={useOnline()} />
        {hasSupportRole && <SupportOverlays />}
        <ErrorBoundary key={name}>
          <Page title={t(`section.${name}.title`)} intro={t(`section.${name}.intro`)}>
            <SectionPage member={member} />
          </Page>
          {hasSupportRole && <AlarmTitle />}
        </ErrorBoundary>
      </main>
    </div>
  );
}

function SignedIn() {
  const memberQuery = useQuery(createPolledQuery(["me"], staff.me));
  useChanges(session, ({ topic }) => invalidateQueries(topic));
  return <QueryState query={memberQuery}>{(member) => <Workspace member={member} />}</QueryState>;
}

export function Desk() {
  const token = session.useToken();
  return <Router base={pages.staff}>{token ? <SignedIn key={token} /> : <SignInPage />}</Router>;
}
