import { beforeAll, expect, test } from "vitest";
import { newRider } from "../../../../test/support/riders.mjs";
import { faults, searches } from "../../../../test/support/travel.mjs";
import { useTravelBackend } from "../../../../test/support/travelBackend.mjs";

const { backend, partners } = useTravelBackend();
let rider;
beforeAll(async () => {
  rider = await newRider(backend);
});

const search = (mode, changes) => rider.post("/travel/search", { ...searches[mode], ...changes });
const sellersOf = (results) => [...new Set(results.map(({ partnerName }) => partnerName))].sort();

test.each([
  ["flight", "Bangalore", "BLR"],
  ["flight", "  bengaluru ", "BLR"],
  ["flight", "blr", "BLR"],
  ["flight", "Banglore", "BLR"],
  ["flight", "Mangalore", "IXE"],
  ["flight", "Bengaluru (BLR)", "BLR"],
  ["flight", "bomb", "BOM"],
  ["flight", "दिल्ली", "DEL"],
  ["flight", "", "BLR"],
  ["train", "madras", "MAS"],
  ["train", "sc", "SC"],
  ["bus", "BLR", "INBLR"],
  ["hotel", "new-delhi", "INDEL"]
])("%s places for %j begin with %s", async (mode, q, code) => {
  expect((await rider.get("/travel/locations", { mode, q })).locations[0].code).toBe(code);
});

test("a flight that several partners sell shows once, at its lowest price", async () => {
  const { results, partial } = await search("flight");
  const prices = results.map(({ options }) => options[0].price);
  expect(partial).toBe(false);
  expect(prices).toEqual(prices.toSorted((a, b) => a - b));
  expect(results).toHaveLength(16);
  expect(results.filter(({ partnerName }) => partnerName === "Raahi Trips")).toHaveLength(5);
});

test("partners are asked side by side", async () => {
  const waiting = [];
  partners.intercept({
    search: ({ answer }) =>
      new Promise((resolve) => {
        if (waiting.push(() => resolve(answer())) === 3) waiting.forEach((release) => release());
      })
  });
  expect((await search("flight")).partial).toBe(false);
});

test.each(Object.keys(faults))("the others' results show when one partner is %s", async (fault) => {
  partners.intercept({
    search: (call) => (call.partnerId === "raahi" ? faults[fault](call) : call.answer())
  });
  const { results, partial } = await search("flight");
  expect([partial, sellersOf(results)]).toEqual([true, ["Pankh Travel", "Sarathi Tickets"]]);
});

test("when no partner answers, the rider is not told that nothing runs", async () => {
  partners.intercept({ search: faults.down });
  await expect(search("flight")).rejects.toMatchObject({ status: 503, code: "partnerSilent" });
});

test.each([
  ["train", "a price below zero", (row) => ({ options: [{ ...row.options[0], price: -1 }] })],
  ["train", "an arrival before its departure", () => ({ endAt: "2027-01-01T00:00:00Z" })],
  ["train", "another day", () => ({ startAt: "2027-01-14T10:00:00Z" })],
  ["train", "another destination", (row) => ({ to: { ...row.to, code: "HWH" } })],
  ["train", "text that cannot be stored", () => ({ operator: "Mail\0" })],
  ["hotel", "a picture that is no web address", () => ({ pictures: ["file:///picture.png"] })]
])("a %s with %s is left out alone", async (mode, _, spoil) => {
  const whole = await search(mode);
  partners.intercept({
    search({ partnerId, answer }) {
      const [first, ...rest] = answer().results;
      return { results: [partnerId === "pankh" ? first : { ...first, ...spoil(first) }, ...rest] };
    }
  });
  expect((await search(mode)).results).toHaveLength(whole.results.length - 1);
});

test("today's search leaves out what has departed", async () => {
  const { results } = await search("bus", { date: "2027-01-11" });
  expect(results.length).toBeGreaterThan(0);
  expect(results.filter(({ startAt }) => new Date(startAt) <= backend.clock.now())).toEqual([]);
});

test.each([
  ["flight", { to: " blr" }, "to", "other than"],
  ["flight", { date: "2027-01-10" }, "date", "from today"],
  ["flight", { date: "2027-02-30" }, "date", "from today"],
  ["flight", { passengers: 10 }, "passengers", "9 passengers"],
  ["hotel", { checkOut: "2027-01-15" }, "checkOut", "30 nights"],
  ["hotel", { checkOut: "2027-02-15" }, "checkOut", "30 nights"],
  ["hotel", { rooms: 6, guests: 6 }, "rooms", "5 rooms"],
  ["hotel", { rooms: 3 }, "guests", "Each room"]
])("a %s search with %j is refused at its field", async (mode, changes, field, words) => {
  await expect(search(mode, changes)).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.stringContaining(words) }
  });
});

test("a mode with no partner is unavailable", async ({ onTestFinished }) => {
  const { travelPartners } = backend.services.gateways;
  const trainSeller = travelPartners.shift();
  onTestFinished(() => travelPartners.unshift(trainSeller));
  expect(await rider.get("/travel/modes")).toEqual({ modes: ["flight", "bus", "hotel"] });
  await expect(search("train")).rejects.toMatchObject({ code: "modeUnavailable" });
});
