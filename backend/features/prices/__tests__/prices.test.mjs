import { after, DAY } from "@payana/common/durations.js";
import { formatMoney } from "@payana/common/money.js";
import { asTyped } from "@payana/common/priceInputs.js";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { bookRide, quoteFor, serveRide } from "../../../../test/support/rides.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";

const backend = useBackend();
let admin, rider;

beforeAll(async () => {
  admin = await newStaff(backend);
  rider = await newRider(backend);
});

const metered = { baseFare: 50_00, perKm: 12_00, perMin: 2_00, minFare: 80_00 };

async function saveMini(bookingType, amounts, member = admin) {
  const { rules } = await rider.get("/fares");
  const { id } = rules.find((rule) => rule.bookingType === bookingType && rule.vehicleClass === "mini");
  return member.put(`/staff/fare-rules/${bookingType}/${id}`, amounts);
}

const audited = async (wanted) =>
  (await admin.get("/staff/audit")).entries
    .filter(({ action }) => action === wanted)
    .map(({ details }) => details);

test("rupees are read as people type them, and what is ambiguous is refused", () => {
  const read = (text) => asTyped.amount.safeParse(text).data;
  for (const text of ["1200", " ₹ 1,200 ", "Rs. 1200/-", "inr 1 200.00", "१,२००", "1200 rupees"]) {
    expect(read(text), text).toBe(1200_00);
  }
  expect(["12.5", ".75", "1.15", "0"].map(read)).toEqual([12_50, 75, 1_15, 0]);
  for (const text of ["", "₹", "12,50", "1.200", "12 50", "-5", "5-6", "1e3", "ten"])
    expect(read(text), text).toBeUndefined();
  fc.assert(fc.property(fc.nat(), (paise) => read(formatMoney(paise)) === paise));
});

test("an edited rule changes new estimates only, and the audit log keeps what it was", async () => {
  const booked = await bookRide(rider);
  await saveMini("city", { ...metered, perKm: 14_50 });
  expect((await quoteFor(rider)).total).toBe(245_00);
  expect((await serveRide(backend, rider, booked)).ride.finalFare).toBe(220_00);

  await saveMini("rental", { "4h40km": 999_00, "8h80km": 1800_00, "12h120km": 2600_00, perKm: 14_00 });
  const rental = { bookingType: "rental", rentalPackage: "4h40km" };
  expect((await quoteFor(rider, rental)).total).toBe(999_00);
  expect((await quoteFor(rider, { ...rental, vehicleClass: "suv" })).total).toBe(1600_00);
  expect(await audited("fareRule.save")).toEqual([
    { bookingType: "rental", vehicleClass: "mini", from: { "4h40km": 950_00 }, to: { "4h40km": 999_00 } },
    { bookingType: "city", vehicleClass: "mini", from: { perKm: 12_00 }, to: { perKm: 14_50 } }
  ]);
  await saveMini("city", metered);
});

test("a rule that would misprice rides is refused", async () => {
  await expect(saveMini("outstation", metered)).rejects.toThrow("perMin");
  for (const change of [
    { perKm: -1 },
    { perKm: "12" },
    { perKm: 1200_00 },
    { baseFare: 50_50 },
    { minFare: 0 }
  ]) {
    const { fields } = await saveMini("city", { ...metered, ...change }).catch((refusal) => refusal);
    expect(Object.keys(fields)).toEqual(Object.keys(change));
  }
  await expect(saveMini("city", { ...metered, minFare: 2e9 })).rejects.toThrow("up to ₹50,000");
  await expect(saveMini("city", metered, await newStaff(backend, "support"))).rejects.toMatchObject({
    status: 403
  });
});

test("a promo is added once, edited and ended, and a booked ride keeps its discount", async () => {
  const add = (promo, headers) => admin.post("/staff/promos", { code: " diwali25 ", ...promo }, headers);
  const quote = () => quoteFor(rider, { promoCode: "Diwali25" });
  const tomorrow = after(backend.clock.now(), DAY);
  await expect(add({})).rejects.toThrow("either");
  await expect(add({ flat: 50_00, percent: 5 })).rejects.toThrow("either");
  await expect(add({ flat: 50_00, startsAt: tomorrow, endsAt: tomorrow })).rejects.toThrow("after the start");

  const twice = [{ percent: 25, cap: 40_00 }, { "idempotency-key": "diwali" }];
  const promo = await add(...twice);
  expect(await add(...twice)).toEqual({ ...promo, code: "DIWALI25", state: "live" });
  await expect(add({ flat: 50_00 })).rejects.toMatchObject({ code: "promoTaken" });
  const booked = await bookRide(rider, { promoCode: "diwali25" });

  const path = `/staff/promos/${promo.id}`;
  await expect(admin.put(path, { code: "HOLI", flat: 10_00 })).rejects.toMatchObject({
    code: "promoRenamed"
  });
  expect(await admin.put(path, { code: promo.code, flat: 70_00 })).toMatchObject({
    percent: null,
    cap: null,
    uses: 1
  });
  expect((await quote()).discount).toBe(70_00);
  expect((await admin.post(`${path}/end`)).state).toBe("promoExpired");
  expect((await quote()).discount).toBe(0);
  expect((await serveRide(backend, rider, booked)).ride.finalFare).toBe(180_00);
  for (const action of ["promo.add", "promo.save", "promo.end"])
    expect(await audited(action)).toHaveLength(1);
});
