import { hotelsFor } from "./hotels.mjs";
import { journeysFor } from "./journeys.mjs";

const PRICE_RISE = 350_00;

const pack = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");
const unpack = (text) => JSON.parse(Buffer.from(text, "base64url"));

/** What one partner sells. An option's id holds its search, so any id can be priced again later. */
export function createStock({ sells, markup }, picturesUrl) {
  const everything = (search) =>
    (search.mode === "hotel" ? hotelsFor(search, picturesUrl()) : journeysFor(search)).map(
      (result, slot) => ({
        ...result,
        options: result.options.map((option, index) => ({
          ...option,
          id: pack([search, slot, index]),
          price: option.price + markup
        }))
      })
    );

  return {
    search: (search) => everything(search).filter((_, slot) => sells(slot, search.mode)),
    price(optionId) {
      const [search, slot, index] = unpack(optionId);
      const result = everything(search)[slot];
      const option = result.options[index];
      return {
        ...result,
        options: [{ ...option, price: option.price + (result.quirk === "reprice" ? PRICE_RISE : 0) }]
      };
    }
  };
}
