import { after, DAY, MINUTE, SECOND } from "@payana/common/durations.js";
import { scheduleProblem } from "@payana/common/rides.js";
import { passengerInput } from "@payana/common/travelInputs.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { pickupTime } from "../cabs.mjs";
import { changesFrom } from "../outcomes.mjs";

const answer = fc.constantFrom(
  { status: "unknown" },
  { status: "pending" },
  { status: "pending", paymentUrl: "https://partner.example/pay" },
  { status: "confirmed", reference: "K7Q2PD" },
  { status: "refused" },
  { status: "cancelled", refund: 100 }
);

test("in whatever order answers come, only a refusal fails a booking and none moves it back", () => {
  const stage = { pending: 0, confirmed: 1, cancelled: 2, failed: 2 };
  const placed = { status: "pending", agreedRefund: null, waitingSince: new Date(0) };
  fc.assert(
    fc.property(fc.array(answer), (answers) => {
      answers.reduce((earlier, next) => {
        const later = { ...earlier, ...changesFrom(earlier, next) };
        if (later.status !== earlier.status) {
          expect(stage[later.status]).toBeGreaterThan(stage[earlier.status]);
          expect(later.status === "failed").toBe(earlier.status === "pending" && next.status === "refused");
        }
        expect(Boolean(later.waitingSince)).toBe(later.status === "pending");
        return later;
      }, placed);
    })
  );
});

test("a pickup time can be scheduled, is round, and leaves time for the drive", () => {
  const now = new Date("2027-01-11T06:31:07Z");
  fc.assert(
    fc.property(fc.nat(20 * DAY), fc.nat(20_000), (ahead, driveSeconds) => {
      const reachBy = after(now, ahead);
      const pickup = pickupTime({ reachBy, driveSeconds, now });
      fc.pre(pickup !== null);
      expect([scheduleProblem(pickup, now), pickup % (5 * MINUTE)]).toEqual([null, 0]);
      expect(reachBy - pickup).toBeGreaterThanOrEqual(driveSeconds * SECOND);
    })
  );
});

test.each([
  [" 34 ", 34],
  ["३४", 34],
  ["0", 0],
  ["", undefined],
  ["-5", undefined],
  ["3 4", undefined],
  ["3.5", undefined],
  ["121", undefined]
])("the age %j reads as %s", (typed, age) => {
  expect(passengerInput.shape.age.safeParse(typed).data).toBe(age);
});
