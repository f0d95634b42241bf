import { readFile } from "node:fs/promises";
import { newRider } from "../support/riders.mjs";
import { bookRide, quoteFor, serveRide } from "../support/rides.mjs";
import { bankDetails, earnRoyalty } from "../support/royalties.mjs";
import { textsTo } from "../support/safety.mjs";
import { newStaff } from "../support/staff.mjs";
import { test } from "./support/desk.mjs";
import { expect } from "./support/fixtures.mjs";

test("a withdrawal goes from request to paid", async ({ backend, openDesk }) => {
  const rider = await newRider(backend);
  await earnRoyalty(backend, rider, 12_000_00);
  await rider.put("/referrals/bank-account", bankDetails);
  const desk = await openDesk(await newStaff(backend, "finance"));

  await desk.clickRowButton("Asha Rao");
  await expect(desk.activeView).not.toContainText(bankDetails.accountNumber);
  await desk.clickButtons("Show the full number");
  await desk.expectText(bankDetails.accountNumber);
  await desk.takeScreenshot("account");
  await desk.clickButtons("Verify");
  await desk.fillFields({ "Name that the bank gave": "ASHA RAO" });
  await desk.clickButtons("Mark as verified");
  await desk.expectText("No accounts to verify");

  await rider.post("/referrals/withdraw");
  await desk.openSection("Withdrawals 1 waiting");
  await desk.takeScreenshot("withdrawals");
  await desk.clickButtons("Make a batch · ₹600");
  const [file] = await Promise.all([
    desk.page.waitForEvent("download"),
    desk.clickButtons("Download the bank's file")
  ]);
  expect(await readFile(await file.path(), "utf8")).toContain(bankDetails.accountNumber);
  await desk.checkAccessibility("batch");
  await desk.clickButtons("Mark paid");
  await desk.fillFields({ "Bank's reference": "HDFCN27011100042" });
  await desk.clickButtons("Save as paid");
  await expect(desk.getRow("HDFCN27011100042")).toContainText("Paid");
  expect((await textsTo(backend, rider.user)).at(-1)).toContain("Payana has paid ₹600");
});

test("an edited fare rule changes new estimates only", async ({ backend, openDesk }) => {
  const rider = await newRider(backend);
  const booked = await bookRide(rider);
  const desk = await openDesk(await newStaff(backend), "/fares");

  await desk.clickRowButton("Mini");
  await desk.fillFields({ "Per km": "14,50" });
  await desk.clickButtons("Save");
  await desk.expectText("with a point before the paise");
  await desk.checkAccessibility("fare-rule");
  await desk.fillFields({ "Per km": "Rs 14.50" });
  await desk.clickButtons("Save");
  await expect(desk.getRow("Mini")).toContainText("₹14.50");
  expect((await quoteFor(rider)).total).toBe(245_00);
  expect((await serveRide(backend, rider, booked)).ride.finalFare).toBe(220_00);

  await desk.openSection("Audit log");
  await expect(desk.getRow("City · Mini")).toContainText("Per km ₹12 → ₹14.50");
});

test("a promo is created, edited and ended in a 320 px viewport", async ({ backend, openDesk, rider }) => {
  const desk = await openDesk(await newStaff(backend, "finance"));
  await desk.page.setViewportSize({ width: 320, height: 568 });
  await desk.page.getByRole("button", { name: "Menu" }).click();
  await desk.openSection("Promos");

  await desk.clickButtons("Add a promo");
  await desk.fillFields({ Code: "ugadi", "Percent off": "20%", Ends: "2027-04-08T23:59" });
  await desk.takeScreenshot("promo");
  await desk.clickButtons("Save");
  await desk.clickRowButton("UGADI", "Edit");
  await desk.fillFields({ "Largest discount": "₹30" });
  await desk.clickButtons("Save");
  await expect(desk.getRow("up to ₹30")).toContainText("Thu 8 Apr, 23:59");
  expect((await quoteFor(rider, { promoCode: "UGADI" })).total).toBe(190_00);
  expect(await desk.page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await desk.checkAccessibility("promos");

  await desk.clickButtons("End", "Yes, end it");
  await expect(desk.getRow("UGADI")).toContainText("Ended");
});
