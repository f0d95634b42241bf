import { travellerInput } from "@payana/common/travelInputs.js";
import { createOnce } from "../../http/idempotency.mjs";
import { tellRider } from "../../realtime.mjs";
import { found, InvalidInput, Refusal } from "../../refusal.mjs";
import { checkOffer, readQuote } from "./offers.mjs";
import { consult, followUp, sendOrder } from "./orders.mjs";
import { findBooking, insertBooking } from "./queries.mjs";
import { fingerprintOf } from "./results.mjs";

function travellersFor({ mode, party, rooms }, given) {
  const { data, error } = travellerInput(mode)
    .array()
    .length(rooms ?? party, "travel:errors.travellersMissing")
    .safeParse(given);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new InvalidInput(["travellers", ...path].join("/"), message);
}

async function storeBooking(services, tx, { id, userId, offer, checked, travellers }) {
  const { clock, secrets } = services;
  const { startAt, endAt, ...summary } = checked;
  const now = clock.now();
  const booking = await insertBooking(tx, {
    id,
    userId,
    mode: offer.mode,
    summary: { ...summary, rooms: offer.rooms },
    fromCode: summary.from?.code,
    toCode: summary.to?.code,
    startAt,
    endAt,
    passengers: offer.party,
    price: summary.option.price,
    status: "pending",
    sealedTravellers: secrets.seal(travellers),
    fingerprint: secrets.lastingDigest("travellers", fingerprintOf(offer.resultId, travellers)),
    partnerId: offer.partnerId,
    optionId: offer.optionId,
    waitingSince: now,
    orderSentAt: now,
    createdAt: now
  });
  if (!booking) throw new Refusal(409, "travel:alreadyBooked");
  await followUp(services, tx, booking);
  await tellRider(tx, userId, "bookings", id);
  return booking;
}

/** Checks the price, stores the booking, and only then orders. */
export async function book(services, request) {
  const offer = readQuote(services, request.body.quote);
  const travellers = travellersFor(offer, request.body.travellers);
  // A repeat must find its booking even if the first try took the last seat,
  // so a failed check counts only when there is something to create.
  const [check] = await Promise.allSettled([checkOffer(services, offer)]);

  const { booking, isNew } = await createOnce(services, request, {
    async create(tx, id) {
      if (check.status === "rejected") throw check.reason;
      const order = { id, userId: request.actor.id, offer, checked: check.value, travellers };
      return { booking: await storeBooking(services, tx, order), isNew: true };
    },
    read: async (tx, id) => ({ booking: found(await findBooking(tx, id)) })
  });
  if (!isNew) return booking;
  return (await consult(services, booking, (partner) => sendOrder(services, partner, booking))) ?? booking;
}
