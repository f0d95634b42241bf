import { json } from "node:stream/consumers";
import { after, HOUR } from "@payana/common/durations.js";
import { sql } from "../../backend/db/sql.mjs";
import { bookRide, serveRide, takeRide } from "../support/rides.mjs";
import { bookTravel } from "../support/travel.mjs";
import { expect } from "./support/fixtures.mjs";
import { test } from "./support/travel.mjs";
import { enterCode, expectFinished, openSite } from "./support/website.mjs";

const heading = (page) => page.getByRole("heading", { level: 1 });
const follow = (page, name) => page.getByRole("link", { name }).click();
const press = (page, name) => page.getByRole("button", { name }).last().click();

test("My bookings lists every kind, shows a driver, OTP and receipt, and cancels a ride", async ({
  backend,
  page,
  rider,
  shot
}) => {
  for (const mode of ["flight", "hotel"]) await bookTravel(rider, { mode });
  await takeRide(backend, rider, { until: "paid" });
  const booked = await bookRide(
    rider,
    { scheduledAt: after(backend.clock.now(), HOUR) },
    { destinationLabel: "Lalbagh" }
  );
  await openSite(page, backend, { rider, path: "/bookings" });
  await expect(page.getByRole("main").getByRole("listitem")).toHaveText([
    /^Taxi to Lalbagh/,
    /Bengaluru to Delhi.*Confirmed/,
    /Check-out Sun 17 Jan.*Confirmed/
  ]);
  await expectFinished(page);
  await shot("site-bookings");
  await follow(page, /Taxi to Lalbagh.*Driver pending/);

  const { ride } = await serveRide(backend, rider, booked, { until: "assigned" });
  await expect(heading(page)).toHaveText("Ravi is your driver");
  await expect(page.getByRole("group", { name: "Trip OTP" })).toContainText(ride.otp);
  await expect(page.getByRole("img", { name: "Photo of Ravi Kumar" })).toBeVisible();
  await expect(page.getByText("KA 01 AB 1234")).toBeVisible();
  await expectFinished(page);
  await shot("site-ride");

  await press(page, "Cancel ride");
  await press(page, "Yes, cancel it");
  await expect(heading(page)).toHaveText("Ride cancelled");
  await expect(page.getByRole("group", { name: "Trip OTP" })).toBeHidden();
  await follow(page, "All bookings");
  await expect(page.getByRole("link", { name: /Taxi to Lalbagh.*Cancelled/ })).toBeVisible();

  await follow(page, /Taxi to Bannerghatta Road.*Paid/);
  await expect(page.getByRole("row", { name: "Total ₹220 ₹220" })).toBeVisible();
  await shot("site-receipt");
  await follow(page, "Book again");
  await expect(page.getByLabel("Destination")).toHaveValue("Bannerghatta Road");

  await press(page, "Sign out");
  await expect(page.getByLabel("Destination")).toHaveValue("");
  await page.goBack();
  await expect(heading(page)).toHaveText("Sign in to see your bookings");
  await expect(rider.get("/me")).rejects.toMatchObject({ status: 401 });
});

test("fares and support hours come from the live rules, in either language", async ({
  backend,
  page,
  shot
}) => {
  await backend.db.row(
    sql`update fare_rules set per_km = 1350 where booking_type = 'city' and vehicle_class = 'mini'`
  );
  await backend.advanceTo("2027-01-16T12:00:00+05:30");
  await openSite(page, backend, { path: "/no-such-page" });
  await expect(heading(page)).toHaveText("Page not found");
  await shot("site-not-found");

  await follow(page, "Support");
  await expect(page.getByText("Opens Mon 18 Jan, 10:00")).toBeVisible();
  await expect(page.getByRole("link", { name: "Call 112" })).toHaveAttribute("href", "tel:112");
  await expectFinished(page);
  await shot("site-support");

  await follow(page, "Fares");
  await expect(page.getByRole("row", { name: "Mini 5 seats ₹50 ₹13.50 ₹2 ₹80" })).toBeVisible();
  await expectFinished(page);
  await press(page, "हिन्दी");
  await expect(page.getByRole("columnheader", { name: "प्रति किमी" }).first()).toBeVisible();
  await page.reload();
  await expect(page).toHaveTitle(/^किराए/);
  await expect(page.locator("html")).toHaveAttribute("lang", "hi");
  await shot("site-fares-page");
});

test("a rider downloads their data, deletes the account and then keeps it", async ({
  backend,
  page,
  rider,
  shot
}) => {
  await backend.advance(HOUR);
  await openSite(page, backend, { rider, path: "/privacy" });
  await expect(page.getByText("Within 30 days your personal data is gone")).toBeVisible();
  await expectFinished(page);
  await shot("site-privacy");

  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Download my data")]);
  expect(JSON.stringify(await json(await download.createReadStream()))).toContain(rider.user.phone);

  await press(page, "Delete my account");
  await press(page, "Yes, delete it");
  await expect(page.getByText("Your account will be deleted on Mon 8 Feb.")).toBeVisible();

  await press(page, "Sign in to manage your data");
  await page.getByLabel("Mobile number").fill(rider.user.phone);
  await press(page, "Send code");
  await enterCode(page, backend, rider.user.phone);
  await press(page, "Keep my account");
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await backend.db.row(sql`select deletion_requested_at from users`)).toEqual({
    deletionRequestedAt: null
  });
});
