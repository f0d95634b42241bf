import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { addVerifiedAccount, earnRoyalty, payWithdrawal } from "../../../../test/support/royalties.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";
import { sql } from "../../../db/sql.mjs";
import { findWallet, listEntries } from "../ledgerQueries.mjs";
import { followLoweredFare } from "../royalty.mjs";

const backend = useBackend();
let finance;
beforeAll(async () => {
  finance = await newStaff(backend, "finance");
});

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

function lowerFare(ride, finalFare) {
  ride.finalFare = finalFare;
  return backend.db.transaction((tx) => followLoweredFare(backend.services, tx, ride));
}

async function riderWithAccount() {
  const rider = await newRider(backend);
  await addVerifiedAccount(finance, rider);
  return rider;
}

const moves = {
  earn: async ({ rider, rides }, size) => rides.push(await earnRoyalty(backend, rider, size)),
  lower({ rides }, size) {
    const ride = rides[size % rides.length];
    return ride && lowerFare(ride, size % (ride.finalFare + 1));
  },
  withdraw: ({ rider, open }) =>
    rider.post("/referrals/withdraw").then(
      (withdrawal) => open.push(withdrawal),
      ({ code }) => expect(code).toBe("balanceTooLow")
    ),
  async settle({ open, paid }, size) {
    const withdrawal = open.shift();
    if (!withdrawal) return;
    await finance.post("/staff/payout-batches").catch(({ code }) => expect(code).toBe("nothingWaiting"));
    const path = `/staff/withdrawals/${withdrawal.id}`;
    if (size % 2) paid.push(await finance.post(`${path}/paid`, { bankReference: "UTR" }));
    else await finance.post(`${path}/reject`, { reason: "Sent back" });
  }
};

test("the ledger never goes negative or loses a paisa, whatever happens at once", async () => {
  const round = fc.record({
    names: fc.shuffledSubarray(Object.keys(moves), { minLength: 2 }),
    size: fc.noBias(fc.nat(40_000_00))
  });

  async function play(rounds) {
    const story = { rider: await riderWithAccount(), rides: [], open: [], paid: [] };
    for (const { names, size } of rounds) {
      await Promise.all(names.map((name) => moves[name](story, size)));
      const earned = sum(story.rides.map(({ finalFare }) => Number(BigInt(finalFare) / 20n)));
      const due = earned - sum([...story.open, ...story.paid].map(({ amount }) => amount));
      const wallet = await findWallet(backend.db, story.rider.user.id);
      const entries = await listEntries(backend.db, wallet?.id);

      expect((await story.rider.get("/referrals")).balance).toBe(Math.max(due, 0));
      expect(sum(entries.map(({ amount }) => amount))).toBe(Math.max(due, 0));
      expect(wallet?.overpaid ?? 0).toBe(Math.max(-due, 0));
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(round, { minLength: 6, maxLength: 10 }), play), { numRuns: 10 });
});

test("a fare lowered after its royalty was paid out is made good by the next royalty", async () => {
  const rider = await riderWithAccount();
  const ride = await earnRoyalty(backend, rider, 12_000_00);
  await payWithdrawal(finance, await rider.post("/referrals/withdraw"));
  await lowerFare(ride, 11_000_00);
  expect(await rider.get("/referrals")).toMatchObject({ balance: 0, referrals: [{ royalty: 550_00 }] });

  await earnRoyalty(backend, rider, 1_400_00);
  expect((await rider.get("/referrals")).balance).toBe(20_00);
});

test("the database refuses to rewrite the ledger", async () => {
  await expect(backend.db.row(sql`update ledger set amount = 1`)).rejects.toThrow("append-only");
  await expect(backend.db.row(sql`delete from ledger`)).rejects.toThrow("append-only");
});
