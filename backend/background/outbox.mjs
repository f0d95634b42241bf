import { after, DAY, SECOND } from "@payana/common/durations.js";
import { text } from "../text.mjs";

// Ride timers go first, so that a gateway's backlog cannot hold them up.
const BEHIND_TIMERS = 1;
const channels = { sms: { job: "sendSms", atOnce: 8 }, mail: { job: "sendMail", atOnce: 6 } };

/**
 * A message follows soon after its gateway comes back, however long that was away. One that the gateway
 * refused is left to the queue's ever longer pauses.
 */
export function pauseAfter({ refused }, { urgent, waitedMs }) {
  if (!refused) return Math.min(SECOND + waitedMs / 4, (urgent ? 3 : 30) * SECOND);
}

/**
 * Outgoing SMS and mail, queued in the transaction that causes them and retried while they are
 * still of use (`lastsMs`). The template `rides:noDriver` is `sms.noDriver` or `mail.noDriver` in
 * that catalogue. A mail's `extras` are nodemailer's `html` and `attachments`.
 */
export function createOutbox({ clock, gateways, jobs, log, secrets }) {
  for (const [channel, { job, atOnce }] of Object.entries(channels)) {
    jobs.define(job, {
      atOnce,
      async work({ template, sealed, expiresAt }) {
        if (clock.now() > new Date(expiresAt)) return log.warn({ channel, template }, "message never sent");
        await gateways[channel].send({ template, ...secrets.unseal(sealed) });
      },
      retryInMs: (error, { urgent, queuedAt }) =>
        pauseAfter(error, { urgent, waitedMs: clock.now() - new Date(queuedAt) })
    });
  }

  const queue =
    (channel, compose) =>
    (tx, { to, template, values, extras, language = "en", userId, lastsMs = DAY, urgent = false }) => {
      const say = (part = "") =>
        text.t(template.replace(":", `:${channel}.`) + part, { lng: language, replace: values });
      // Sealed, because a queued message holds an address and often a code.
      const sealed = secrets.seal({ ...extras, to, language, ...compose(say) });
      const queuedAt = clock.now();
      const message = { template, userId, sealed, urgent, queuedAt, expiresAt: after(queuedAt, lastsMs) };
      return jobs.add(tx, channels[channel].job, message, { priority: urgent ? 0 : BEHIND_TIMERS });
    };

  return {
    sms: queue("sms", (say) => ({ text: say() })),
    mail: queue("mail", (say) => ({ subject: say(".subject"), text: say(".text") }))
  };
}
