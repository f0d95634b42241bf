import { ask } from "../../../backend/features/rideWatch/questions.mjs";
import { randomReadable } from "../../../backend/secrets.mjs";
import { newDriver } from "../../support/drivers.mjs";
import { newPhone } from "../../support/riders.mjs";
import { bookRide, kmSouth, mgRoad, serveRide } from "../../support/rides.mjs";
import { accountToVerify, addVerifiedAccount, bankDetails, earnRoyalty } from "../../support/royalties.mjs";
import { raiseSos } from "../../support/safety.mjs";
import { bookTravel } from "../../support/travel.mjs";
import { createRider, createStaff } from "./sessions.mjs";

export const place = { ...mgRoad, label: "MG Road" };

/** Each `create` receives `backend`, `rideStatus` and the fixtures that it `requires`. */
const factories = {
  companion: { create: ({ backend }) => backend.as(backend.config.companionKey) },
  rider: { create: ({ backend }) => createRider(backend) },
  staff: { create: ({ backend }) => createStaff(backend, "admin") },
  otherStaff: { create: ({ backend }) => createStaff(backend, "support") },
  freeDriver: { create: ({ backend }) => newDriver(backend, { at: mgRoad }) },
  trip: {
    requires: ["rider"],
    async create({ backend, rider, rideStatus }) {
      const ride = await bookRide(rider, { destination: kmSouth(1) });
      if (rideStatus === "searching") return { ride, driver: await newDriver(backend, { at: mgRoad }) };
      return serveRide(backend, rider, ride, { until: rideStatus });
    }
  },
  ride: { requires: ["trip"], create: ({ trip }) => trip.ride },
  driver: { requires: ["trip"], create: ({ trip }) => trip.driver },
  link: { requires: ["ride"], create: ({ rider, ride }) => rider.post(`/bookings/${ride.id}/share`) },
  message: {
    requires: ["driver", "ride"],
    create: ({ driver, ride }) => driver.act(ride, "messages", { text: "On my way" })
  },
  question: {
    requires: ["ride"],
    async create({ backend, rider, ride }) {
      const row = { id: ride.id, userId: rider.user.id };
      await backend.db.transaction((tx) => ask(backend.services, tx, row, "offRoute"));
      return (await rider.get("/me/ride-watch")).question;
    }
  },
  contact: {
    requires: ["rider"],
    create: ({ rider }) => rider.post("/me/contacts", { name: "Amma", phone: newPhone() })
  },
  savedPlace: {
    requires: ["rider"],
    create: ({ rider }) => rider.post("/me/places", { kind: "other", name: "Gym", place })
  },
  ticket: { requires: ["rider"], create: ({ rider }) => raiseSos(rider) },
  flight: { requires: ["rider"], create: ({ rider }) => bookTravel(rider) },
  promo: {
    requires: ["staff"],
    create: ({ staff }) => staff.post("/staff/promos", { code: randomReadable(8), flat: 50_00 })
  },
  bankAccount: {
    requires: ["rider", "staff"],
    async create({ rider, staff }) {
      await rider.put("/referrals/bank-account", bankDetails);
      return accountToVerify(staff, rider);
    }
  },
  royalty: {
    requires: ["rider", "staff"],
    async create({ backend, rider, staff }) {
      await addVerifiedAccount(staff, rider);
      return earnRoyalty(backend, rider, 12_000_00);
    }
  },
  withdrawal: { requires: ["royalty"], create: ({ rider }) => rider.post("/referrals/withdraw") },
  batch: { requires: ["withdrawal"], create: ({ staff }) => staff.post("/staff/payout-batches") }
};

/** Creates the fixtures in `names` and their dependencies, all for one new rider. */
export async function createFixtures(backend, names, rideStatus = "started") {
  const fixtures = { backend, rideStatus };

  async function addFixture(name) {
    if (name in fixtures) return;
    const { requires = [], create } = factories[name];
    for (const dependency of requires) await addFixture(dependency);
    fixtures[name] = await create(fixtures);
  }

  for (const name of names) await addFixture(name);
  return fixtures;
}
