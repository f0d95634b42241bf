import axios from "axios";
import * as contract from "./travelContract.mjs";

const MOST_LIST_BYTES = 4_000_000;
const MOST_BYTES = 100_000;

/** No usable answer came. It says nothing about whether the partner acted. */
export class PartnerFailure extends Error {
  name = "PartnerFailure";
}

/** One partner's side of docs/travel-partners.md. Each call gives a checked answer or a PartnerFailure. */
export function createTravelPartner({ id, name, url, key, modes }, { travelDeadlineMs }) {
  const http = axios.create({
    baseURL: url,
    headers: { Authorization: `Bearer ${key}` },
    maxContentLength: MOST_BYTES,
    maxRedirects: 0
  });

  async function ask(answer, request) {
    try {
      // A signal bounds the whole call, where a timeout would let an answer trickle in for ever.
      const { data } = await http({ ...request, signal: AbortSignal.timeout(travelDeadlineMs) });
      return answer.parse(data);
    } catch (error) {
      throw new PartnerFailure(
        `${id}: ${error.response?.status ?? error.code ?? "answer breaks the contract"}`
      );
    }
  }

  /** One bad row does not hide the rest, but a list of nothing else is no answer. */
  function soundRows(rows, schema) {
    const sound = rows.flatMap((row) => schema.safeParse(row).data ?? []);
    if (rows.length && !sound.length) throw new PartnerFailure(`${id}: every row breaks the contract`);
    return sound;
  }

  return {
    id,
    name,
    modes,
    async locations(mode) {
      const request = { url: "/locations", params: { mode }, maxContentLength: MOST_LIST_BYTES };
      return soundRows((await ask(contract.locationsAnswer, request)).locations, contract.location);
    },
    async search(search) {
      const request = { method: "POST", url: "/search", data: search, maxContentLength: MOST_LIST_BYTES };
      return soundRows((await ask(contract.searchAnswer, request)).results, contract.resultFor(search.mode));
    },
    price: async (mode, optionId) =>
      (await ask(contract.priceAnswer(mode), { method: "POST", url: "/price", data: { optionId } })).result,
    order: (orderId, data) => ask(contract.orderAnswer, { method: "PUT", url: `/orders/${orderId}`, data }),
    status: (orderId) => ask(contract.statusAnswer, { url: `/orders/${orderId}` }),
    cancellation: (orderId) => ask(contract.cancellationAnswer, { url: `/orders/${orderId}/cancellation` }),
    cancel: (orderId, refund) =>
      ask(contract.orderAnswer, { method: "POST", url: `/orders/${orderId}/cancel`, data: { refund } })
  };
}
