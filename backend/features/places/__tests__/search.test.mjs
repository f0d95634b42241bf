import { limits } from "@payana/common/limits.js";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { times } from "../../../../test/support/caller.mjs";
import { sql } from "../../../db/sql.mjs";

const backend = useBackend({ demoMap: true });
const AIRPORT = "Kempegowda International Airport";

const search = async (q, near = "12.97,77.59") => (await backend.as().get("/places", { q, near })).places;
const reverse = (at, headers) => backend.as().get("/places/reverse", { at }, headers);

describe.each(
  Object.entries({
    typos: {
      indranagar: "Indiranagar",
      koramnagala: "Koramangala",
      loramangala: "Koramangala",
      "pheonix mall": "Phoenix Marketcity"
    },
    spellings: { yesvantpura: "Yeshwanthpur", marathalli: "Marathahalli", "kuban park": "Cubbon Park" },
    "spacing and punctuation": {
      "  INDIRA  nagar ": "Indiranagar",
      "lal bagh": "Lalbagh Botanical Garden",
      hsrlayout: "HSR Layout",
      manyatatechpark: "Manyata Tech Park",
      "M.G. Road": "MG Road",
      "st johns": "St. John's Hospital"
    },
    abbreviations: {
      "mg rd": "MG Road",
      "100ft rd": "100 Feet Road",
      orr: "Outer Ring Road",
      "e city": "Electronic City"
    },
    "old and other names": {
      mysore: "Mysuru",
      "bengaluru palace": "Bangalore Palace",
      "bangalore airport": AIRPORT,
      "forum mall": "Nexus Mall"
    },
    "unfinished words": {
      koram: "Koramangala",
      kormang: "Koramangala",
      "electronic c": "Electronic City",
      airp: AIRPORT
    },
    "kinds of place": {
      airport: AIRPORT,
      "indiranagar metro": "Indiranagar Metro Station",
      "hospital in koramangala": "St. John's Hospital"
    },
    addresses: {
      "majestic, bangalore": "Majestic",
      "koramangala bengaluru india": "Koramangala",
      "Flat 402, Zorblax Towers, Domlur, Bengaluru": "Domlur",
      "Orion Mall, Rajajinagar, Bengaluru, Karnataka 560055, India": "Orion Mall"
    },
    "scripts that the map has": { ಜಯನಗರ: "Jayanagar", "हवाई अड्डा": AIRPORT },
    "scripts that the map lacks": {
      "इलेक्ट्रॉनिक सिटी": "Electronic City",
      "एचएसआर लेआउट": "HSR Layout",
      "ಎಂ.ಜಿ. ರಸ್ತೆ": "MG Road",
      கோரமங்களா: "Koramangala",
      మారతహళ్లి: "Marathahalli",
      জয়নগর: "Jayanagar"
    }
  })
)("search understands %s", (_, meanings) => {
  test.each(Object.entries(meanings))("%s is %s", async (query, label) => {
    expect((await search(query))[0].label).toBe(label);
  });
});

test("a result has its category, locality and position, also without `near`", async () => {
  const { places } = await backend.as().get("/places", { q: "garuda" });
  expect(places[0]).toEqual({
    label: "Garuda Mall",
    category: "shopping",
    locality: "Ashok Nagar, Bengaluru",
    lat: 12.9702,
    lng: 77.6097
  });
});

test("of namesakes the nearest comes first, unless an area is typed, and no two rows read the same", async () => {
  const inMysuru = await search("2nd cross", "12.305,76.655");
  expect(inMysuru[0]).toMatchObject({ label: "2nd Cross Road", locality: "Mysuru" });
  expect(new Set(inMysuru.map(({ label, locality }) => label + locality)).size).toBe(inMysuru.length);
  expect((await search("2nd cross whitefield"))[0]).toMatchObject({
    label: "2nd Cross Road",
    locality: "Whitefield, Bengaluru"
  });
});

test("nonsense finds nothing, and no text breaks the search", async () => {
  for (const q of ["", "  ", "%_\\", "xyzzy plugh", "constructor"]) expect(await search(q)).toEqual([]);
  const indian = fc.integer({ min: 0x900, max: 0xd7f }).map((code) => String.fromCodePoint(code));
  const texts = fc.string({
    unit: fc.oneof(indian, fc.string({ unit: "grapheme", maxLength: 1 }), fc.string({ maxLength: 3 }))
  });
  await fc.assert(fc.asyncProperty(texts, async (q) => (await search(q)).length <= 8));
});

test("a long query or a bad position is refused by name", async () => {
  await expect(search("a".repeat(limits.label + 1))).rejects.toMatchObject({
    status: 400,
    fields: { q: expect.any(String) }
  });
  await expect(search("hsr", "here")).rejects.toMatchObject({
    status: 400,
    fields: { near: expect.any(String) }
  });
});

test("a pin is named after its place, its road or what is near, and keeps its position", async () => {
  expect(await reverse("12.9703,77.6098")).toEqual({
    label: "Garuda Mall",
    locality: "Ashok Nagar, Bengaluru",
    lat: 12.9703,
    lng: 77.6098
  });
  expect((await reverse("12.651,77.2")).label).toBe("Mysuru Road");
  expect((await reverse("12.6525,77.2")).label).toBe("Near Mysuru Road");
  expect((await reverse("12.6525,77.2", { "accept-language": "hi" })).label).toBe("Mysuru Road के पास");
  expect((await reverse("12.658,77.2")).label).toBe("Pinned location");
  await expect(reverse("28.61,77.21")).rejects.toMatchObject({ status: 422, code: "areaNotServed" });
});

test("a crowd of searches holds one connection, and its excess is told when to come back", async () => {
  let calls;
  await backend.db.transaction(async (tx) => {
    await tx.row(sql`lock table maps`);
    calls = times(230, () => fetch(`${backend.url}/api/places?q=hsr`));
    const shed = await Promise.race(calls);
    expect([shed.status, shed.headers.get("retry-after")]).toEqual([503, "2"]);
    const waiting = sql`
      select count(*) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => backend.db.row(waiting), { timeout: 10_000 }).toEqual({ count: 1 });
  });
  expect((await Promise.all(calls)).filter(({ ok }) => ok).length).toBeGreaterThanOrEqual(200);
});
