import { metresBetween } from "@payana/common/geo.js";
import { expect, test } from "vitest";
import { openRouter } from "../../../backend/features/routing/router.mjs";
import { useBackend } from "../../../test/support/backend.mjs";
import { readTable } from "../drawDemoMap.mjs";
import { ensureDemoMap } from "../ensureDemoMap.mjs";

const backend = useBackend({ demoMap: true, openRouter });
const MG_ROAD = { lat: 12.9756, lng: 77.6063 };

test("every place of the demo map is found at its true position, and a car gets there fairly directly", async () => {
  for (const { name, lat, lng } of readTable("places.csv")) {
    const { places } = await backend.as().get("/places", { q: name });
    const place = places.slice(0, 2).find((found) => metresBetween(found, { lat: +lat, lng: +lng }) < 200);
    expect(place, name).toBeDefined();
    const { metres } = await backend.services.router.route([MG_ROAD, place]);
    expect(metres, name).toBeLessThan(1.6 * metresBetween(MG_ROAD, place) + 1000);
  }
});

test("a map that is in service is left alone", async () => {
  expect(await ensureDemoMap({ config: backend.config })).toBe(false);
});
