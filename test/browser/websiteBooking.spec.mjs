import { MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { newRider } from "../support/riders.mjs";
import { addPromo } from "../support/rides.mjs";
import { radio } from "./support/booking.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { choosePlace, enterCode, expectFinished, openSite } from "./support/website.mjs";

test.use({ viewport: { width: 1280, height: 800 } });

const confirmButton = (page) => page.getByRole("button", { name: /^Confirm/ });
const callerOf = async (page, backend) => backend.as(await page.evaluate(() => localStorage["payana.rider"]));

async function bookedRide(page, backend) {
  await expect(page.getByRole("heading", { name: /^Booked for/ })).toBeVisible();
  return (await callerOf(page, backend)).get(new URL(page.url()).pathname);
}

test("a visitor books an airport run by keyboard alone, and it appears in the app", async ({
  backend,
  openApp,
  page,
  shot
}) => {
  const { keyboard } = page;
  async function tabTo(control) {
    for (let presses = 0; presses < 20; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await keyboard.press("Tab");
    }
    await expect(control).toBeFocused();
  }
  const typeIn = (control, text) => tabTo(control).then(() => keyboard.type(text));

  await openSite(page, backend);
  await typeIn(page.getByLabel("Pickup"), "mg road\n");
  await typeIn(page.getByLabel("Destination"), "kempegowda airport\n");
  await typeIn(page.getByLabel("Day"), "Tom");
  await typeIn(page.getByLabel("Time"), "0430A");
  await tabTo(radio(page, /^Mini/));
  await keyboard.press("ArrowDown");
  await expect(confirmButton(page)).toBeEnabled();
  const offered = await confirmButton(page).textContent();
  await expectFinished(page);
  await shot("site-fares");
  await typeIn(confirmButton(page), "\n");

  await typeIn(page.getByLabel("Mobile number"), "98450\n");
  await expect(page.getByRole("alert")).toHaveText("Enter a 10-digit Indian mobile number.");
  await keyboard.type(" 77123\n");
  await enterCode(page, backend, "+919845077123");
  await typeIn(page.getByLabel("Full name"), "Asha Rao");
  await expectFinished(page);
  await shot("site-profile");
  await typeIn(page.getByLabel("Email"), "asha@example.com\n");

  const ride = await bookedRide(page, backend);
  expect(ride).toMatchObject({ vehicleClass: "prime", scheduledAt: "2027-01-11T23:00:00.000Z" });
  expect(offered.replace(",", "")).toBe(`Confirm Prime · ₹${ride.estimateFare / 100}`);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Booked for Tue 12 Jan, 04:30");

  const rider = await callerOf(page, backend);
  await openApp({ rider: { ...rider, user: await rider.get("/me") }, path: "/bookings" });
  await expect(page.getByText("Taxi to Kempegowda International Airport")).toBeVisible();
});

test("a rider books a rental with stops, a round trip for six and a hired driver", async ({
  backend,
  page,
  shot
}) => {
  await addPromo(backend, { code: "WELCOME", flat: 100_00 });
  const rider = await newRider(backend);
  await openSite(page, backend, { rider });
  const bookAnother = () => page.getByRole("link", { name: "Book", exact: true }).click();

  await radio(page, "Rental").check();
  await radio(page, "8 h / 80 km").check();
  await choosePlace(page, "Pickup", "MG Road");
  for (const stop of ["Indiranagar", "Majestic", "Nexus Mall"]) await choosePlace(page, "Add a stop", stop);
  await page.getByRole("button", { name: "Remove Majestic" }).click();
  await page.getByLabel("Promo code").fill("welcom");
  await page.getByRole("button", { name: "Apply" }).click();
  await expect(page.getByRole("alert")).toContainText("We don't know that promo code");
  await page.getByLabel("Promo code").fill(" welcome");
  await page.getByRole("button", { name: "Fare details" }).click();
  await expect(page.getByRole("row", { name: "Discount · WELCOME −₹100" })).toBeVisible();
  await expect(page.getByRole("row", { name: "Total ₹1,700" })).toBeVisible();
  await shot("site-fare-details");
  await page.keyboard.press("Escape");
  await expect(page.getByRole("button", { name: "Fare details" })).toBeFocused();
  await confirmButton(page).click();
  expect(await bookedRide(page, backend)).toMatchObject({
    rentalPackage: "8h80km",
    stops: [{ label: "Indiranagar" }, { label: "Nexus Mall" }],
    estimateFare: 1700_00
  });

  await bookAnother();
  await choosePlace(page, "Pickup", "Koramangala");
  await choosePlace(page, "Destination", "Mysuru");
  await page.getByRole("button", { name: "Switch to Outstation" }).click();
  await radio(page, "Round trip").check();
  await page.getByRole("button", { name: "See fares" }).click();
  await expect(page.getByLabel("Return day")).toBeFocused();
  await expect(page.getByLabel("Return day")).toHaveAccessibleDescription("Choose when you will start back.");
  await page.getByLabel("Return day").selectOption("Thu 14 Jan");
  await page.getByLabel("Riders").selectOption("6");
  await expect(page.getByRole("alert")).toHaveText("Mini has 5 seats, too few for 6 riders.");
  await expect(confirmButton(page)).toBeDisabled();
  await shot("site-round-trip");
  await radio(page, /^SUV/).check();
  await confirmButton(page).click();
  expect(await bookedRide(page, backend)).toMatchObject({
    tripWay: "roundTrip",
    returnAt: "2027-01-14T12:30:00.000Z",
    vehicleClass: "suv",
    partySize: 6
  });

  await bookAnother();
  await radio(page, "Hired driver").check();
  await radio(page, "Automatic").check();
  await choosePlace(page, "Pickup", "Indiranagar");
  await choosePlace(page, "Destination", "Whitefield");
  await page.getByLabel("Expected hours").selectOption("4");
  await page.getByLabel("Your car (optional)").fill("Red Nexon");
  await expect(confirmButton(page)).toHaveText("Confirm driver · ₹580");
  await shot("site-hire");

  await backend.advance((limits.quoteMinutes + 1) * MINUTE);
  const refreshed = ["estimate?*", "me"].map((call) => page.waitForResponse(`**/api/${call}`));
  await confirmButton(page).click();
  await expect(page.getByRole("alert")).toContainText("Check the new fare and confirm again.");
  await Promise.all(refreshed);

  await rider.post("/auth/sign-out", { everywhere: true });
  await confirmButton(page).click();
  await expect(page.getByRole("alert")).toHaveText("Please sign in again.");
  await confirmButton(page).click();
  await page.getByLabel("Mobile number").fill(rider.user.phone);
  await page.keyboard.press("Enter");
  await enterCode(page, backend, rider.user.phone);
  expect(await bookedRide(page, backend)).toMatchObject({
    kind: "driverHire",
    transmission: "automatic",
    hours: 4,
    riderCar: "Red Nexon"
  });
});

test("an invited visitor joins by email, and a lost answer books only one ride", async ({
  backend,
  page,
  shot
}) => {
  const friend = await newRider(backend);
  const { referralCode } = friend.user;
  await openSite(page, backend, { path: `/r/${referralCode.toLowerCase()}.` });
  await expect(page.getByRole("link", { name: "Open the Payana app" })).toHaveAttribute(
    "href",
    `payana://r/${referralCode}`
  );
  await expectFinished(page);
  await shot("site-referral");
  await page.getByRole("link", { name: "Continue on the website" }).click();

  await page.getByRole("group", { name: "Map" }).click();
  await expect(page.getByTestId("map-pickup")).toBeVisible();
  await choosePlace(page, "Destination", "Whitefield");
  await confirmButton(page).click();
  await page.getByRole("button", { name: "Use email instead" }).click();
  await page.getByLabel("Email").fill(" Meera@Example.com");
  await page.getByRole("button", { name: "Send code" }).click();
  await enterCode(page, backend, "meera@example.com");
  await expect(page.getByLabel("Referral code")).toHaveValue(referralCode);
  await page.getByLabel("Full name").fill("Meera Iyer");
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByLabel("Mobile number", { exact: true }).fill("098450-77124");
  await page.getByRole("button", { name: "Send code" }).click();

  await page.route("**/api/bookings", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await enterCode(page, backend, "+919845077124");
  await expect(page.getByRole("alert")).toContainText("We can't reach Payana");
  await page.reload();
  await confirmButton(page).click();

  const ride = await bookedRide(page, backend);
  const meera = await callerOf(page, backend);
  expect((await meera.get("/bookings")).bookings).toMatchObject([{ id: ride.id }]);
  expect(await meera.get("/me")).toMatchObject({ phone: "+919845077124", referredBy: friend.user.id });
});
