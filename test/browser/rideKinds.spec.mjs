import { formatMoney } from "@payana/common/money.js";
import { newRider } from "../support/riders.mjs";
import { addPromo, mgRoad, serveRide } from "../support/rides.mjs";
import { button, fillPlace, openedRide, radio, searchFor } from "./support/booking.mjs";
import { expect, expectAccessible, pickDateTime, test } from "./support/fixtures.mjs";

/** Confirms the open form, has the ride driven, pays in cash and finds it in My bookings as `title`. */
async function rideAndPay({ backend, page, rider }, title) {
  const confirm = button(page, /^Confirm .* · ₹/);
  const offer = await confirm.textContent();
  await confirm.click();
  const { driver, ride } = await serveRide(backend, rider, await openedRide(page, rider));
  expect(offer).toContain(formatMoney(ride.estimateFare));

  await radio(page, "Cash").click();
  await driver.act(ride, "payment", { method: "cash" });
  await expect(page.getByText("Paid", { exact: true })).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Bookings" }).click();
  await radio(page, "Past").click();
  await expect(page.getByRole("button", { name: title })).toContainText(formatMoney(ride.finalFare));
  return ride;
}

async function applyPromo(page, code) {
  await button(page, /^Promo code/).click();
  await page.getByRole("textbox", { name: "Promo code" }).fill(code);
  await button(page, "Apply").click();
}

test("a 04:30 airport run is scheduled with a promo, driven and paid, and its return is booked", async ({
  backend,
  openApp,
  shot
}) => {
  await addPromo(backend, { code: "EARLY50", flat: 50_00 });
  const rider = await newRider(backend);
  const page = await openApp({ rider, at: mgRoad });
  await button(page, "Later").click();
  await page.locator("input[type^=date]").fill("2027-01-11T12:10");
  await expect(button(page, "Done")).toBeDisabled();
  await pickDateTime(page, "2027-01-12T04:30");
  await shot("taxi-empty");
  await button(page, "Choose a destination").click();
  await searchFor(page, "Kempegowda International Airport", "airport");

  await applyPromo(page, "early5");
  await expect(page.getByText("We don't know that promo code.")).toBeVisible();
  await applyPromo(page, " early50 ");
  await expect(page.getByText("EARLY50 saves you ₹50")).toBeVisible();
  await shot("taxi-scheduled");

  const ride = await rideAndPay({ backend, page, rider }, "Taxi to Kempegowda");
  expect(ride).toMatchObject({ scheduledAt: "2027-01-11T23:00:00.000Z", discount: 50_00 });

  await button(page, /^Taxi to Kempegowda/).click();
  await button(page, "Book the return").click();
  await button(page, /^Confirm Mini · ₹/).click();
  expect(await openedRide(page, rider)).toMatchObject({
    pickup: ride.destination,
    destination: ride.pickup,
    scheduledAt: null,
    discount: 0
  });
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});

test("a rental's stops are reordered and removed, and it is driven and paid", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const page = await openApp({ rider, at: mgRoad });
  await button(page, "Taxi").click();
  await radio(page, "Auto").click();
  await radio(page, "Rental").click();
  await expect(radio(page, "Auto")).toBeHidden();
  await radio(page, "8 h / 80 km").click();

  await button(page, /^Stops:/).click();
  for (const stop of ["Nexus Mall", "Cubbon Park", "Lalbagh Botanical Garden"]) {
    await button(page, "Add a stop").click();
    await searchFor(page, stop);
  }
  await shot("stops");
  await button(page, "Remove Cubbon Park").click();
  await button(page, "Visit Nexus Mall later").click();
  await button(page, "Done").click();
  await expect(button(page, "Stops: 2 stops")).toBeVisible();
  await shot("rental");

  expect(await rideAndPay({ backend, page, rider }, "Rental from MG Road")).toMatchObject({
    rentalPackage: "8h80km",
    vehicleClass: "mini",
    stops: [{ label: "Lalbagh Botanical Garden" }, { label: "Nexus Mall" }]
  });
});

test("a trip too far for the city becomes an outstation round trip, driven and paid", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const page = await openApp({ rider, at: mgRoad });
  await fillPlace(page, "Destination", "Mysuru");
  await expect(page.getByText("A city trip can be up to 60 km.")).toBeVisible();
  await shot("taxi-too-far");
  await button(page, "See Outstation fares").click();
  await radio(page, "Round trip").click();
  await button(page, "Choose a return date").click();
  await pickDateTime(page, "2027-01-11T13:00");
  await expect(page.getByText("Choose a later return.")).toBeVisible();
  await button(page, "Choose a return date").click();
  await pickDateTime(page, "2027-01-14T16:00");
  await shot("outstation");

  expect(await rideAndPay({ backend, page, rider }, "Taxi to Mysuru")).toMatchObject({
    bookingType: "outstation",
    tripWay: "roundTrip",
    returnAt: "2027-01-14T10:30:00.000Z"
  });
});

test("a driver is hired for the rider's own car, drives and is paid", async ({ backend, openApp, shot }) => {
  const rider = await newRider(backend);
  const page = await openApp({ rider, at: mgRoad });
  await button(page, "Driver").click();
  await radio(page, "Automatic").click();
  await page.getByLabel("Your car").fill("Blue Nexon, KA 05 MN 4321");
  await fillPlace(page, "Destination", "Mysuru");
  await button(page, "Choose a time").click();
  await pickDateTime(page, "2027-01-12T06:00");
  await button(page, /^Make it \d hours/).click();
  await expect(button(page, /^Confirm driver · ₹/)).toBeEnabled();
  await expectAccessible(page);
  await shot("driver-hire");

  expect(await rideAndPay({ backend, page, rider }, "Driver to Mysuru")).toMatchObject({
    kind: "driverHire",
    transmission: "automatic",
    riderCar: "Blue Nexon, KA 05 MN 4321",
    scheduledAt: "2027-01-12T00:30:00.000Z"
  });
});
