import { MINUTE, SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { lastMessage, newRider } from "../support/riders.mjs";
import { kmSouth, mgRoad, takeRide } from "../support/rides.mjs";
import { newRiderWithContact, raiseSos } from "../support/safety.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { expectFinished } from "./support/website.mjs";

test.beforeEach(({ page }) => page.clock.install());

const nextPoll = (page) => page.clock.fastForward(limits.pollSeconds * SECOND);

test("a shared trip follows the car, turns stale without a signal, and ends with nothing left", async ({
  backend,
  context,
  page,
  shot
}) => {
  const rider = await newRider(backend, { name: "<b>Asha</b>" });
  const { driver, ride } = await takeRide(backend, rider, { until: "started", name: "<img src=x> Ravi" });
  const { url, token } = await rider.post(`/bookings/${ride.id}/share`);
  const referrers = [];
  page.on("request", (request) => referrers.push(request.headers().referer));
  await page.goto(`${url}.`);

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("<b>Asha</b>'s trip");
  for (const text of ["<img src=x> Ravi", "KA 01 AB 1234", /^Live$/])
    await expect(page.getByText(text)).toBeVisible();
  const carTop = async () => (await page.getByTestId("map-car").boundingBox()).y;
  const setOff = await carTop();

  await driver.drive([mgRoad, kmSouth(4)], 10);
  await nextPoll(page);
  await expect(page.getByText("Arriving in 15 min")).toBeVisible();
  await expect.poll(carTop).toBeGreaterThan(setOff + 20);
  await expect(page.locator(".map-route")).toBeAttached();
  await expectFinished(page);
  await shot("shared-trip");

  await context.setOffline(true);
  await page.clock.fastForward(2 * MINUTE);
  await expect(page.getByText("Stale · 2 min ago")).toBeVisible();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByTestId("map-car")).toHaveAttribute("data-stale", "true");
  await expect(page.getByText("Arriving in")).toBeHidden();
  await context.setOffline(false);

  await driver.act(ride, "complete");
  await nextPoll(page);
  await expect(page.getByRole("main")).toHaveText("Trip ended");
  await shot("shared-ended");
  expect(referrers.join()).not.toContain(token);
});

test("an SOS link outlives the trip, and then follows the rider's phone", async ({ backend, page, shot }) => {
  const rider = await newRiderWithContact(backend);
  const { driver, ride } = await takeRide(backend, rider, { until: "started" });
  await raiseSos(rider, { bookingId: ride.id });
  await page.goto(/http\S+/.exec((await lastMessage(backend, rider.contact.phone)).text)[0]);

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Asha asked for help");
  await expect(page.getByRole("link", { name: "Call 112" })).toBeInViewport();
  await expect(page.getByTestId("map-car")).toBeVisible();
  await expectFinished(page);
  await shot("shared-sos");

  await driver.act(ride, "complete");
  await rider.post("/support/position", kmSouth(2));
  await nextPoll(page);
  await expect(page.getByText("The map shows where Asha's phone is.")).toContainText("12.95751, 77.60680");
  await expect(page.getByTestId("map-person")).toBeInViewport();
  await expect(page.getByTestId("map-car")).toBeHidden();
  await shot("shared-sos-after");
});
