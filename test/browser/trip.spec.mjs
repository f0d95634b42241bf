import { after, HOUR, MINUTE } from "@payana/common/durations.js";
import { newDriver } from "../support/drivers.mjs";
import { newRider } from "../support/riders.mjs";
import { bookRide, kmSouth, mgRoad, reread, serveRide, takeRide } from "../support/rides.mjs";
import { button } from "./support/booking.mjs";
import { expect, expectAccessible, test } from "./support/fixtures.mjs";

const heading = (page, name) => page.getByRole("heading", { name });
const otpDigits = (page) => page.getByRole("group", { name: /^OTP/ });

async function openRide({ backend, openApp }, options) {
  const rider = await newRider(backend);
  const { driver, ride } = await takeRide(backend, rider, options);
  return { rider, driver, ride, page: await openApp({ rider, path: `/ride/${ride.id}` }) };
}

test("acceptance 5: an assigned booking shows the driver's photo, the plate and a 4-digit OTP", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const booked = await bookRide(rider);
  const page = await openApp({ rider, path: `/ride/${booked.id}` });
  await expect(page.getByRole("progressbar", { name: "Searching" })).toBeVisible();
  await shot("searching");

  const { driver, ride } = await serveRide(backend, rider, booked, { until: "assigned" });
  await expect(heading(page, "Ravi is 3 min away")).toBeVisible();
  await expect(page.getByRole("img", { name: "Photo of Ravi Kumar" })).toHaveJSProperty("naturalWidth", 600);
  await expect(page.getByText("KA 01 AB 1234")).toBeVisible();
  await expect(otpDigits(page)).toHaveText(ride.otp);
  await expectAccessible(page);
  await shot("trip-assigned");

  await button(page, "Enlarge the driver's photo").click();
  await expect(page.getByText("Face verified Mon 11 Jan, 12:00")).toBeVisible();
  await shot("trip-photo");

  await driver.act(ride, "cancel");
  await expect(heading(page, "Finding another driver")).toBeVisible();
  await backend.advance(2 * MINUTE);
  await expect(page.getByText("No driver available")).toBeVisible();
  await shot("no-driver");
});

test("acceptance 6: the right OTP starts the trip and hides Cancel", async ({ backend, openApp, shot }) => {
  const { page, driver, ride } = await openRide({ backend, openApp }, { until: "assigned" });
  await expect(button(page, "Cancel ride")).toBeVisible();
  await driver.report(mgRoad);
  await driver.act(ride, "start", { otp: await otpDigits(page).textContent() });

  await expect(page.getByRole("progressbar", { name: "Trip progress" })).toHaveAttribute(
    "aria-valuetext",
    "Started"
  );
  await expect(heading(page, "25 min to Bannerghatta Road")).toBeVisible();
  await expect(button(page, "Cancel ride")).toBeHidden();
  await shot("trip-started");

  await button(page, "My trip has ended").click();
  await button(page, "Yes, it has ended").click();
  await expect(page.getByText("We have noted when your trip ended.")).toBeVisible();
});

test("acceptance 8: choosing QR shows the driver's code, and the driver's confirmation shows Paid", async ({
  backend,
  openApp,
  shot
}) => {
  const { page, rider, driver, ride } = await openRide({ backend, openApp }, { until: "completed" });
  await expect(page.getByText("Exactly your estimate")).toBeVisible();
  await page.getByRole("radio", { name: "QR code" }).click();
  await expect(page.getByRole("img", { name: "Ravi's payment QR code" })).not.toHaveJSProperty(
    "naturalWidth",
    0
  );
  await expect(page.getByText("Waiting for Ravi to confirm")).toBeVisible();
  await expectAccessible(page);
  await shot("pay");

  await driver.act(ride, "payment", { method: "qr" });
  await expect(page.getByText("Paid", { exact: true })).toBeVisible();
  await shot("receipt");

  await button(page, "Rate your trip").click();
  await button(page, "Send rating").click();
  await expect(page.getByText("Give between 1 and 5 stars.")).toBeVisible();
  await page.getByRole("radio", { name: "4 stars" }).click();
  await page.getByLabel("Comment (optional)").fill("Smooth drive");
  await shot("rate");
  await button(page, "Send rating").click();
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
  expect((await reread(rider, ride)).rating).toMatchObject({ stars: 4, comment: "Smooth drive" });
});

test("a whole ride works on the poll alone, and offline Trip keeps the OTP and turns stale", async ({
  backend,
  openApp,
  page,
  shot
}) => {
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.clock.install();
  const rider = await newRider(backend);
  const ride = await bookRide(rider);
  await openApp({ rider, path: `/ride/${ride.id}` });
  const afterPoll = (locator) => page.clock.fastForward(5000).then(() => expect(locator).toBeVisible());
  await expect(heading(page, "Finding your driver")).toBeVisible();

  const driver = await newDriver(backend, { at: mgRoad });
  await driver.act(ride, "accept");
  await driver.act(ride, "arrive");
  await afterPoll(heading(page, "Ravi has arrived"));
  const { otp } = await reread(rider, ride);
  await page.waitForFunction(() => localStorage.getItem("payana.cache")?.includes('"action":"arrive"'));

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(otpDigits(page)).toHaveText(otp);
  await expect(page.getByText("KA 01 AB 1234")).toBeVisible();
  await page.clock.fastForward(31_000);
  await expect(page.getByText("The driver's position is stale. Last seen at 12:00.")).toBeVisible();
  await shot("trip-offline");

  await page.unroute("**/api/**");
  await driver.act(ride, "start", { otp });
  await driver.drive([mgRoad, kmSouth(5)], 10);
  await afterPoll(page.getByText("₹130 so far"));
  await expect(page.getByText("position is stale")).toBeHidden();

  await driver.drive([kmSouth(5), kmSouth(10)], 10);
  await driver.act(ride, "complete");
  await afterPoll(page.getByText("₹10 less than your estimate"));
  await page.getByRole("radio", { name: "Cash" }).click();
  await expect(page.getByText("Give Ravi ₹210 in cash")).toBeVisible();
  await driver.act(ride, "payment", { method: "cash" });
  await afterPoll(page.getByText("Paid", { exact: true }));
});

test("a rental shows its km and hours, with notices at 80% and 100%", async ({
  backend,
  openApp,
  page,
  shot
}) => {
  await page.clock.install();
  const { driver } = await openRide(
    { backend, openApp },
    { plan: { bookingType: "rental" }, until: "started" }
  );
  await expect(page.getByText("0 km of 40 km")).toBeVisible();

  await driver.drive([mgRoad, kmSouth(11), mgRoad, kmSouth(11)], 150);
  await page.clock.fastForward(5000);
  await expect(page.getByText("2 h 30 min of 4 h")).toBeVisible();
  await expect(page.getByText("over 80% of your package's km")).toBeVisible();

  await driver.drive([kmSouth(11), kmSouth(1)], 100);
  await page.clock.fastForward(5000);
  await expect(page.getByText(/km are used up.*no overtime charge/)).toBeVisible();
  await shot("trip-rental");
});

test("a scheduled ride reads Driver pending, shows its fare's lines and can be cancelled", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const ride = await bookRide(rider, { scheduledAt: after(backend.clock.now(), 16.5 * HOUR) });
  const page = await openApp({ rider, path: `/ride/${ride.id}` });
  await expect(page.getByText("Driver pending")).toBeVisible();
  await expect(page.getByText("Tue 12 Jan, 04:30").filter({ visible: true })).toBeVisible();
  await shot("ride-pending");

  await page.getByRole("button", { name: "₹220 estimated" }).click();
  await expect(page.getByText("₹12 a km")).toBeVisible();
  await shot("ride-fare");
  await button(page, "Close").click();

  await button(page, "Cancel ride").click();
  await button(page, "Yes, cancel").click();
  await expect(page.getByText("Ride cancelled")).toBeVisible();
  expect((await reread(rider, ride)).status).toBe("cancelled");
});
