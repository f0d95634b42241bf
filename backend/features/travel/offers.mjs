import { formatMoney } from "@payana/common/money.js";
import { isBookableDate } from "@payana/common/travelInputs.js";
import { InvalidInput, Refusal } from "../../refusal.mjs";
import { hashToken } from "../../secrets.mjs";
import { askEveryPartner, askPartner } from "./partners.mjs";
import { answersSearch, cheapestOfEach, identityOf, leniencyOf } from "./results.mjs";

const QUOTE = "travelQuote";
// A quote holds these values without their names, because a search returns up to thousands of quotes.
const QUOTE_FIELDS = ["mode", "party", "rooms", "resultId", "partnerId", "optionId", "price", "leniency"];

const resultIdOf = (mode, result) => hashToken(identityOf(mode, result)).slice(0, 16);

const signQuote = ({ secrets }, offer) =>
  secrets.sign(
    QUOTE,
    QUOTE_FIELDS.map((field) => offer[field])
  );

/** A quote carries what the rider was shown, so a search stores nothing and any process can book it. */
export function readQuote({ secrets }, quote) {
  const values = secrets.readSigned(QUOTE, quote);
  if (!values) throw new Refusal(409, "travel:offerGone");
  return Object.fromEntries(QUOTE_FIELDS.map((field, index) => [field, values[index] ?? undefined]));
}

export async function searchOffers(services, search) {
  const { clock, zone } = services;
  const { mode, rooms } = search;
  const calendar = { now: clock.now(), dateOf: zone.time().isoDate };
  const [dateField, party] = mode === "hotel" ? ["checkIn", search.guests] : ["date", search.passengers];
  if (!isBookableDate(search[dateField], calendar.dateOf(calendar.now))) {
    throw new InvalidInput(dateField, "input:travelDate");
  }

  function withQuotes(result, partner) {
    const resultId = resultIdOf(mode, result);
    const quoteFor = (option) =>
      signQuote(services, {
        mode,
        party,
        rooms,
        resultId,
        partnerId: partner.id,
        optionId: option.id,
        price: option.price,
        leniency: leniencyOf(option)
      });
    const options = result.options
      .toSorted((a, b) => a.price - b.price)
      .map((option) => ({ quote: quoteFor(option), ...option }));
    return { id: resultId, partnerName: partner.name, ...result, options };
  }

  // Each answer is worked on as it comes, while the slower partners are still thinking.
  const { rows, partial } = await askEveryPartner(services, mode, async (partner) =>
    (await partner.search(search))
      .filter((result) => answersSearch(result, search, calendar))
      .map((result) => withQuotes(result, partner))
  );
  return { results: cheapestOfEach(rows), partial };
}

/** Gives the offer as it stands now, unless it has gone, changed its times or terms, or risen in price. */
export async function checkOffer(services, offer) {
  const { mode, partnerId, optionId } = offer;
  const { result, partnerName } = await askPartner(services, partnerId, async (partner) => ({
    result: await partner.price(mode, optionId),
    partnerName: partner.name
  }));
  const option = result?.options.find(({ id }) => id === optionId);
  const salesEnd = mode === "hotel" ? result?.endAt : result?.startAt;
  const unchanged =
    option && resultIdOf(mode, result) === offer.resultId && leniencyOf(option) >= offer.leniency;
  if (!unchanged || salesEnd <= services.clock.now()) throw new Refusal(409, "travel:offerGone");

  const { price } = option;
  if (price > offer.price) {
    const quote = signQuote(services, { ...offer, price });
    throw new Refusal(409, "travel:priceRose", {
      price,
      quote,
      was: formatMoney(offer.price),
      now: formatMoney(price)
    });
  }
  const { options, ...facts } = result;
  return { ...facts, option, partnerName };
}
