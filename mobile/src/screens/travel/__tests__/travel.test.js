import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { press, refusal, renderApp, type } from "@/__tests__/support/render-app";

const from = { code: "BLR", name: "Kempegowda International Airport", city: "Bengaluru" };
const to = { code: "DEL", name: "Indira Gandhi International Airport", city: "Delhi" };
const option = { quote: "signed", name: "Standard", price: 4800_00, perks: [], refundable: true };
const sold = {
  id: "result",
  partnerName: "Acme Travel",
  startAt: "2027-01-12T17:00:00Z",
  endAt: "2027-01-12T19:45:00Z",
  options: [option]
};
const flight = { ...sold, operator: "Monsoon Air", number: "214", from, to, stops: 0 };
const hotel = {
  ...sold,
  name: "Neem Court",
  city: "Delhi",
  area: "Saket",
  address: "4, Saket",
  reviews: 0,
  pictures: [],
  amenities: []
};
const ticket = {
  ...sold,
  id: "ticket",
  mode: "flight",
  summary: { ...flight, option },
  passengers: 1,
  travellers: [{ name: "Asha Rao", age: 34, gender: "female" }],
  price: option.price,
  status: "confirmed",
  canCancel: true
};

const locations = { "GET /travel/locations": { locations: [from, to] } };

async function confirmFlight(answers) {
  const app = await renderApp("/travel/flight", {
    answers: { ...locations, "POST /travel/search": { results: [flight] }, ...answers }
  });
  for (const name of [/^From:/, /^Bengaluru/, /^To:/, /^Delhi/, "Search flights", /Monsoon Air 214/])
    await press(name);
  await type("Age", "34");
  await press("Female", "radio");
  await press("Confirm · ₹4,800");
  return app;
}

test("a flight is ordered, and its payment page opens in the phone's browser", async () => {
  const unpaid = {
    ...ticket,
    status: "pending",
    waitingFor: "payment",
    paymentUrl: "https://acme.example/pay"
  };
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const { calls } = await confirmFlight({
    "POST /travel/book": unpaid,
    "POST /travel/bookings/ticket/refresh": unpaid
  });
  await press("Pay ₹4,800");

  expect(openURL).toHaveBeenCalledWith(unpaid.paymentUrl);
  expect(calls.find(({ name }) => name === "POST /travel/book").body).toEqual({
    quote: "signed",
    travellers: ticket.travellers
  });
});

test("a flight that sold out leads back to fresh results", async () => {
  let results = [flight];
  await confirmFlight({
    "POST /travel/search": () => ({ results }),
    "POST /travel/book"() {
      results = [];
      throw refusal(409, "offerGone");
    }
  });
  expect(await screen.findByText("No flights on this day")).toBeOnTheScreen();
});

test("a hotel with no pictures, stars or rating can still be chosen", async () => {
  await renderApp("/hotels", { answers: { ...locations, "POST /travel/search": { results: [hotel] } } });
  for (const name of [/^City:/, /^Delhi/, "Search hotels", /Neem Court/, /^Continue/]) await press(name);
  expect(screen.getByLabelText("Name as on photo ID")).toHaveDisplayValue("Asha Rao");
});

test("a refund that fell is shown before anything is cancelled", async () => {
  await renderApp("/travel/booking/ticket", {
    answers: {
      "GET /travel/bookings/ticket": ticket,
      "GET /travel/bookings/ticket/cancellation": { refund: 4800_00 },
      "POST /travel/bookings/ticket/cancel"() {
        throw refusal(409, "refundFell", { details: { refund: 3600_00 } });
      }
    }
  });
  await press("Cancel booking");
  await press("Yes, cancel it");
  expect(screen.getByText("₹3,600")).toBeOnTheScreen();
});

test("a mode with no partner says that it is unavailable", async () => {
  await renderApp("/travel/train", { answers: { "GET /travel/modes": { modes: ["flight"] } } });
  expect(await screen.findByText("Trains are unavailable")).toBeOnTheScreen();
});
