import { after, DAY } from "@payana/common/durations.js";
import { text } from "../text.mjs";

// Ride timers go first, so that a gateway's backlog cannot hold them up.
const BEHIND_TIMERS = 1;

/**
 * Outgoing SMS and mail, queued in the transaction that causes them and retried while they are
 * still of use (`lastsMs`). The template `rides:noDriver` is `sms.noDriver` or `mail.noDriver` in
 * that catalogue. A mail's `extras` are nodemailer's `html` and `attachments`.
 */
export function createOutbox({ clock, gateways, jobs, log, secrets }) {
  jobs.define("sendMessage", {
    async work({ channel, template, sealed, expiresAt }) {
      if (clock.now() > new Date(expiresAt)) return log.warn({ channel, template }, "message never sent");
      await gateways[channel].send({ template, ...secrets.unseal(sealed) });
    }
  });

  const queue =
    (channel, compose) =>
    (tx, { to, template, values, extras, language = "en", userId, lastsMs = DAY, urgent = false }) => {
      const say = (part = "") =>
        text.t(template.replace(":", `:${channel}.`) + part, { lng: language, replace: values });
      // Sealed, because a queued message holds an address and often a code.
      const sealed = secrets.seal({ ...extras, to, language, ...compose(say) });
      const message = { channel, template, userId, sealed, expiresAt: after(clock.now(), lastsMs) };
      return jobs.add(tx, "sendMessage", message, { priority: urgent ? 0 : BEHIND_TIMERS });
    };

  return {
    sms: queue("sms", (say) => ({ text: say() })),
    mail: queue("mail", (say) => ({ subject: say(".subject"), text: say(".text") }))
  };
}
