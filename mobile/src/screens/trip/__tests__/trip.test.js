import { encodePath } from "@payana/common/geo.js";
import { fireEvent, screen } from "@testing-library/react-native";
import NativeMap, { Polyline } from "react-native-maps";
import { NOW, press, renderApp, settle } from "@/__tests__/support/render-app";

const pickup = { label: "MG Road", lat: 12.9755, lng: 77.6068 };
const destination = { label: "Nexus Mall", lat: 12.9346, lng: 77.6113 };
const fare = (amount) => ({
  metres: 6000,
  seconds: 1200,
  lines: [{ code: "distance", amount }],
  distanceSource: "gps"
});

const booked = {
  id: "ride",
  kind: "taxi",
  bookingType: "city",
  vehicleClass: "mini",
  status: "searching",
  pickup,
  stops: [],
  destination,
  partySize: 1,
  startAt: NOW,
  rates: { perKm: 12_00 },
  estimate: fare(166_00),
  estimateFare: 166_00,
  timeline: [],
  live: { version: 1, location: null, etaSeconds: null, placesReached: 0, flags: {} }
};

test("the poll alone takes a ride from Searching to its rating", async () => {
  let ride = booked;
  const change = (changes, live) =>
    (ride = { ...ride, ...changes, live: { ...ride.live, version: ride.live.version + 1, ...live } });
  const poll = () => settle(5100);
  const { calls } = await renderApp("/ride/ride", {
    answers: {
      "GET /bookings/ride": () => ride,
      "GET /bookings/ride/location": () => ride.live,
      "POST /bookings/ride/payment": ({ body }) => change({ paymentMethod: body.method }),
      "POST /bookings/ride/rating": ({ body }) => change({ rating: body })
    }
  });
  expect(await screen.findByText("Finding your driver")).toBeOnTheScreen();

  change(
    {
      status: "arriving",
      otp: "0471",
      polyline: encodePath([destination, pickup]),
      driver: {
        name: "K. Ravi Kumar",
        photoUrl: "https://payana.example/ravi.jpg",
        rating: 4.8,
        faceVerifiedAt: NOW
      },
      vehicle: { plate: "KA 01 AB 1234", model: "Maruti Swift" }
    },
    { etaSeconds: 240, location: { ...destination, heading: 0, at: NOW, ageSeconds: 2 } }
  );
  await poll();
  expect(await screen.findByLabelText("OTP 0 4 7 1")).toBeOnTheScreen();
  fireEvent(screen.UNSAFE_getByType(NativeMap).children[0], "mapReady");
  expect(screen.UNSAFE_getAllByType(Polyline)).not.toHaveLength(0);
  expect(screen.getByLabelText("Driver's position")).toBeOnTheScreen();

  const getRouteProps = () => screen.UNSAFE_getAllByType(Polyline)[0].props;
  const routePropsBeforePoll = getRouteProps();
  calls.length = 0;
  ride = {
    ...ride,
    live: { ...ride.live, etaSeconds: 120, location: { ...ride.live.location, ageSeconds: 31 } }
  };
  await poll();
  expect(screen.getByText("Ravi is 2 min away")).toBeOnTheScreen();
  expect(screen.getByText(/position is stale. Last seen at 12:00/)).toBeOnTheScreen();
  expect(calls.map(({ name }) => name)).toEqual(["GET /bookings/ride/location"]);
  expect(getRouteProps()).toBe(routePropsBeforePoll);

  change({
    status: "completed",
    otp: null,
    final: fare(162_00),
    finalFare: 162_00,
    qrUrl: "https://payana.example/qr.png"
  });
  await poll();
  await press("QR code", "radio");
  expect(screen.getByText("₹4 less than your estimate")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ravi's payment QR code")).toBeOnTheScreen();

  await press("Rate your trip");
  await press("5 stars", "radio");
  await press("Send rating");
  expect(await screen.findByText("You gave 5 stars")).toBeOnTheScreen();
  expect(screen.getByText("Waiting for Ravi to confirm")).toBeOnTheScreen();
});
