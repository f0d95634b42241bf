import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/ui/Dialog.jsx";
import { support } from "../api.js";
import { TripSection } from "../bookings/TripSection.jsx";
import { ConfirmedAction, InstantAction } from "../components/Actions.jsx";
import { ButtonRow, RelativeTime } from "../components/Details.jsx";
import { renderRiderCell } from "../components/People.jsx";
import { PagedTable } from "../components/Table.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { queueQueries } from "../queries.js";
import { IncidentDetails } from "./IncidentDetails.jsx";

function QuestionDrawer({ question, onClose }) {
  const { t } = useTranslation("deskSupport");
  const recordAnswer = (ok) => support.answerQuestion(question.id, ok);
  return (
    <Dialog drawer title={t(`cause.${question.reason}`)} onClose={onClose}>
      <p className="soft">{t("watch.text")}</p>
      <ButtonRow>
        <InstantAction i18nKey="deskSupport:watch.ok" onExecute={() => recordAnswer(true)} />
        <ConfirmedAction
          tone="danger"
          i18nKey="deskSupport:watch.raise"
          onExecute={() => recordAnswer(false)}
        />
      </ButtonRow>
      <IncidentDetails incident={question} />
      <TripSection trip={question.trip} bookingId={question.bookingId} />
    </Dialog>
  );
}

/** Riders who were asked "Are you OK?" and have not answered. */
export function RideWatch() {
  const { t } = useTranslation("deskSupport");
  const query = useInfiniteQuery(queueQueries.questions);
  const drawer = useDrawerParam("question", query.data?.rows);
  if (!query.data?.rows.length) return null;

  const columns = {
    rider: renderRiderCell,
    cause: ({ reason }) => t(`cause.${reason}`),
    asked: ({ askedAt }) => <RelativeTime timestamp={askedAt} />
  };
  return (
    <section className="stack">
      <h2>{t("watch.title")}</h2>
      <PagedTable query={query} columns={columns} onOpen={drawer.open} />
      {drawer.row && <QuestionDrawer question={drawer.row} onClose={drawer.close} />}
    </section>
  );
}
