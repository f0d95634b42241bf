import { after, DAY } from "@payana/common/durations.js";
import { encodePath } from "@payana/common/geo.js";
import { retention } from "@payana/common/retention.js";
import { beforeAll, expect, test } from "vitest";
import { confirmEmail, newRider } from "../../../../test/support/riders.mjs";
import { bookRide, kmSouth, mgRoad, serveRide } from "../../../../test/support/rides.mjs";
import {
  addVerifiedAccount,
  earnRoyalty,
  newFriend,
  payWithdrawal
} from "../../../../test/support/royalties.mjs";
import { searchDatabase } from "../../../../test/support/searchDatabase.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";
import { asha, findOffer } from "../../../../test/support/travel.mjs";
import { useTravelBackend } from "../../../../test/support/travelBackend.mjs";
import { sql } from "../../../db/sql.mjs";

// A new table fails this file until the rider's story puts a mark in it, or it is named here.
const impersonalTables = {
  "the service's own": [
    "fare_rules",
    "rental_packages",
    "promos",
    "holidays",
    "maps",
    "migrations",
    "data_key"
  ],
  "staff and drivers": ["staff", "staff_sessions", "drivers", "driver_sessions"],
  "ids and figures": [
    "audit_log",
    "ledger",
    "payout_batches",
    "receipts",
    "ride_totals",
    "travel_cabs",
    "trip_paces",
    "traffic_hours"
  ],
  "the queue's own": ["migrations", "_private_tasks", "_private_job_queues", "_private_known_crontabs"].map(
    (table) => `graphile_worker.${table}`
  )
};

const typedWords =
  "name pickup destination stop car chat driverChat rating contact sos feedback question report reply staffReply traveller savedName savedLabel holder bankReference reason";

/** What the rider, or someone writing to them, typed. "Download my data" holds each. */
const typed = {
  ...Object.fromEntries(typedWords.split(" ").map((word) => [word, `Zq${word}qz`])),
  phone: "9876501234",
  email: "zqemailqz@example.com",
  contactPhone: "9876505678",
  bankCode: "ZQZQ0001234",
  longitude: "77.654321"
};
const home = { lat: 12.987654, lng: Number(typed.longitude) };
const marks = { ...typed, accountNumber: "00998877665544", path: encodePath([home]) };

const { backend } = useTravelBackend();
const markedTables = new Set();
let rider, staff;

async function findMarks() {
  const found = Object.entries(await searchDatabase(backend, marks)).filter(([, names]) => names.length);
  for (const [table] of found) markedTables.add(table);
  return Object.fromEntries(found);
}

async function join() {
  const { secrets } = backend.services;
  staff = await newStaff(backend);
  rider = await newFriend(backend, await newRider(backend), {
    phone: `+91${typed.phone}`,
    name: typed.name,
    email: typed.email
  });
  await confirmEmail(backend, rider);
  Object.assign(marks, {
    id: rider.user.id,
    referralCode: rider.user.referralCode,
    codeHash: secrets.digest("accounts:signIn", rider.user.phone),
    royaltyHash: secrets.lastingDigest("royalty", rider.user.phone)
  });
  await earnRoyalty(backend, rider, 12_000_00);
}

async function fillProfile() {
  const place = { ...home, label: typed.savedLabel };
  await rider.post("/me/places", { kind: "other", name: typed.savedName, place }, { "idempotency-key": "1" });
  await rider.post("/me/contacts", { name: typed.contact, phone: typed.contactPhone });
  await rider.patch("/me/home-safe", { shareAtNight: true });
}

async function withdrawRoyalty() {
  await addVerifiedAccount(staff, rider, {
    holderName: typed.holder,
    accountNumber: marks.accountNumber,
    bankCode: typed.bankCode
  });
  const { id } = await rider.post("/referrals/withdraw");
  await staff.post(`/staff/withdrawals/${id}/reject`, { reason: typed.reason });
  await payWithdrawal(staff, await rider.post("/referrals/withdraw"), typed.bankReference);
}

async function takeTroubledRide() {
  const labels = { pickupLabel: typed.pickup, destinationLabel: typed.destination };
  const booked = await bookRide(rider, { pickup: home }, labels);
  const { driver, ride } = await serveRide(backend, rider, booked, { until: "started" });
  const path = `/bookings/${ride.id}`;
  const openTicket = (type, text, more) =>
    rider.post("/support/tickets", { type, text, bookingId: ride.id, ...more });
  marks.rideReference = ride.reference;

  await rider.post(`${path}/share`);
  await rider.put(`${path}/check-in`);
  await rider.post(`${path}/messages`, { text: typed.chat });
  await driver.act(ride, "messages", { text: typed.driverChat });
  await driver.drive([home, kmSouth(5, home)], 10);
  await openTicket("identityReport", typed.report);
  const emergency = await openTicket("emergency", typed.sos, { position: home });
  await staff.post(`/staff/emergencies/${emergency.id}/acknowledge`);
  // Some rows live only as long as the trip.
  await findMarks();

  await driver.act(ride, "complete");
  await rider.post(`${path}/rating`, { stars: 2, comment: typed.rating });
  await openTicket("feedback", typed.feedback);
  const { id } = await openTicket("general", typed.question);
  await staff.post(`/staff/tickets/${id}/replies`, { text: typed.staffReply });
  await rider.post(`/support/tickets/${id}/replies`, { text: typed.reply });
  await driver.drive([mgRoad, kmSouth(1)], 5);
}

async function bookAhead() {
  const { quote } = await findOffer(rider);
  const flight = await rider.post("/travel/book", {
    quote,
    travellers: [{ ...asha, name: typed.traveller }]
  });
  marks.flightReference = flight.reference;

  const inDays = (days) => ({ pickup: home, scheduledAt: after(backend.clock.now(), days * DAY) });
  await bookRide(rider, inDays(3), { travelBookingId: flight.id });
  await bookRide(
    rider,
    { ...inDays(5), kind: "driverHire", transmission: "manual", hours: 4 },
    { riderCar: typed.car }
  );
  await bookRide(
    rider,
    { ...inDays(7), bookingType: "rental", rentalPackage: "4h40km", stops: [mgRoad] },
    { stopLabels: [typed.stop] }
  );
}

beforeAll(async () => {
  await join();
  // From here on every message fails, and so stays in the queue.
  for (const job of ["sendSms", "sendMail"]) {
    backend.services.jobs.define(job, { work: () => Promise.reject(new Error("No gateway")) });
  }
  for (const chapter of [fillProfile, withdrawRoyalty, takeTroubledRide, bookAhead]) await chapter();
  await findMarks();
});

test("the rider's story leaves a mark in every table that can hold personal data", async () => {
  const tables = Object.keys(await searchDatabase(backend, {}));
  const excused = Object.values(impersonalTables).flat();
  expect(tables.filter((table) => !markedTables.has(table) && !excused.includes(table))).toEqual([]);

  const stored = Object.values(await findMarks()).flat();
  expect(Object.keys(marks).filter((mark) => !stored.includes(mark))).toEqual([]);
});

test("Download my data holds all of it, with the bank number masked", async () => {
  const file = JSON.stringify(await rider.get("/me/data"));
  expect(Object.keys(typed).filter((mark) => !file.includes(typed[mark]))).toEqual([]);
  expect(file).not.toContain(marks.accountNumber);
});

test("after erasure no column of any table holds a mark, but for the disclosed hash of the phone", async () => {
  const links = await backend.db.rows(sql`select sealed_token from share_links`);
  await rider.post("/me/deletion");
  for (const { sealedToken } of links) {
    const token = backend.services.secrets.unseal(sealedToken);
    expect(await backend.as().get(`/shared/${token}`)).toEqual({ ended: true });
  }

  await backend.advance(retention.keepAccountDays * DAY);
  // Codes belong to an address, not an account. The hourly expiry, held back until now, takes them.
  expect(await findMarks()).toEqual({ royalty_phones: ["royaltyHash"], codes: ["codeHash"] });
  await backend.runJob("expireData");
  expect(await findMarks()).toEqual({ royalty_phones: ["royaltyHash"] });

  expect(await backend.db.row(sql`select count(final_fare) from rides`)).toEqual({ count: 1 });
});
