import { after, DAY, MINUTE } from "./durations.js";
import { limits } from "./limits.js";

export const seatsByClass = { auto: 3, micro: 4, mini: 5, prime: 5, suv: 7 };
export const vehicleClasses = Object.keys(seatsByClass);
export const largestParty = Math.max(...Object.values(seatsByClass));

export const rideKinds = ["taxi", "driverHire"];
export const bookingTypes = ["city", "rental", "outstation"];
export const tripWays = ["oneWay", "roundTrip"];
export const transmissions = ["manual", "automatic"];
export const paymentMethods = ["qr", "cash"];

export const rentalPackages = {
  "4h40km": { hours: 4, km: 40 },
  "8h80km": { hours: 8, km: 80 },
  "12h120km": { hours: 12, km: 120 }
};

export const cancellableStatuses = ["searching", "assigned", "arriving"];
export const withDriverStatuses = ["assigned", "arriving", "started"];
export const openStatuses = ["searching", ...withDriverStatuses];
export const rideStatuses = [...openStatuses, "completed", "cancelled", "noDriver"];

export const fitsParty = (vehicleClass, partySize) => partySize <= seatsByClass[vehicleClass];

export const scheduleWindow = (now) => ({
  earliest: after(now, limits.scheduleMinMinutes * MINUTE),
  latest: after(now, limits.scheduleMaxDays * DAY)
});

/** The catalogue key of what is wrong with a pickup time, or null. */
export function scheduleProblem(scheduledAt, now) {
  const { earliest, latest } = scheduleWindow(now);
  // Pickers give whole minutes, so 10:30 is still in time at 10:00:59.
  if (after(scheduledAt, MINUTE) <= earliest) return "input:scheduleTooSoon";
  return new Date(scheduledAt) > latest ? "input:scheduleTooFar" : null;
}

/** The places that a ride visits after its pickup, in order. */
export const waypointsOf = ({ pickup, stops, destination, tripWay }) =>
  [...stops, destination, tripWay === "roundTrip" && pickup].filter(Boolean);

/** Open and happening now. A scheduled ride is not, until its driver sets off. */
export const isUnderWay = ({ status, scheduledAt }) =>
  (scheduledAt ? ["arriving", "started"] : openStatuses).includes(status);

/** The key under `ride:status` that a rider reads. */
export function shownStatus({ status, scheduledAt, paidAt }) {
  if (status === "searching" && scheduledAt) return "pending";
  return paidAt ? "paid" : status;
}
