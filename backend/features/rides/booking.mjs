import { limits } from "@payana/common/limits.js";
import { fitsParty, seatsByClass } from "@payana/common/rides.js";
import { tellRider } from "../../realtime.mjs";
import { found, Refusal } from "../../refusal.mjs";
import { randomReadable } from "../../secrets.mjs";
import { text } from "../../text.mjs";
import { lockUser } from "../accounts/queries.mjs";
import { priceFare } from "../fares/pricing.mjs";
import { takePromo } from "../fares/promos.mjs";
import { checkQuoteHolds, readQuote } from "../fares/quotes.mjs";
import { findOpenRides, findRideInFull, insertRide } from "./queries.mjs";
import { expectedEnd, searchFrom, timersOf } from "./schedule.mjs";

const REFERENCE_LENGTH = 8;

function checkBookable({ trip: { vehicleClass, scheduledAt }, partySize, user, openRides }) {
  if (user.deletionRequestedAt) throw new Refusal(401, "http:signedOut");
  if (!user.phone) throw new Refusal(409, "rides:phoneNeeded");
  if (vehicleClass && !fitsParty(vehicleClass, partySize)) {
    const seats = seatsByClass[vehicleClass];
    throw new Refusal(422, "ride:tooFewSeats", { field: "partySize", vehicleClass, seats, partySize });
  }
  const alike = openRides.filter((ride) => Boolean(ride.scheduledAt) === Boolean(scheduledAt));
  if (!scheduledAt && alike.length) throw new Refusal(409, "rides:alreadyRiding", { bookingId: alike[0].id });
  if (alike.length >= limits.scheduledRides) throw new Refusal(409, "rides:tooManyScheduled");
}

function labelledPlaces({ pickup, stops, destination }, order, language) {
  const label = (point, given) =>
    point && { ...point, label: given ?? text.t("ride:pinnedPlace", { lng: language }) };
  return {
    pickup: label(pickup, order.pickupLabel),
    stops: JSON.stringify(stops.map((stop, index) => label(stop, order.stopLabels[index]))),
    destination: label(destination, order.destinationLabel)
  };
}

function rideFrom({ id: quoteId, trip, usage, rates }, now) {
  const { total, discount, ...estimate } = priceFare(rates, usage);
  const timeline = [{ action: "book", by: "rider", at: now }];
  const ride = { ...trip, ...searchFrom(trip, now), status: "searching", estimate, timeline };
  return {
    ...ride,
    reference: randomReadable(REFERENCE_LENGTH),
    quoteId,
    rates,
    promoCode: rates.promo?.code,
    estimateFare: total,
    discount,
    timeline: JSON.stringify(timeline),
    createdAt: now,
    expectedEndAt: expectedEnd(ride, trip.scheduledAt ?? now),
    timerAt: timersOf(ride)[0].at
  };
}

export async function bookRide(services, tx, { id, userId, order }) {
  const now = services.clock.now();
  const quote = readQuote(services, order.quote);
  const { trip, rates } = quote;
  const user = found(await lockUser(tx, userId));
  const openRides = await findOpenRides(tx, userId);

  // Confirming one quote again is the same booking, whatever key it comes with.
  const twin = openRides.find(({ quoteId }) => quoteId === quote.id);
  if (twin) return findRideInFull(tx, twin.id);

  checkQuoteHolds(quote, now);
  checkBookable({ trip, partySize: order.partySize, user, openRides });
  if (rates.promo) await takePromo(services, tx, rates.promo.code, userId);
  const ride = await insertRide(tx, {
    ...rideFrom(quote, now),
    ...labelledPlaces(trip, order, user.language),
    id,
    userId,
    partySize: order.partySize,
    riderCar: trip.kind === "driverHire" ? order.riderCar : null
  });
  await services.events.emit(tx, "ride.booked", { ride, travelBookingId: order.travelBookingId });
  await tellRider(tx, userId, "bookings", id);
  return ride;
}
