import { SECOND } from "@payana/common/durations.js";
import { useEffect } from "react";
import { keepTicket, support, useOpenEmergency } from "@/screens/support/support-queries";
import { refreshTopic } from "@/services/query-client";
import { safety } from "./safety-queries";
import { markDelivered, useQueuedSos } from "./sos-queue";
import { lastPosition, useSosPosition } from "./use-sos-position";

const RETRY_EVERY = 4 * SECOND;

async function deliver({ key, bookingId, questionId }) {
  // The answer tells staff why. The SOS itself does not wait for it.
  if (questionId)
    safety.answer(questionId, false).then(
      () => refreshTopic("safety"),
      () => {}
    );
  keepTicket(await support.open({ type: "emergency", bookingId, position: lastPosition() }, key));
  markDelivered(key);
  refreshTopic("support");
}

/**
 * Tries a queued SOS until the server has it, and then reports the phone's position until staff close
 * it, whichever screen is open. Gives the SOS's stage, or null.
 */
export function useSosDelivery() {
  const queued = useQueuedSos();
  const emergency = useOpenEmergency();
  const isOpen = Boolean(emergency);
  const fix = useSosPosition({ enabled: isOpen || Boolean(queued) }).data;

  useEffect(() => {
    if (!queued) return;
    // Tries overlap, so that one call hanging on a weak signal holds nothing up. They share one key.
    const attempt = () => deliver(queued).catch(() => {});
    const timer = setInterval(attempt, RETRY_EVERY);
    attempt();
    return () => clearInterval(timer);
  }, [queued]);

  useEffect(() => {
    // The next reading follows in seconds, so a lost one is not tried again.
    if (isOpen && fix) support.reportPosition(lastPosition()).catch(() => {});
  }, [isOpen, fix]);

  return sosStage(queued, emergency);
}

export function sosStage(queued, emergency) {
  if (queued) return "queued";
  return emergency ? (emergency.acknowledgedAt ? "acknowledged" : "delivered") : null;
}
