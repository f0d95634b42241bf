import { encodePath, movedBy } from "@payana/common/geo.js";
import { expect, test } from "vitest";
import { kmSouth, mgRoad } from "../../../../test/support/rides.mjs";
import { guide } from "../guidance.mjs";

test("a stop 500 m from the nearest road is reached at the end of its route", async () => {
  const routeEnd = kmSouth(2);
  const ride = {
    ...routeEnd,
    status: "started",
    bookingType: "rental",
    stops: [movedBy(routeEnd, { east: 500 })],
    placesReached: 0,
    route: { polyline: encodePath([mgRoad, routeEnd]), seconds: 300 },
    fixes: []
  };
  expect(await guide(ride, { now: new Date() })).toMatchObject({ placesReached: 1 });
});
