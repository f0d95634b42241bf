import { MINUTE } from "@payana/common/durations.js";
import { encodePath, formatPoint } from "@payana/common/geo.js";
import NativePicker from "@react-native-community/datetimepicker";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { router } from "expo-router";
import { Linking, NativeModules, Platform } from "react-native";
import { press, renderApp, settle, type } from "@/__tests__/support/render-app";
import { noteBooked, startDraft, useDraft } from "../draft";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn()
}));

const mgRoad = { label: "MG Road", lat: 12.9755, lng: 77.6068 };
const mall = { label: "Nexus Mall", category: "shopping", lat: 12.9346, lng: 77.6113 };
const fixAt = ({ lat, lng }, accuracy = 10) => ({ coords: { latitude: lat, longitude: lng, accuracy } });

const answers = {
  "GET /map": { name: "Bengaluru", centre: mgRoad },
  "GET /places": { places: [mall] },
  "GET /places/reverse": ({ params }) => [mgRoad, mall].find((place) => formatPoint(place) === params.at),
  "GET /estimate": {
    routeKm: 10,
    routeMin: 25,
    polyline: encodePath([mgRoad, mall]),
    options: [{ vehicleClass: "mini", quote: "mini-quote", total: 220_00, discount: 0 }]
  },
  "POST /bookings": {
    id: "ride",
    kind: "taxi",
    bookingType: "city",
    status: "searching",
    vehicleClass: "mini",
    pickup: mgRoad,
    destination: mall,
    stops: [],
    partySize: 1,
    rates: {},
    estimate: { lines: [] },
    estimateFare: 220_00,
    timeline: [],
    live: {}
  }
};

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(mgRoad));
});

/** Opens the system's picker by `open()` and answers it. */
async function pickTime(open, moment) {
  const timestamp = new Date(moment).getTime();
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: "dateSetAction", timestamp });
  NativeModules.RNCTimePicker.open.mockResolvedValue({ action: "timeSetAction", timestamp });
  await open();
  if (Platform.OS === "android") return;
  fireEvent(screen.UNSAFE_getByType(NativePicker), "valueChange", {}, new Date(moment));
  await press("Done");
}

test("a ride is scheduled with the system's picker, and Back from it leads to Home", async () => {
  const { calls } = await renderApp("/", { answers });
  const sent = (call) => calls.filter(({ name }) => name === call);
  await pickTime(() => press("Later"), "2027-01-11T23:00:00.000Z");
  expect(screen.getByRole("radio", { name: "Tue 12 Jan, 04:30" })).toBeChecked();

  await press("Choose a destination");
  for (const typed of ["n", "ne", "nex "]) await type("Search for a place", typed);
  await settle(300);
  await press(/Nexus Mall/);
  await press("Confirm Mini · ₹220");

  expect(sent("GET /places")).toMatchObject([{ params: { q: "nex", near: formatPoint(mgRoad) } }]);
  expect(sent("GET /estimate")).toMatchObject([{ params: { scheduledAt: "2027-01-11T23:00:00.000Z" } }]);
  expect(sent("POST /bookings")).toMatchObject([
    { body: { quote: "mini-quote", pickupLabel: "MG Road", destinationLabel: "Nexus Mall" } }
  ]);
  expect(screen).toHavePathname("/ride/ride");
  await press("Back");
  expect(screen).toHavePathname("/");
  expect(router.canGoBack()).toBe(false);
});

test("a hired driver's pickup is pinned on the map, also after a search was abandoned", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  await renderApp("/", { answers });
  expect(await screen.findByText(/We can't find you/)).toBeOnTheScreen();

  for (const name of ["Driver", /^Pickup:/, "Back", /^Pickup:/, "Choose on the map"]) await press(name);
  await screen.findByText("MG Road");
  await press("Use this place");
  expect(screen).toHavePathname("/driver-hire");
  expect(screen.getByLabelText("Pickup: MG Road")).toBeOnTheScreen();
});

test("a rider who refused location for good is not asked again, and Allow opens the settings", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });
  await renderApp("/", { answers });
  await press("Allow");

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("an approximate location does not become the pickup", async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce(fixAt(mgRoad, 2000));
  await renderApp("/", { answers });
  expect(await screen.findByText(/only approximate/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Pickup: Enter pickup")).toBeOnTheScreen();

  await press("Retry");
  expect(await screen.findByLabelText("Pickup: MG Road")).toBeOnTheScreen();
});

test("a phone that wakes elsewhere does not offer the place where it went to sleep", async () => {
  await renderApp("/", { answers });
  await screen.findByLabelText("Pickup: MG Road");
  act(() => focusManager.setFocused(false));
  await settle(3 * MINUTE);

  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 5000, fixAt(mall)))
  );
  act(() => focusManager.setFocused(true));
  await settle();
  expect(screen.getByLabelText("Pickup: Finding you…")).toBeOnTheScreen();
  await settle(5000);
  expect(await screen.findByLabelText("Pickup: Nexus Mall")).toBeOnTheScreen();
});

test("an SUV booked for a party of six does not become the default class", () => {
  noteBooked({ kind: "taxi", vehicleClass: "prime", partySize: 1 });
  noteBooked({ kind: "taxi", vehicleClass: "suv", partySize: 6 });
  startDraft();

  expect(useDraft.getState().vehicleClass).toBe("prime");
});
