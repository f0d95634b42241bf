import { auditSubjectTypes } from "@payana/common/staff.js";
import { expect, test } from "vitest";
import rideTexts from "../../../../common/text/en/web/staff/deskRides.json";
import serviceTexts from "../../../../common/text/en/web/staff/deskService.json";
import { useBackend } from "../../../../test/support/backend.mjs";
import { bankDetails, newEarner, payWithdrawal } from "../../../../test/support/royalties.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";
import { transitions } from "../../rides/transitions.mjs";
import { audit } from "../audit.mjs";

const backend = useBackend();

test("every audit action has a label on the desk", () => {
  for (const action of Object.keys(auditSubjectTypes)) {
    expect(serviceTexts.audit.action).toHaveProperty(action, expect.any(String));
  }
});

test("every ride transition has a timeline label on the desk", () => {
  expect(Object.keys(rideTexts.step)).toEqual(expect.arrayContaining(Object.keys(transitions)));
});

test("an unregistered audit action throws", () => {
  expect(() => audit(backend.services, backend.db, {}, "ride.unknown", "id")).toThrow("ride.unknown");
});

test("audit entries carry a readable label of their subject", async () => {
  const admin = await newStaff(backend);
  const rider = await newEarner(backend, admin);
  const { reference } = await payWithdrawal(admin, await rider.post("/referrals/withdraw"));

  const { entries } = await admin.get("/staff/audit");

  expect(Object.fromEntries(entries.map(({ action, subjectLabel }) => [action, subjectLabel]))).toEqual({
    signIn: null,
    "bankAccount.verify": "Asha Rao",
    "payoutBatch.create": "1",
    "withdrawal.pay": reference
  });
});

test("a bank account entry still names the rider after the account is edited", async () => {
  const admin = await newStaff(backend);
  const rider = await newEarner(backend, admin);
  await rider.put("/referrals/bank-account", { ...bankDetails, accountNumber: "999999999" });

  const { entries } = await admin.get("/staff/audit");

  const entry = entries.find(({ subject }) => subject === rider.user.id);
  expect(entry).toMatchObject({ action: "bankAccount.verify", subjectLabel: "Asha Rao" });
});
