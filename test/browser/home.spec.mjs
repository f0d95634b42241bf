import { metresBetween } from "@payana/common/geo.js";
import { openRouter } from "../../backend/features/routing/router.mjs";
import { newRider } from "../support/riders.mjs";
import { mgRoad, serveRide } from "../support/rides.mjs";
import { button, fillPlace, openedRide, radio, searchFor } from "./support/booking.mjs";
import { expect, expectAccessible, test } from "./support/fixtures.mjs";

test.use({ backendOptions: { openRouter } });

test("acceptance 2: with location denied a banner shows and the pickup can be typed", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const page = await openApp({ rider });
  await expect(page.getByText("Location is off. Type your pickup below.")).toBeVisible();
  await expectAccessible(page);
  await shot("home-denied");

  await button(page, "Pickup: Enter pickup").click();
  await page.getByLabel("Search for a place").fill("zzqqxx");
  await expect(page.getByText("No place by that name")).toBeVisible();
  await searchFor(page, "Koramangala", "kormangla");
  await expect(button(page, "Pickup: Koramangala")).toBeVisible();

  await button(page, /^Destination:/).click();
  await button(page, "Choose on the map").click();
  await expect(button(page, "Use this place")).toBeEnabled();
  const renamed = page.waitForResponse("**/places/reverse?*");
  await page.mouse.move(200, 150);
  await page.mouse.down();
  await page.mouse.move(200, 550, { steps: 3 });
  // The hand slows before it lets go, or the map would be flung.
  await page.mouse.move(200, 560, { steps: 10 });
  await page.mouse.up();
  await renamed;
  await shot("pin");
  await button(page, "Use this place").click();
  await button(page, /^Confirm Mini · ₹/).click();

  const { pickup, destination } = await openedRide(page, rider);
  expect(pickup.label).toBe("Koramangala");
  expect(destination.lat).toBeGreaterThan(pickup.lat);
  expect(metresBetween(pickup, destination)).toBeGreaterThan(500);
});

test("a ride under way is there on reopening, and repeating it takes two taps", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  await rider.post("/me/places", {
    kind: "home",
    place: { lat: 12.9733, lng: 77.6405, label: "Indiranagar" }
  });
  const page = await openApp({ rider, at: mgRoad });
  await expect(button(page, "Pickup: MG Road Metro Station")).toBeVisible();
  await button(page, /^Destination:/).click();
  await expect(button(page, /^Current location/)).toBeVisible();
  await shot("place-suggestions");
  await page.getByLabel("Search for a place").fill("mall");
  await expect(button(page, /^Nexus Mall Koramangala, Bengaluru 4.6 km/)).toBeVisible();
  await expectAccessible(page);
  await shot("place-search");
  await button(page, /^Nexus Mall/).click();
  await radio(page, "Prime").click();
  await expect(page.getByText(/km · \d+ min/)).toBeVisible();
  await shot("taxi");
  await button(page, /^Confirm Prime · ₹/).dblclick();
  const first = await openedRide(page, rider);

  await button(page, "Back").click();
  await expect(button(page, "Finding your driver Taxi to Nexus Mall")).toBeVisible();
  await shot("home-riding");
  await page.reload();
  expect((await openedRide(page, rider)).id).toBe(first.id);
  await serveRide(backend, rider, first, { until: "paid" });
  await expect(page.getByText("Paid", { exact: true })).toBeVisible();
  await button(page, "Back").click();
  await shot("home");

  await button(page, "Ride to Nexus Mall").click();
  await button(page, /^Confirm Prime · ₹/).click();
  const { pickup, destination } = first;
  expect(await openedRide(page, rider)).toMatchObject({
    status: "searching",
    vehicleClass: "prime",
    pickup,
    destination
  });
  expect((await rider.get("/bookings")).bookings).toHaveLength(2);
});

test("a device outside the map is offered the service's city", async ({ backend, openApp, shot }) => {
  const delhi = { lat: 28.6139, lng: 77.209 };
  const rider = await newRider(backend);
  await rider.post("/me/places", { kind: "work", place: { ...delhi, label: "Connaught Place" } });
  const page = await openApp({ rider, at: delhi });
  await expect(page.getByText("You can book a pickup in Bengaluru.")).toBeVisible();
  await shot("home-outside");

  await button(page, "Ride to Work").click();
  await expect(button(page, "Choose a pickup")).toBeVisible();
  await fillPlace(page, "Pickup", "Nexus Mall");
  await expect(page.getByText("We don't serve this area yet")).toBeVisible();
  await expect(button(page, "Confirm Mini")).toBeDisabled();
});
