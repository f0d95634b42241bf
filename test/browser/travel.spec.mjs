import { HOUR, SECOND } from "@payana/common/durations.js";
import { formatMoney } from "@payana/common/money.js";
import { actsThen, bookTravel, faults, findOffer, withResultCount } from "../support/travel.mjs";
import { openedRide, searchFor } from "./support/booking.mjs";
import { expect, expectAccessible, pickDateTime } from "./support/fixtures.mjs";
import { choose, chooseCity, chooseRoute, press, test } from "./support/travel.mjs";

const TOMORROW = "2027-01-12";

const results = (page) => page.getByRole("button", { name: /₹/ });

async function describePassenger(page, number, { name, age = "34" } = {}) {
  const fields = page.getByRole("group", { name: `Passenger ${number}` });
  if (name) await fields.getByLabel("Name as on photo ID").fill(name);
  await fields.getByLabel("Age").fill(age);
  await choose(fields, "Female");
}

async function cancelBooking(page) {
  await press(page, "Cancel booking");
  await expect(page.getByText("Your refund")).toBeVisible();
  await press(page, "Yes, cancel it");
  await expect(page.getByText("Booking cancelled")).toBeVisible();
}

test("a flight is searched, filtered, booked once and cancelled", async ({
  openApp,
  partners,
  rider,
  shot
}) => {
  const page = await openApp({ rider, path: "/travel/flight" });
  await press(page, "Search flights");
  await expect(page.getByText("Choose a place from the list.")).toHaveCount(2);
  await chooseCity(page, "From", "del", "Delhi");
  await press(page, /^To:/);
  await shot("travel-place");
  await press(page, /^Bengaluru/);
  await press(page, "Swap the two cities");
  await press(page, /^Date:/);
  await pickDateTime(page, "2027-01-14");
  await press(page, "Passengers: more");
  await shot("travel-search");
  await press(page, "Search flights");

  await expect(page.getByRole("heading", { name: "Bengaluru to Delhi" })).toBeVisible();
  await choose(page, "Fri 15 Jan");
  const { result } = await findOffer(rider, { passengers: 2 });
  await expect(results(page).first()).toContainText(formatMoney(result.options[0].price));
  await shot("travel-results");
  await expectAccessible(page);

  await press(page, "Filters");
  await page.getByRole("checkbox", { name: "After 18:00" }).click();
  await page.getByRole("checkbox", { name: "1 stop" }).click();
  await shot("travel-filters");
  await press(page, "Show 1 result");
  await expect(results(page).getByRole("img", { name: "the next day" })).toBeVisible();
  await results(page).click();

  await shot("travel-checkout");
  await press(page, /^Confirm/);
  await expect(page.getByText("Enter the age in years.")).toHaveCount(2);
  await expect(page.getByLabel("Age", { exact: true }).first()).toBeFocused();
  await shot("travel-checkout-errors");
  await expectAccessible(page);
  await describePassenger(page, 1);
  await describePassenger(page, 2, { name: "मीरा राव", age: "८" });
  await page.getByRole("button", { name: /^Confirm/ }).dblclick();

  await expect(page.getByText("Booking confirmed")).toBeVisible();
  const orders = [...partners.orders.values()];
  expect(orders).toMatchObject([
    { request: { travellers: [{ name: "Asha Rao" }, { name: "मीरा राव", age: 8 }] } }
  ]);
  await expect(page.getByText(orders[0].reference)).toBeVisible();
  await shot("travel-confirmed");
  await expectAccessible(page);

  await press(page, "Cancel booking");
  await expect(page.getByText("Cancellation fee")).toBeVisible();
  await shot("travel-cancel");
  await press(page, "Keep booking");
  await cancelBooking(page);
});

test("a bus at a higher price needs consent, and waits out a lost answer", async ({
  backend,
  openApp,
  partners,
  rider,
  shot
}) => {
  const { title, result } = await findOffer(rider, { mode: "bus", quirk: "reprice", date: TOMORROW });
  const page = await openApp({ rider, path: "/travel/bus" });
  await chooseRoute(page, "Chennai");
  await press(page, "Search buses");
  await choose(page, "Earliest");
  await shot("travel-buses");
  await press(page, title);
  await describePassenger(page, 1);
  await press(page, /^Confirm/);
  await expect(page.getByText("The price went up")).toBeVisible();
  expect(partners.orders.size).toBe(0);

  partners.intercept({ order: actsThen(faults.down), status: faults.down });
  await press(page, `Book for ${formatMoney(result.options[0].price + 350_00)}`);
  await expect(page.getByText("Waiting for confirmation")).toBeVisible();
  await expect(page.getByText("not charged")).toHaveCount(0);
  await shot("travel-pending");

  partners.intercept();
  await backend.advance(10 * SECOND);
  await expect(page.getByText("Booking confirmed")).toBeVisible();
  await cancelBooking(page);
});

test("a train is paid for on the partner's page, and what was typed survives Back", async ({
  context,
  openApp,
  rider,
  shot
}) => {
  const { title, price } = await findOffer(rider, { mode: "train", quirk: "pay", date: TOMORROW });
  const page = await openApp({ rider, path: "/travel/train" });
  await chooseRoute(page, "Chennai");
  await press(page, "Search trains");
  await results(page).first().click();
  await describePassenger(page, 1);
  await press(page, "Back");
  await choose(page, "Earliest");
  await press(page, title);
  await choose(page, /^AC 3 Tier/);
  await press(page, `Confirm · ${formatMoney(price)}`);

  await expect(page.getByText("Pay to confirm")).toBeVisible();
  await shot("travel-pay");
  const [payment] = await Promise.all([
    context.waitForEvent("page"),
    press(page, `Pay ${formatMoney(price)}`)
  ]);
  await press(payment, "Pay");
  await expect(payment.getByText("Paid.")).toBeVisible();
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange", { bubbles: true })));
  await expect(page.getByText("Booking confirmed")).toBeVisible();
  await cancelBooking(page);
});

test("a silent partner is owned up to, and of 500 flights only a screenful is drawn", async ({
  openApp,
  partners,
  rider,
  shot
}) => {
  partners.intercept({ search: (call) => (call.partnerId === "pankh" ? faults.down(call) : call.answer()) });
  const page = await openApp({ rider, path: "/travel/flight" });
  await chooseRoute(page, "Delhi");
  await press(page, "Search flights");
  await expect(page.getByText("A partner did not answer")).toBeVisible();
  await shot("travel-partial");

  partners.intercept({ search: withResultCount(500) });
  await press(page, "Retry");
  await press(page, "Filters");
  await press(page, "Show 500 results");
  expect(await results(page).count()).toBeLessThan(40);
});

test("a flight gets its cab, and cancelling the flight asks about the cab", async ({
  backend,
  openApp,
  rider,
  shot
}) => {
  const ticket = await bookTravel(rider);
  await bookTravel(rider, { mode: "hotel" });
  const page = await openApp({ rider, path: "/bookings" });
  await press(page, ticket.reference);
  await press(page, /^Add a cab/);
  await searchFor(page, "Nexus Mall");
  await expect(page.getByText("Be there by")).toBeVisible();
  await shot("travel-cab");
  await press(page, "See cab fares");
  await shot("travel-cab-fares");
  await press(page, /^Confirm/);

  const cab = await openedRide(page, rider);
  expect(cab.destination.label).toBe("Kempegowda International Airport");
  expect(new Date(ticket.startAt) - new Date(cab.scheduledAt)).toBeGreaterThan(3 * HOUR);
  await openApp({ rider, path: "/bookings" });
  await shot("travel-bookings");
  await press(page, ticket.reference);
  await expect(page.getByRole("button", { name: /^Your cab/ })).toContainText(
    backend.services.zone.time().dateTime(cab.scheduledAt)
  );

  await cancelBooking(page);
  await shot("travel-cab-question");
  await press(page, "Cancel cab");
  await expect(page.getByText("Your cab is cancelled")).toBeVisible();
  expect((await rider.get(`/bookings/${cab.id}`)).status).toBe("cancelled");
});

test("a flight opens the hotel search for its destination and arrival date", async ({
  openApp,
  rider,
  shot
}) => {
  const ticket = await bookTravel(rider, { date: "2027-01-20" });
  const page = await openApp({ rider, path: `/travel/booking/${ticket.id}` });
  await expect(page.getByText("Find a hotel in Delhi")).toBeVisible();
  await shot("travel-find-hotel");
  await press(page, /^Find a hotel in Delhi/);
  await press(page, "Search hotels");

  await expect(page.getByRole("heading", { name: "Hotels in Delhi" })).toBeVisible();
  await expect(page.getByText("Wed 20 Jan · 1 night · 1 room · 1 guest")).toBeVisible();
});
