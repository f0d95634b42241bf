import { after, before, DAY, HOUR, MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { beforeEach, expect, test } from "vitest";
import { newDriver } from "../../../../test/support/drivers.mjs";
import { lastMessage, newRider } from "../../../../test/support/riders.mjs";
import { bookRide, kmSouth, mgRoad, reread, takeRide } from "../../../../test/support/rides.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";
import { bookTravel } from "../../../../test/support/travel.mjs";
import { useTravelBackend } from "../../../../test/support/travelBackend.mjs";
import { sql } from "../../../db/sql.mjs";
import { eraseUser } from "../../accounts/erase.mjs";
import { updateBooking } from "../../travel/queries.mjs";

const { backend } = useTravelBackend();
let staff, rider;

beforeEach(async () => {
  staff = await newStaff(backend, "support");
  rider = await newRider(backend);
});

const search = (text, cursor) => staff.post("/staff/bookings/search", { text, cursor });
const idsFor = async (text) => (await search(text)).bookings.map(({ id }) => id);
const act = ({ id }, action, body) => staff.post(`/staff/rides/${id}/${action}`, body);
const listed = async (queue, ride) =>
  (await staff.get(`/staff/rides/${queue}`)).rides.find(({ id }) => id === ride.id);
const whyStuck = async (ride) => (await listed("stuck", ride))?.stuck;
const audited = ({ id }) => backend.db.rows(sql`select * from audit_log where subject = ${id}`);

test("rides and travel are found by phone or reference however it is typed", async () => {
  rider = await newRider(backend, { phone: "+919123456789" });
  const [ride, train] = [await bookRide(rider), await bookTravel(rider, { mode: "train" })];
  await updateBooking(backend.db, train.id, { reference: "812-3456789" });

  for (const phone of ["9123456789", " +91 91234-56789", "09123456789", "९१२३४५६७८९"]) {
    expect(await idsFor(phone)).toEqual([train.id, ride.id]);
  }
  const spoken = ride.reference.toLowerCase().replace(/^..../, "$& - ");
  for (const text of [ride.reference, spoken, `Ref: #${spoken}.`])
    expect(await idsFor(text)).toEqual([ride.id]);
  for (const text of ["8123456789", "PNR 812-3456789"]) expect(await idsFor(text)).toEqual([train.id]);
  for (const text of ["9000000000", "%", "nobody@example.com"]) expect(await idsFor(text)).toEqual([]);
  expect(await idsFor(" ")).toEqual([ride.id]);
  await expect(search("9".repeat(limits.label + 1))).rejects.toMatchObject({ status: 400 });

  const finance = await newStaff(backend, "finance");
  await expect(finance.get(`/staff/rides/${ride.id}`)).rejects.toMatchObject({ status: 403 });
  await expect(rider.get(`/staff/rides/${ride.id}`)).rejects.toMatchObject({ status: 401 });
});

test("a rider's bookings come a page at a time, each once", async () => {
  const ids = [(await bookTravel(rider)).id];
  while (ids.length < limits.page + 2) ids.push((await act(await bookRide(rider), "cancel")).id);
  const first = await search(rider.user.phone);
  const second = await search(rider.user.phone, first.next);
  expect([...first.bookings, ...second.bookings].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.next).toBeNull();
});

test("staff give a scheduled ride a driver, replace one who never comes, and cancel", async () => {
  const ride = await bookRide(rider, { scheduledAt: after(backend.clock.now(), HOUR), vehicleClass: "suv" });
  const driver = await newDriver(backend, { at: kmSouth(3), vehicleClass: "suv" });
  const auto = await newDriver(backend, { at: mgRoad, vehicleClass: "auto" });
  expect(await listed("unassigned", ride)).toMatchObject({ rider: { phone: rider.user.phone } });
  expect((await staff.get(`/staff/rides/${ride.id}/drivers`)).drivers).toMatchObject([{ id: driver.id }]);

  await expect(act(ride, "assign", { driverId: auto.id })).rejects.toMatchObject({ code: "notEligible" });
  const assigned = await act(ride, "assign", { driverId: driver.id });
  expect(assigned).toMatchObject({ status: "assigned", actions: ["release", "cancel"] });
  expect(assigned).not.toHaveProperty("otp");
  expect(await listed("unassigned", ride)).toBeUndefined();

  await driver.act(ride, "depart");
  expect(await whyStuck(ride)).toBeUndefined();
  await backend.advance(91 * MINUTE);
  expect(await whyStuck(ride)).toBe("silent");
  await driver.report(mgRoad);
  expect(await whyStuck(ride)).toBe("notStarted");

  await expect(act(ride, "end")).rejects.toMatchObject({ code: "arrivingRide" });
  await expect(act(ride, "replace-driver", { driverId: auto.id })).rejects.toMatchObject({
    code: "driverChanged"
  });
  expect(await act(ride, "replace-driver", { driverId: driver.id })).toMatchObject({
    status: "searching",
    driver: null
  });
  await act(ride, "cancel");
  expect((await reread(rider, ride)).status).toBe("cancelled");
  expect((await lastMessage(backend, rider.user.phone)).text).toContain("support has cancelled your ride");
  expect((await audited(ride)).map(({ action }) => action).sort()).toEqual([
    "ride.assign",
    "ride.cancel",
    "ride.replaceDriver"
  ]);
});

async function driveOnAfterReport() {
  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  await driver.drive([mgRoad, kmSouth(10)], 25);
  await rider.post(`/bookings/${ride.id}/ended`);
  await driver.drive([kmSouth(10), kmSouth(20)], 25);
  return { ride, driver };
}

test("a trip reported ended is billed only up to the report", async () => {
  const { ride } = await driveOnAfterReport();
  expect(await whyStuck(ride)).toBe("reportedEnded");
  await expect(act(ride, "cancel")).rejects.toMatchObject({ code: "startedRide" });
  for (const endedAt of [backend.clock.now(), before(ride.startedAt, MINUTE)]) {
    await expect(act(ride, "end", { endedAt })).rejects.toMatchObject({ code: "endOutOfRange" });
  }
  expect(await act(ride, "end")).toMatchObject({
    finalFare: 220_00,
    stuck: null,
    polyline: expect.any(String)
  });
});

test("one that its driver ends long after the report stays listed until its fare is lowered", async () => {
  const { ride, driver } = await driveOnAfterReport();
  await driver.act(ride, "complete");
  expect(await whyStuck(ride)).toBe("endedLate");

  await expect(act(ride, "lower-fare", { total: 500_00 })).rejects.toMatchObject({ code: "fareNotLower" });
  await act(ride, "lower-fare", { total: 220_00 });
  expect((await reread(rider, ride)).finalFare).toBe(220_00);
  expect(await whyStuck(ride)).toBeUndefined();
  expect(await audited(ride)).toMatchObject([
    { details: { from: { total: 390_00 }, to: { total: 220_00 } } }
  ]);
});

test("hours of silence are not billed, and an overdue trip ends when staff say it did", async () => {
  const silent = await takeRide(backend, rider, { until: "started" });
  const overdue = await takeRide(backend, await newRider(backend), { until: "started" });
  await overdue.driver.drive([mgRoad, kmSouth(10)], 25);
  const endedAt = backend.clock.now();
  expect(await whyStuck(overdue.ride)).toBeUndefined();
  await overdue.driver.drive([kmSouth(10), kmSouth(40)], 3 * 60);

  expect([await whyStuck(silent.ride), await whyStuck(overdue.ride)]).toEqual(["silent", "overdue"]);
  expect((await act(silent.ride, "end")).finalFare).toBe(220_00);
  expect((await act(overdue.ride, "end", { endedAt })).finalFare).toBe(220_00);
});

test("a round trip's driver may be silent until the return is due", async () => {
  const returnAt = after(backend.clock.now(), DAY / 3);
  const plan = { bookingType: "outstation", tripWay: "roundTrip", destination: kmSouth(70), returnAt };
  const { ride, driver } = await takeRide(backend, rider, { plan, until: "started" });
  await driver.drive([mgRoad, plan.destination], 3 * 60);
  await backend.advance(2 * HOUR);
  expect(await whyStuck(ride)).toBeUndefined();
  await backend.advanceTo(after(returnAt, MINUTE));
  expect(await whyStuck(ride)).toBe("silent");
});

test("an erased rider's ride keeps its figures, and can be neither found nor changed", async () => {
  const { ride } = await takeRide(backend, rider);
  await backend.db.transaction((tx) => eraseUser(backend.services, tx, rider.user.id));
  expect(await staff.get(`/staff/rides/${ride.id}`)).toMatchObject({
    rider: null,
    pickup: null,
    finalFare: 220_00,
    actions: []
  });
  for (const text of [ride.reference, rider.user.phone, "-", ""])
    expect(await idsFor(text)).not.toContain(ride.id);
  await expect(act(ride, "lower-fare", { total: 0 })).rejects.toMatchObject({ code: "riderErased" });
});
