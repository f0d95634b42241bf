import { newRider } from "../support/riders.mjs";
import { takeRide } from "../support/rides.mjs";
import { expect, test } from "./support/fixtures.mjs";

// Hindi is the heavier of the two languages.
test.use({ locale: "hi-IN" });

/** Holds the map back until `ready` shows, and gives the kB that came over the wire by then. */
async function weighBeforeMap(page, url, ready) {
  const requests = [];
  page.on("request", (request) => requests.push(request));
  let releaseMap;
  const released = new Promise((resolve) => (releaseMap = resolve));
  await page.route("**/assets/TripMap-*", (route) => released.then(() => route.continue()));

  const mapAsked = page.waitForRequest("**/assets/TripMap-*");
  await page.goto(url, { waitUntil: "commit" });
  await mapAsked;
  await expect(ready).toBeVisible();
  const bytes = await page.evaluate(() =>
    performance.getEntries().reduce((sum, { encodedBodySize = 0 }) => sum + encodedBodySize, 0)
  );

  const tile = page.waitForResponse("**/api/tiles/**");
  releaseMap();
  expect((await tile).ok()).toBe(true);
  const foreign = requests
    .map((request) => request.url())
    .filter((asked) => new URL(asked).origin !== new URL(url).origin);
  test.info().annotations.push({ type: "kB", description: String(bytes / 1000) });
  return { kB: bytes / 1000, foreign };
}

test("the website's first screen needs at most 130 kB, all from this server", async ({ backend, page }) => {
  const { kB, foreign } = await weighBeforeMap(
    page,
    backend.url,
    page.getByRole("combobox", { name: "पिकअप" })
  );
  expect(kB).toBeGreaterThan(50);
  expect(kB).toBeLessThanOrEqual(130);
  expect(foreign).toEqual([]);
});

test("the shared trip needs at most 90 kB, and only the driver's photo from elsewhere", async ({
  backend,
  page
}) => {
  const rider = await newRider(backend);
  const { ride } = await takeRide(backend, rider, { until: "started" });
  const { url } = await rider.post(`/bookings/${ride.id}/share`);
  const { kB, foreign } = await weighBeforeMap(page, url, page.getByText("KA 01 AB 1234"));
  expect(kB).toBeGreaterThan(50);
  expect(kB).toBeLessThanOrEqual(90);
  expect(foreign).toEqual([ride.driver.photoUrl]);
});
