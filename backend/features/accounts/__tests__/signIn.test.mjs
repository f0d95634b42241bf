import { DAY, HOUR, MINUTE, SECOND } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race, times } from "../../../../test/support/caller.mjs";
import { lastCode, newPhone, newRider, signIn } from "../../../../test/support/riders.mjs";
import { sql } from "../../../db/sql.mjs";

const backend = useBackend();
const ask = (address, headers) => backend.as().post("/auth/code", address, headers);
const verify = (phone, code) => backend.as().post("/auth/verify", { phone, code });

async function freshCode() {
  const phone = newPhone();
  await ask({ phone });
  const code = await lastCode(backend, phone);
  return { phone, code, wrong: code === "000000" ? "000001" : "000000" };
}

test("a code by SMS opens an account that still needs its profile", async () => {
  const phone = newPhone();
  const rider = await signIn(backend, { phone });
  expect(await rider.get("/me")).toMatchObject({ phone, name: null, email: null });
  expect(rider.user.referralCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
});

test("a code by mail does too, whatever the address's case and spacing", async () => {
  await ask({ email: "  Meera@Example.COM " });
  const code = await lastCode(backend, "meera@example.com");
  const { user } = await backend.as().post("/auth/verify", { email: "MEERA@example.com", code });
  expect(user).toMatchObject({ email: "meera@example.com", emailConfirmed: true, phone: null });
});

test("every spelling of a number is one account", async () => {
  const ids = new Set();
  for (const phone of ["+91 91234-56789", "09123456789", "9123456789", "९१२३४ ५६७८९"]) {
    await backend.advance(MINUTE);
    await ask({ phone });
    ids.add((await verify(phone, await lastCode(backend, "+919123456789"))).user.id);
  }
  expect(ids.size).toBe(1);
});

test("a code works once, even when sent ten times at once", async () => {
  const { phone, code } = await freshCode();
  const { won, lost } = await race(times(10, () => verify(phone, code)));
  expect(won).toHaveLength(1);
  expect(new Set(lost.map((error) => error.code))).toEqual(new Set(["wrongCode"]));
});

test.each([
  [4, 1],
  [5, 0]
])("after %i wrong tries the right code opens %i sessions", async (tries, sessions) => {
  const { phone, code, wrong } = await freshCode();
  await race(times(tries, () => verify(phone, wrong)));
  expect((await race([verify(phone, code)])).won).toHaveLength(sessions);
});

test("a code lasts five minutes", async () => {
  const { phone, code } = await freshCode();
  await backend.advance(5 * MINUTE);
  await expect(verify(phone, code)).rejects.toMatchObject({ status: 400, code: "wrongCode" });
});

test("codes are 30 seconds apart and five an hour", async () => {
  const { phone } = await freshCode();
  await backend.advance(29 * SECOND);
  await expect(ask({ phone })).rejects.toMatchObject({ code: "codeTooSoon", details: { retryAfter: 1 } });
  for (let sent = 1; sent < 5; sent++) {
    await backend.advance(30 * SECOND);
    await ask({ phone });
  }
  await backend.advance(MINUTE);
  await expect(ask({ phone })).rejects.toMatchObject({ status: 429, code: "tooManyCodes" });
  await backend.advance(HOUR);
  expect(await ask({ phone })).toEqual({});
});

test("neither a waiting message nor a session holds its secret in the clear", async () => {
  const phone = newPhone();
  await ask({ phone });
  const queued = JSON.stringify(
    await backend.db.rows(sql`select payload from graphile_worker._private_jobs`)
  );
  const code = await lastCode(backend, phone);
  const { token } = await verify(phone, code);
  expect(queued).not.toContain(code);
  expect(queued).not.toContain(phone);
  expect(JSON.stringify(await backend.db.rows(sql`select * from sessions`))).not.toContain(token);
});

test("the code and refusals come in the caller's language", async () => {
  const phone = newPhone();
  const hindi = { "accept-language": "hi-IN,en;q=0.8" };
  await ask({ phone }, hindi);
  await expect(ask({ phone }, hindi)).rejects.toThrow("30 सेकंड");
  await backend.settle();
  expect(backend.inbox.to(phone)[0].text).toContain("साइन-इन कोड");
});

test("signing out ends this session, or all of them", async () => {
  const phone = newPhone();
  const devices = [];
  for (let count = 0; count < 3; count++) {
    await backend.advance(MINUTE);
    devices.push(await signIn(backend, { phone }));
  }
  await devices[0].post("/auth/sign-out");
  await expect(devices[0].get("/me")).rejects.toMatchObject({ status: 401 });
  await devices[1].post("/auth/sign-out", { everywhere: true });
  await expect(devices[2].get("/me")).rejects.toMatchObject({ status: 401 });
});

test("a session ends after 90 idle days, and use keeps it alive", async () => {
  const [regular, absent] = [await newRider(backend), await newRider(backend)];
  await backend.advance(60 * DAY);
  await regular.get("/me");
  await backend.advance(31 * DAY);
  expect((await regular.get("/me")).id).toBe(regular.user.id);
  await expect(absent.get("/me")).rejects.toMatchObject({ status: 401 });
});
