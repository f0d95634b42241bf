import { after, HOUR, SECOND } from "@payana/common/durations.js";
import { pages } from "@payana/common/pages.js";
import { found } from "../../refusal.mjs";
import { audit } from "../staff/audit.mjs";
import { lockTicket, updateTicket } from "../support/queries.mjs";
import { announce } from "../support/tickets.mjs";
import { updateEmergency } from "./queries.mjs";

const ESCALATE_AFTER = 60 * SECOND;

/** Starts the wait for staff, and gives the fields of an emergency that waits. */
export async function awaitStaff({ clock, jobs }, tx, id) {
  const now = clock.now();
  await jobs.add(tx, "escalateEmergency", { id }, { at: after(now, ESCALATE_AFTER) });
  return { waitingSince: now, escalatedAt: null, acknowledgedAt: null, acknowledgedBy: null };
}

export const escalate = ({ clock, config, db, outbox }, id) =>
  db.transaction(async (tx) => {
    const emergency = await lockTicket(tx, id);
    if (!emergency || emergency.closedAt || emergency.acknowledgedAt || emergency.escalatedAt) return;
    if (clock.now() < after(emergency.waitingSince, ESCALATE_AFTER)) return;
    await updateEmergency(tx, id, { escalatedAt: clock.now() });
    await outbox.sms(tx, {
      to: config.onCallPhone ?? config.supportPhone,
      template: "safety:onCall",
      values: {
        reference: emergency.reference,
        rider: emergency.rider.phone ?? emergency.rider.email,
        url: config.publicUrl + pages.staff
      },
      userId: emergency.userId,
      lastsMs: HOUR,
      urgent: true
    });
    await announce(tx, emergency);
  });

export const acknowledge = (services, id, member) =>
  services.db.transaction(async (tx) => {
    const emergency = await lockTicket(tx, id);
    found(emergency?.type === "emergency");
    if (emergency.acknowledgedAt) return;
    await updateEmergency(tx, id, { acknowledgedAt: services.clock.now(), acknowledgedBy: member.email });
    await updateTicket(tx, id, { awaitsStaff: false });
    await audit(services, tx, member, "acknowledgeEmergency", id);
    await announce(tx, emergency);
  });
