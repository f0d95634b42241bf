import { MINUTE } from "@payana/common/durations.js";
import { sql } from "../../backend/db/sql.mjs";
import { lastCode, newPhone, newRider, signIn } from "../support/riders.mjs";
import { kmSouth, mgRoad } from "../support/rides.mjs";
import { button, openedRide, radio } from "./support/booking.mjs";
import { expect, expectAccessible, pickDateTime, test } from "./support/fixtures.mjs";

/** Opens the taxi form on a city trip of 10 km and 25 minutes. */
async function openFares(openApp, rider) {
  await rider.post("/me/places", { kind: "work", place: { ...kmSouth(10), label: "Bannerghatta Road" } });
  const page = await openApp({ rider, at: mgRoad });
  await button(page, "Ride to Work").click();
  await expect(button(page, "Confirm Mini · ₹220")).toBeEnabled();
  return page;
}

test("acceptance 3: 10 km and 25 minutes show ₹220 for Mini, and a later change needs a new Confirm", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const page = await openFares(openApp, rider);
  await expect(page.getByText("10 km · 25 min")).toBeVisible();
  await expect(radio(page, "Mini")).toContainText("₹220");
  await expectAccessible(page);
  await button(page, "Fare details").click();
  await expect(page.getByRole("dialog")).toContainText(
    /Base fare₹50.*₹12 a km₹120.*₹2 a minute₹50.*Total₹220/
  );
  await shot("fare-details");
  await button(page, "Close").click();

  await backend.db.row(
    sql`update fare_rules set base_fare = 6000 where vehicle_class = 'mini' and booking_type = 'city'`
  );
  await backend.advance(11 * MINUTE);
  await button(page, "Confirm Mini · ₹220").click();
  await expect(page.getByText("The fare has changed from ₹220 to ₹230.")).toBeVisible();
  expect((await rider.get("/bookings")).bookings).toEqual([]);

  // A quote that expires and comes back unchanged is what the rider agreed to.
  await backend.advance(11 * MINUTE);
  await button(page, "Confirm Mini · ₹230").click();
  expect((await openedRide(page, rider)).estimateFare).toBe(230_00);
});

test("acceptance 4: a party of 6 in a Mini disables Confirm with a seats message", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const page = await openFares(openApp, rider);
  await button(page, "1 rider").click();
  await shot("party");
  await radio(page, "6 riders").click();
  await radio(page, "Mini").click();
  await expect(page.getByText("Mini has 5 seats, too few for 6 riders.")).toBeVisible();
  await expect(button(page, "Confirm Mini · ₹220")).toBeDisabled();
  await shot("taxi-seats");

  await button(page, "Choose SUV").click();
  await button(page, /^Confirm SUV · ₹/).click();
  const ride = await openedRide(page, rider);
  expect(ride).toMatchObject({ vehicleClass: "suv", partySize: 6 });

  // Were the booked quote used again, the server would answer with the first ride and not refuse.
  await button(page, "Back").click();
  await button(page, "Ride to Work").click();
  await button(page, /^Confirm Mini · ₹/).click();
  await expect(page.getByText("You already have a ride under way.")).toBeVisible();
  await button(page, "Open that ride").click();
  expect((await openedRide(page, rider)).id).toBe(ride.id);
});

test("a rider who adds a phone midway and then loses the answer to Confirm books once", async ({
  backend,
  context,
  openApp,
  shot
}) => {
  const rider = await signIn(backend, { email: "asha@example.com" });
  rider.user = await rider.patch("/me", { name: "Asha Rao" });
  const page = await openFares(openApp, rider);
  await radio(page, "Schedule").click();
  await pickDateTime(page, "2027-01-12T09:00");
  const confirm = button(page, "Confirm Mini · ₹220");
  await confirm.click();

  const phone = newPhone();
  await page.getByLabel("Mobile number").fill(phone);
  await button(page, "Send code").click();
  await expect(page.getByText("Enter your code")).toBeVisible();
  await page.getByLabel("6-digit code").fill(await lastCode(backend, phone));

  async function loseAnswer(route) {
    await route.fetch();
    await context.setOffline(true);
    await route.abort();
  }
  await page.route("**/api/bookings", loseAnswer, { times: 1 });
  await confirm.click();
  await expect(page.getByText("You're offline. Booking is paused.")).toBeVisible();
  await expect(confirm).toBeDisabled();
  await shot("taxi-offline");

  await context.setOffline(false);
  await confirm.click();
  const { id } = await openedRide(page, rider);
  expect((await rider.get("/bookings")).bookings).toMatchObject([
    { id, scheduledAt: "2027-01-12T03:30:00.000Z" }
  ]);
});
