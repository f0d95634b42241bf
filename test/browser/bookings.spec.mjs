import { MINUTE } from "@payana/common/durations.js";
import { newRider } from "../support/riders.mjs";
import { bookRide, serveRide } from "../support/rides.mjs";
import { expect, expectAccessible, test } from "./support/fixtures.mjs";

const DAWN = "2027-01-12T04:30:00+05:30";
const OFFLINE = "You're offline. Booking is paused.";

const bookAirportRun = (rider) =>
  bookRide(rider, { scheduledAt: DAWN }, { destinationLabel: "Kempegowda International Airport" });
const airportCard = (page) => page.getByRole("button", { name: /Taxi to Kempegowda.*04:30/ });
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("acceptance 11: offline, My bookings lists its cache under a banner, even after a restart", async ({
  appUrl,
  backend,
  context,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const ride = await bookAirportRun(rider);
  const page = await openApp({ rider, path: "/profile" });
  await expect.poll(() => stored(page)).toContain("Kempegowda");

  await context.setOffline(true);
  await page.getByRole("tab", { name: "Bookings" }).click();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expect(airportCard(page)).toContainText("Driver pending");
  await expect(page.getByText("Tomorrow · Tue 12 Jan")).toBeVisible();
  await expectAccessible(page);
  await shot("bookings-offline");

  // The signal is back, but the backend is not.
  await page.route("**/api/**", (route) => route.abort());
  await context.setOffline(false);
  await page.goto(`${appUrl}/bookings`);
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expect(airportCard(page)).toContainText("Driver pending");

  await serveRide(backend, rider, ride, { until: "assigned" });
  await page.unrouteAll();
  await expect(page.getByText(OFFLINE)).toBeHidden();
  await expect(airportCard(page)).toContainText("Assigned");
});

test("a long list comes a page at a time, follows the socket and the Notifier, and is forgotten after a 401", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  for (let number = 1; number <= 22; number++) {
    const ride = await bookRide(rider, {}, { destinationLabel: `Sector ${number}, HSR Layout` });
    await rider.post(`/bookings/${ride.id}/cancel`);
    await backend.clock.advance(backend.db, 40 * MINUTE);
  }
  const page = await openApp({ rider, path: "/bookings" });
  await expect(page.getByText("Nothing coming up")).toBeVisible();

  const asked = [];
  page.on(
    "request",
    (request) => request.url().includes("/bookings?") && asked.push(new URL(request.url()).search)
  );
  await page.getByRole("radio", { name: "Past" }).click();
  await page.getByText("Taxi to Sector 22,").hover();
  await expect.poll(() => asked).toEqual(["?tab=past"]);
  await shot("bookings-past");
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText("Taxi to Sector 1,")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await page.getByRole("radio", { name: "Upcoming" }).click();
  await expect(page.getByText("Nothing coming up")).toBeVisible();
  const ride = await bookAirportRun(rider);
  await airportCard(page).click();
  await expect(page.getByRole("button", { name: /^Cancel/ })).toBeVisible();
  await serveRide(backend, rider, ride, { until: "assigned" });
  await expect(page.getByRole("status").filter({ hasText: "Your trip OTP" })).toContainText(/\d{4}/);

  await rider.post("/auth/sign-out", { everywhere: true });
  await page.reload();
  await expect(page.getByLabel("Mobile number")).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(new RegExp(`Kempegowda|Sector|Asha|${rider.token}`));
});
