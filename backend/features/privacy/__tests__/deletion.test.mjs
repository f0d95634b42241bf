import { after, DAY, MINUTE } from "@payana/common/durations.js";
import { retention } from "@payana/common/retention.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { lastMessage, newRider, signIn } from "../../../../test/support/riders.mjs";
import { bookRide, reread, takeRide } from "../../../../test/support/rides.mjs";
import { earnRoyalty, newEarner } from "../../../../test/support/royalties.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";
import { sql } from "../../../db/sql.mjs";
import { findUser } from "../../accounts/queries.mjs";
import { findWallet, listEntries } from "../../referrals/ledgerQueries.mjs";
import { deleteJobsOf } from "../queries.mjs";

const backend = useBackend();

const exists = async (rider) => Boolean(await findUser(backend.db, rider.user.id));

async function comeBack({ user: { phone } }, ms = MINUTE) {
  await backend.advance(ms);
  return signIn(backend, { phone });
}

test("an active trip blocks deletion, which otherwise ends sessions and scheduled rides", async () => {
  const rider = await newRider(backend);
  const scheduled = await bookRide(rider, { scheduledAt: after(backend.clock.now(), 3 * DAY) });
  const { driver, ride } = await takeRide(backend, rider, { until: "started" });
  await expect(rider.post("/me/deletion")).rejects.toMatchObject({ status: 409, code: "tripActive" });
  expect((await reread(rider, scheduled)).status).toBe("searching");

  await driver.act(ride, "complete");
  await rider.post("/me/deletion");
  await expect(rider.get("/me")).rejects.toMatchObject({ status: 401 });
  expect((await lastMessage(backend, rider.user.phone)).text).toContain("deleted on Mon 8 Feb");
  expect((await reread(await comeBack(rider), scheduled)).status).toBe("cancelled");
});

test("a leaver books nothing until they keep the account, and a new request starts the wait afresh", async () => {
  const leaver = await newRider(backend);
  const first = await leaver.post("/me/deletion");
  const rider = await comeBack(leaver, 10 * DAY);
  await expect(bookRide(rider)).rejects.toMatchObject({ code: "accountLeaving" });
  await rider.delete("/me/deletion");
  expect(await rider.patch("/me", { name: "Asha" })).toMatchObject({ deletionRequestedAt: null });

  const second = await rider.post("/me/deletion");
  await backend.advanceTo(first.eraseAt);
  expect(await (await comeBack(rider)).post("/me/deletion")).toEqual(second);
  await backend.advanceTo(second.eraseAt);
  expect(await exists(rider)).toBe(false);
});

test("an account whose job was lost is still erased", async () => {
  const rider = await signIn(backend, { email: "leaver@example.com" });
  const { eraseAt } = await rider.post("/me/deletion");
  expect((await lastMessage(backend, "leaver@example.com")).subject).toContain("will be deleted");
  await deleteJobsOf(backend.db, rider.user.id);
  await backend.advanceTo(eraseAt);
  expect(await exists(rider)).toBe(true);
  await backend.runJob("eraseOverdue");
  expect(await exists(rider)).toBe(false);
});

test.each([
  ["paid", { bankReference: "UTR9" }, []],
  ["reject", { reason: "Closed account" }, ["returned", "lapsed"]]
])("a withdrawal outlives its rider, and its bank details go at /%s", async (outcome, body, laterEntries) => {
  const rider = await newEarner(backend, await newStaff(backend, "finance"));
  const { id } = await rider.post("/referrals/withdraw");
  await earnRoyalty(backend, rider, 200_00);
  const wallet = await findWallet(backend.db, rider.user.id);
  await rider.post("/me/deletion");
  await backend.advance(retention.erasureDays * DAY);
  expect(await exists(rider)).toBe(false);

  const finance = await newStaff(backend, "finance");
  const batch = await finance.post("/staff/payout-batches");
  expect((await finance.post(`/staff/payout-batches/${batch.id}/file`)).csv).toContain('"001234567890"');
  await finance.post(`/staff/withdrawals/${id}/${outcome}`, body);

  expect(await backend.db.row(sql`select * from withdrawals where id = ${id}`)).toMatchObject({
    amount: 600_00,
    payee: null,
    bankReference: null,
    reason: null
  });
  const entries = await listEntries(backend.db, wallet.id);
  expect(entries.map(({ kind }) => kind)).toEqual([
    "royalty",
    "withdrawal",
    "royalty",
    "lapsed",
    ...laterEntries
  ]);
  expect(entries.at(-1).balance).toBe(0);
});
