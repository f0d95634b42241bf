import { before, MINUTE } from "@payana/common/durations.js";
import { formatPoint, movedBy } from "@payana/common/geo.js";
import { waypointsOf } from "@payana/common/rides.js";
import { columnsAndValues, sql } from "../../backend/db/sql.mjs";
import { newDriver } from "./drivers.mjs";

export const mgRoad = { lat: 12.9755, lng: 77.6068 };
export const kmSouth = (km, from = mgRoad) => movedBy(from, { north: -km * 1000 });

/** By default a city trip of 10 km and 25 minutes, which costs ₹220 in a Mini. */
export const estimate = (
  rider,
  { pickup = mgRoad, destination = kmSouth(10, pickup), stops = [], ...plan } = {}
) =>
  rider.get("/estimate", {
    ...JSON.parse(JSON.stringify(plan)),
    pickup: formatPoint(pickup),
    destination: formatPoint(destination),
    stops: stops.map(formatPoint).join(";")
  });

export async function quoteFor(rider, { vehicleClass = "mini", ...plan } = {}) {
  const { options } = await estimate(rider, plan);
  return options.find((option) => (option.vehicleClass ?? vehicleClass) === vehicleClass);
}

export async function bookRide(rider, plan, order) {
  const { quote } = await quoteFor(rider, plan);
  return rider.post("/bookings", {
    quote,
    pickupLabel: "MG Road",
    destinationLabel: "Bannerghatta Road",
    ...order
  });
}

export const reread = (rider, ride) => rider.get(`/bookings/${ride.id}`);

/**
 * Has a new driver take a booked ride as far as `until`: "assigned", "arriving", "started", "completed"
 * or "paid". The trip goes straight through its places in the estimated time. Gives `{driver, ride}`.
 */
export async function serveRide(backend, rider, booked, { until = "completed", ...driverOptions } = {}) {
  const { pickup, vehicleClass, scheduledAt } = booked;
  const driver = await newDriver(backend, {
    at: kmSouth(1, pickup),
    vehicleClass: vehicleClass ?? "mini",
    ...driverOptions
  });
  const stages = {
    assigned: () => driver.act(booked, "accept"),
    async arriving() {
      const wait = scheduledAt && before(scheduledAt, 25 * MINUTE) - backend.clock.now();
      if (wait > 0) await backend.advance(wait).then(() => driver.update());
      await driver.act(booked, "depart");
    },
    async started() {
      await driver.report(pickup);
      await driver.act(booked, "start", { otp: (await reread(rider, booked)).otp });
    },
    async completed() {
      const { estimate } = await reread(rider, booked);
      await driver.drive([pickup, ...waypointsOf(booked)], estimate.seconds / 60);
      await driver.act(booked, "complete");
    },
    paid: () => driver.act(booked, "payment", { method: "cash" })
  };
  for (const [stage, reach] of Object.entries(stages)) {
    await reach();
    if (stage === until) break;
  }
  return { driver, ride: await reread(rider, booked) };
}

/** Books the default trip, or `plan`, and serves it. */
export const takeRide = async (backend, rider, { plan, ...options } = {}) =>
  serveRide(backend, rider, await bookRide(rider, plan), options);

export const addPromo = (backend, promo) =>
  backend.db.row(sql`insert into promos ${columnsAndValues({ ...promo, createdAt: backend.clock.now() })}`);
