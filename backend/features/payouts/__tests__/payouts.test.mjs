import { parse } from "csv-parse/sync";
import { beforeAll, expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race, times } from "../../../../test/support/caller.mjs";
import { lastMessage, newRider } from "../../../../test/support/riders.mjs";
import {
  accountToVerify,
  addVerifiedAccount,
  bankDetails,
  earnRoyalty,
  newEarner,
  payWithdrawal
} from "../../../../test/support/royalties.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";
import { sql } from "../../../db/sql.mjs";

const backend = useBackend();
let finance;
beforeAll(async () => {
  finance = await newStaff(backend, "finance");
});

const saveAccount = async (rider, details) =>
  (await rider.put("/referrals/bank-account", { ...bankDetails, ...details })).bankAccount;
const withdraw = (rider, headers) => rider.post("/referrals/withdraw", {}, headers);
const auditOf = async (id) =>
  (await backend.db.rows(sql`select action from audit_log where subject = ${id}`)).map(
    ({ action }) => action
  );

async function rowsOf(batch) {
  const { csv } = await finance.post(`/staff/payout-batches/${batch.id}/file`);
  return parse(csv, { columns: true, objname: "Payment reference" });
}

test("a bank account is read as typed, sealed at rest and masked", async () => {
  const rider = await newRider(backend);
  const saved = await saveAccount(rider, { accountNumber: "0012 3456-७८९०", bankCode: " hdfco001234 " });
  expect(saved).toMatchObject({ lastDigits: "7890", bankCode: "HDFC0001234", verified: false });

  const onDesk = await accountToVerify(finance, rider);
  const stored = await backend.db.rows(sql`select * from bank_accounts`);
  expect(JSON.stringify([saved, onDesk, stored])).not.toContain("1234567890");

  expect(await finance.post(`/staff/bank-accounts/${onDesk.id}/number`)).toEqual({
    accountNumber: "001234567890"
  });
  expect(await auditOf(rider.user.id)).toEqual(["bankAccount.viewNumber"]);

  await expect(saveAccount(rider, { accountNumber: "12345678", bankCode: "HDFC1" })).rejects.toMatchObject({
    fields: { accountNumber: expect.stringContaining("9 to 18"), bankCode: expect.stringContaining("IFSC") }
  });
});

test("a verification never lands on details edited meanwhile", async () => {
  const rider = await newRider(backend);
  await saveAccount(rider);
  const seen = await accountToVerify(finance, rider);
  await saveAccount(rider, { accountNumber: "999999999" });

  await expect(
    finance.post(`/staff/bank-accounts/${seen.id}/verify`, { nameAtBank: "ASHA RAO" })
  ).rejects.toMatchObject({ code: "detailsChanged" });
  expect((await rider.get("/referrals/bank-account")).bankAccount.verified).toBe(false);
});

test("a refused withdrawal names its reason, and exactly ₹500 is enough", async () => {
  const rider = await newRider(backend);
  await earnRoyalty(backend, rider, 9_999_99);
  await expect(withdraw(rider)).rejects.toMatchObject({
    message: "You can withdraw from ₹500. Your balance is ₹499.99."
  });
  await earnRoyalty(backend, rider, 20);
  await expect(withdraw(rider)).rejects.toMatchObject({ code: "noBankAccount" });
  await saveAccount(rider);
  await expect(withdraw(rider)).rejects.toMatchObject({ code: "accountNotVerified" });
  const { id } = await accountToVerify(finance, rider);
  await finance.post(`/staff/bank-accounts/${id}/reject`, { reason: "The account is dormant" });
  await expect(withdraw(rider)).rejects.toMatchObject({ code: "accountRejected" });

  await addVerifiedAccount(finance, rider);
  expect(await withdraw(rider)).toMatchObject({ amount: 500_00, status: "requested" });
});

test("twenty simultaneous withdrawals pay once", async () => {
  const rider = await newEarner(backend, finance);
  const requests = await race(times(20, () => withdraw(rider)));
  expect(requests.won).toMatchObject([{ amount: 600_00 }]);
  expect(requests.lost.map(({ code }) => code)).toEqual(times(19, () => "balanceTooLow"));

  const batches = await race(times(5, () => finance.post("/staff/payout-batches")));
  expect(batches.won).toHaveLength(1);
  const path = `/staff/withdrawals/${requests.won[0].id}/paid`;
  const payments = await race(times(5, () => finance.post(path, { bankReference: "UTR1" })));
  expect(payments.won).toHaveLength(1);

  expect(await rider.get("/referrals")).toMatchObject({ balance: 0, referrals: [{ status: "paid" }] });
  expect((await lastMessage(backend, rider.user.phone)).text).toContain("paid ₹600");
});

test("a withdrawal sent again with its key gives the same one", async () => {
  const rider = await newEarner(backend, finance);
  const key = { "idempotency-key": "one tap" };
  expect(await withdraw(rider, key)).toEqual(await withdraw(rider, key));
});

test("an edit clears verification, tells the rider and redirects nothing", async () => {
  const rider = await newEarner(backend, finance);
  const { reference } = await withdraw(rider);
  expect(await saveAccount(rider)).toMatchObject({ verified: true });
  expect(await saveAccount(rider, { accountNumber: "555500004444" })).toMatchObject({ verified: false });
  expect((await lastMessage(backend, rider.user.phone)).text).toContain("ending 4444 was saved");

  expect((await rowsOf(await finance.post("/staff/payout-batches")))[reference]).toMatchObject({
    "Beneficiary name": "ASHA RAO",
    "Account number": "001234567890",
    IFSC: "HDFC0001234",
    "Amount (INR)": "600.00"
  });
});

test("rejection returns the balance, and payment marks only the referrals that it carried", async () => {
  const rider = await newEarner(backend, finance);
  const first = await withdraw(rider);
  await expect(
    finance.post(`/staff/withdrawals/${first.id}/paid`, { bankReference: "UTR2" })
  ).rejects.toMatchObject({ code: "notInBatch" });
  await finance.post(`/staff/withdrawals/${first.id}/reject`, { reason: "The bank sent it back" });
  expect(await rider.get("/referrals")).toMatchObject({
    balance: 600_00,
    referrals: [{ status: "qualified" }]
  });

  await backend.advance(1);
  const second = await withdraw(rider);
  await earnRoyalty(backend, rider, 200_00);
  await payWithdrawal(finance, second, "UTR3");
  expect(await rider.get("/referrals")).toMatchObject({
    balance: 10_00,
    referrals: [{ status: "qualified" }, { status: "paid" }]
  });
  expect((await rider.get("/referrals/withdrawals")).withdrawals).toMatchObject([
    { status: "paid", bankReference: "UTR3", lastDigits: "7890" },
    { status: "rejected", reason: "The bank sent it back" }
  ]);
});

test("a batch's file runs no formula, and a second download leaves out what is settled", async () => {
  const plain = await withdraw(await newEarner(backend, finance));
  const odd = await withdraw(await newEarner(backend, finance, { holderName: '=SUM(1,2) "RAO"' }));
  expect((await finance.get("/staff/payout-batches")).waiting).toEqual({ count: 2, total: 1200_00 });

  const batch = await finance.post("/staff/payout-batches");
  expect(batch).toMatchObject({ count: 2, total: 1200_00, unsettled: 2 });
  expect((await finance.get("/staff/withdrawals")).withdrawals).toEqual([]);
  expect((await finance.get("/staff/withdrawals", { batchId: batch.id })).withdrawals).toHaveLength(2);
  expect((await rowsOf(batch))[odd.reference]["Beneficiary name"]).toBe(`'=SUM(1,2) "RAO"`);

  await finance.post(`/staff/withdrawals/${odd.id}/reject`, { reason: "Not a name" });
  expect(Object.keys(await rowsOf(batch))).toEqual([plain.reference]);
  expect((await auditOf(batch.id)).filter((action) => action === "payoutBatch.download")).toHaveLength(2);
});

test("support staff cannot reach bank details", async () => {
  const support = await newStaff(backend, "support");
  await expect(support.get("/staff/bank-accounts")).rejects.toMatchObject({ status: 403 });
  await expect(support.post("/staff/payout-batches")).rejects.toMatchObject({ status: 403 });
});
