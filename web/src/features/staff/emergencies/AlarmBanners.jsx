import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { CloudOff, ShieldAlert, Siren, VolumeX } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { PageTitle } from "../../../components/layout/Page.jsx";
import { Button } from "../../../components/ui/Button.jsx";
import { Notice } from "../../../components/ui/Notice.jsx";
import { queueQueries } from "../queries.js";
import styles from "./AlarmBanners.module.css";

function useAlarmMessages() {
  const { t } = useTranslation("deskSupport");
  const emergencies = useQuery(queueQueries.emergencies).data ?? [];
  const questions = useInfiniteQuery(queueQueries.questions).data?.rows ?? [];
  const pendingCount = emergencies.filter(({ acknowledgedAt }) => !acknowledgedAt).length;
  return {
    emergencyMessage: pendingCount > 0 && t("alarm.waiting", { count: pendingCount }),
    questionMessage: questions.length > 0 && t("alarm.unanswered", { count: questions.length }),
    firstQuestionId: questions[0]?.id
  };
}

/** Overrides the document title. Mount it after the page's own title: React gives precedence to the last one. */
export function AlarmTitle() {
  const { emergencyMessage, questionMessage } = useAlarmMessages();
  const title = emergencyMessage || questionMessage;
  return title && <PageTitle>{title}</PageTitle>;
}

function Banner({ tone, icon, message, ...buttonProps }) {
  const { t } = useTranslation("deskSupport");
  const openButton = (
    <Button variant="quiet" {...buttonProps}>
      {t("alarm.open")}
    </Button>
  );
  return (
    <Notice tone={tone} icon={icon} action={openButton}>
      <strong>{message}</strong>
    </Notice>
  );
}

/** Announces unacknowledged emergencies and unanswered ride-watch questions on every page. */
export function AlarmBanners({ isMuted, hasFetchError, onOpenEmergency }) {
  const { t } = useTranslation("deskSupport");
  const { emergencyMessage, questionMessage, firstQuestionId } = useAlarmMessages();
  return (
    <div className={styles.notices}>
      {emergencyMessage && (
        <Banner tone="danger" icon={Siren} message={emergencyMessage} onClick={onOpenEmergency} />
      )}
      {questionMessage && (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          message={questionMessage}
          as={Link}
          href={`/emergencies?question=${firstQuestionId}`}
        />
      )}
      {hasFetchError && (
        <Notice tone="danger" icon={CloudOff}>
          {t("alarm.unavailable")}
        </Notice>
      )}
      {isMuted && (
        <Notice tone="warning" icon={VolumeX}>
          {t("alarm.muted")}
        </Notice>
      )}
    </div>
  );
}
