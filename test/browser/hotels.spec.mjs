import { formatMoney } from "@payana/common/money.js";
import { quirkyHotels } from "../../dev/partners/hotels.mjs";
import { searches } from "../support/travel.mjs";
import { expect, expectAccessible, pickDateTime } from "./support/fixtures.mjs";
import { choose, chooseCity, press, test } from "./support/travel.mjs";

test("acceptance 12: a room that the hotel partner refuses shows failed and not charged", async ({
  openApp,
  partners,
  rider,
  shot
}) => {
  partners.intercept({
    search: ({ answer }) => ({ results: answer().results.filter(({ name }) => name === quirkyHotels.refuse) })
  });
  const page = await openApp({ rider, path: "/hotels" });
  await chooseCity(page, "City", "Mysore", "Mysuru");
  await press(page, "Search hotels");
  await press(page, quirkyHotels.refuse);
  await choose(page, /^Deluxe room/);
  await press(page, /^Continue/);
  await press(page, /^Confirm/);

  await expect(page.getByText("Booking failed")).toBeVisible();
  await expect(page.getByText("Could not confirm, you were not charged")).toBeVisible();
  await shot("hotel-failed");
  await press(page, "See other choices");
  await expect(page.getByRole("heading", { name: "Hotels in Mysuru" })).toBeVisible();

  await openApp({ rider, path: "/bookings" });
  await page.getByText("Past", { exact: true }).click();
  await expect(page.getByRole("button", { name: quirkyHotels.refuse })).toContainText("Failed");
});

test("hotels are sorted, compared, booked and cancelled", async ({ openApp, rider, shot }) => {
  const { results } = await rider.post("/travel/search", { ...searches.hotel, rooms: 2 });
  const page = await openApp({ rider, path: "/hotels" });
  await chooseCity(page, "City", "Dilli", "Delhi");
  await press(page, /^Check-in:/);
  await pickDateTime(page, searches.hotel.checkIn);
  await press(page, "Check-out: Sat 16 Jan");
  await pickDateTime(page, searches.hotel.checkOut);
  await press(page, "Rooms: more");
  await shot("hotel-search");
  await press(page, "Search hotels");

  const topHotel = page.getByRole("button", { name: /-star/ }).first();
  await expect(topHotel).toContainText(results[0].name);
  await expect(topHotel.locator("img")).toHaveJSProperty("naturalWidth", 960);
  await choose(page, "Top rated");
  await expect(topHotel).toContainText(Math.max(...results.map(({ rating }) => rating)).toFixed(1));
  await choose(page, "Lowest price");

  const compared = results.slice(0, 3);
  for (const { name } of compared) await page.getByRole("checkbox", { name }).click();
  await shot("hotel-results");
  await expectAccessible(page);
  await press(page, "Compare 3 hotels");
  await expect(page.getByRole("group", { name: "With breakfast" })).toContainText(
    compared.map(({ options }) => formatMoney(options[1].price)).join("")
  );
  await shot("hotel-compare");

  const { name, options } = compared[2];
  await press(page, `Rooms at ${name}`);
  await shot("hotel-detail");
  await expect(page.getByRole("radio", { name: /^Standard room/ })).toContainText("No refund if you cancel");
  await choose(page, /^Deluxe room.*Free cancellation until Thu 14 Jan, 14:00/);
  await expectAccessible(page);
  await press(page, /^Continue/);
  await page.getByRole("group", { name: "Main guest in room 2" }).getByRole("textbox").fill("Meera Rao");
  await shot("hotel-checkout");
  await press(page, `Confirm · ${formatMoney(options[1].price)}`);
  await expect(page.getByText("Booking confirmed")).toBeVisible();

  await press(page, "Cancel booking");
  await press(page, "Yes, cancel it");
  await expect(page.getByText(`refunds ${formatMoney(options[1].price)}`)).toBeVisible();
  await shot("hotel-cancelled");
});
