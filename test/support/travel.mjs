import { travelTitle } from "@payana/common/travel.js";
import { quirkyHotels } from "../../dev/partners/hotels.mjs";
import { quirkEndings } from "../../dev/partners/journeys.mjs";
import { times } from "./caller.mjs";

export const asha = { name: "Asha Rao", age: 34, gender: "female" };

const date = "2027-01-15";

export const searches = {
  flight: { mode: "flight", from: "BLR", to: "DEL", date, passengers: 1 },
  bus: { mode: "bus", from: "INBLR", to: "INMAA", date, passengers: 1 },
  train: { mode: "train", from: "SBC", to: "MAS", date, passengers: 1 },
  hotel: { mode: "hotel", city: "INDEL", checkIn: date, checkOut: "2027-01-17", rooms: 1, guests: 2 }
};

const quirkOf = (result) =>
  Object.keys(quirkEndings).find(
    (quirk) => result.name === quirkyHotels[quirk] || result.number?.endsWith(quirkEndings[quirk])
  );

/** The cheapest result that confirms at once, or the one with a `quirk`: refuse, reprice, stall or pay. */
export async function findOffer(rider, { mode = "flight", quirk, ...changes } = {}) {
  const { results } = await rider.post("/travel/search", { ...searches[mode], ...changes });
  const result = results.find((candidate) => quirkOf(candidate) === quirk);
  return { ...result.options[1], result, title: travelTitle(result) };
}

export const bookOffer = (rider, { quote }, headers) =>
  rider.post("/travel/book", { quote, travellers: [asha] }, headers);

export const bookTravel = async (rider, wanted) => bookOffer(rider, await findOffer(rider, wanted));

/** Ways for `partners.intercept` to answer badly. */
export const faults = {
  down: ({ reply }) => reply.hijack().raw.destroy(),
  silent: () => new Promise(() => {}),
  "an error page": ({ reply }) => reply.code(404).type("text/html").send("<h1>Not found</h1>"),
  nonsense: () => ({ status: "ok", results: "many" }),
  endless: ({ answer }) => ({ ...answer(), padding: "x".repeat(5_000_000) })
};

/** The partner does the work, and then its answer is lost. */
export const actsThen = (fault) => (call) => {
  call.answer();
  return fault(call);
};

/** Answers a flight search so that the three partners give `count` different flights between them. */
export const withResultCount =
  (count) =>
  ({ partnerId, answer }) => {
    const { results } = answer();
    const turn = ["sarathi", "pankh", "raahi"].indexOf(partnerId);
    const flights = times(count, (index) => ({
      ...results[index % results.length],
      number: String(1000 + index)
    }));
    return { results: flights.filter((_, index) => index % 3 === turn) };
  };
