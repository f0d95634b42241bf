// Travel partners' failures are tested in backend/features/travel/__tests__.
import { MINUTE, SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { afterAll, afterEach, expect, test } from "vitest";
import { sql } from "../../backend/db/sql.mjs";
import { startInbox } from "../../dev/inbox/inbox.mjs";
import { useBackend } from "../support/backend.mjs";
import { times } from "../support/caller.mjs";
import { newPhone } from "../support/riders.mjs";
import { takeRide } from "../support/rides.mjs";
import { raiseSos } from "../support/safety.mjs";
import { waitUntil } from "./support/cluster.mjs";
import { startRelay } from "./support/relay.mjs";
import { createRider } from "./support/sessions.mjs";

const inbox = await startInbox();
const relays = {
  sms: await startRelay(inbox.settings.SMS_URL),
  mail: await startRelay(inbox.settings.SMTP_URL)
};
const backend = useBackend({
  settings: { SMS_URL: relays.sms.url, SMTP_URL: relays.mail.url, GATEWAY_TIMEOUT_MS: "2000" }
});

afterEach(() => Object.values(relays).forEach((relay) => relay.restore()));
afterAll(() => Promise.all([inbox, relays.sms, relays.mail].map((server) => server.close())));

const respondOverHttp = (status, body) => (socket) =>
  socket.once("data", () => socket.end(`HTTP/1.1 ${status}\r\nconnection: close\r\n\r\n${body}`));
const resetConnection = (socket) => socket.resetAndDestroy();
const sendGarbage = (socket) => socket.end("\0\xff garbage\r\n");

/** Greets, then sends a multi-line SMTP reply that never ends, so that no idle timeout fires. */
function trickleSmtpReply(socket) {
  socket.write("220 ready\r\n");
  const timer = setInterval(() => socket.write("250-wait\r\n"), 100);
  socket.on("close", () => clearInterval(timer));
}

/** Requests a sign-in code over `channel` and returns its recipient. */
async function requestCode(channel) {
  const phone = newPhone();
  const address = channel === "sms" ? { phone } : { email: `rider${phone.slice(1)}@example.com` };
  await backend.as().post("/auth/code", address);
  return address.phone ?? address.email;
}

/** graphile-worker records a failure after `settle` returns, and `advance` does not move a locked job. */
const waitForUnlockedJobs = () =>
  waitUntil(async () =>
    expect(await backend.db.row(sql`select from graphile_worker.jobs where locked_at is not null`)).toBeNull()
  );

test.each([
  ["sms", "resets connections", resetConnection],
  ["sms", "sends garbage", sendGarbage],
  ["sms", "answers 500", respondOverHttp("500 Internal Server Error", "")],
  ["sms", "answers 403", respondOverHttp("403 Forbidden", "Authorization failed for sendsms")],
  ["sms", "answers 200 with a web page", respondOverHttp("200 OK", "<h1>Welcome to nginx</h1>")],
  ["sms", "never answers", () => {}],
  ["mail", "resets connections", resetConnection],
  ["mail", "closes without a greeting", (socket) => socket.end()],
  ["mail", "sends garbage", sendGarbage],
  ["mail", "answers 421", (socket) => socket.end("421 Try again later\r\n")],
  ["mail", "answers 554", (socket) => socket.end("554 No service\r\n")],
  ["mail", "never finishes a reply", trickleSmtpReply]
])("a message is delivered once after the %s gateway %s", async (channel, _, handleConnection) => {
  relays[channel].disconnect();
  relays[channel].intercept(handleConnection);
  const recipient = await requestCode(channel);
  await backend.settle();
  await waitForUnlockedJobs();
  expect(inbox.to(recipient)).toEqual([]);

  relays[channel].restore();
  await backend.advance(30 * SECOND);
  await backend.advance(30 * SECOND);
  expect(inbox.to(recipient)).toHaveLength(1);
});

test("a ride completes with both gateways down", async () => {
  relays.sms.disconnect();
  relays.mail.disconnect();
  const { ride } = await takeRide(backend, await createRider(backend));
  expect(ride.status).toBe("completed");
});

test("a code that expired during an outage is not sent", async () => {
  relays.sms.disconnect();
  const phone = await requestCode("sms");
  await backend.advance(limits.codeMinutes * MINUTE);
  relays.sms.restore();
  await backend.advance(MINUTE);
  expect(inbox.to(phone)).toEqual([]);
});

test("an SOS is sent within 3 s of the end of a long outage", async () => {
  const rider = await createRider(backend);
  const contact = await rider.post("/me/contacts", { name: "Amma", phone: newPhone() });
  relays.sms.disconnect();
  await raiseSos(rider);
  for (let attempt = 0; attempt < 4; attempt++) await backend.advance(5 * MINUTE);
  relays.sms.restore();
  await backend.advance(3 * SECOND);
  expect(inbox.to(contact.phone)).toMatchObject([{ text: expect.stringMatching(/^SOS/) }]);
});

// Last, because it starts the concurrent job runner.
test("mail overtakes a backlog at an SMS gateway that never answers", async () => {
  const backlogSize = 60;
  let attemptCount = 0;
  relays.sms.disconnect();
  relays.sms.intercept((socket) => socket.once("data", () => attemptCount++));
  await Promise.all(times(backlogSize, () => requestCode("sms")));
  const email = await requestCode("mail");
  backend.services.jobs.start();
  await waitUntil(() => expect(inbox.to(email)).toHaveLength(1));
  expect(attemptCount).toBeLessThan(backlogSize);
  relays.sms.disconnect();
});
