import { withKey } from "@payana/common/api/client.js";
import NativePicker from "@react-native-community/datetimepicker";
import { dehydrate, onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { BlurView } from "expo-blur";
import { Contact, requestPermissionsAsync } from "expo-contacts";
import { useState } from "react";
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Linking,
  NativeModules,
  Platform,
  Share
} from "react-native";
import NativeMap, { Marker } from "react-native-maps";
import { Button, DateTimeField, MapPill, MapScreen, Sheet } from "@/components";
import { deviceParts } from "@/device/device-parts";
import { useAction } from "@/hooks/use-action";
import { dial } from "@/services/dial";
import { http } from "@/services/http";
import { persistOptions, queryClient, serializeCache } from "@/services/query-client";
import { asha, press, refusal, renderApp, renderPart, settle, type } from "./support/render-app";

const ride = {
  id: "ride",
  kind: "taxi",
  status: "searching",
  bookingType: "city",
  vehicleClass: "prime",
  pickup: { label: "MG Road", lat: 12.97, lng: 77.6 },
  stops: [],
  destination: { label: "the airport", lat: 13.19, lng: 77.7 },
  scheduledAt: "2027-01-16T23:00:00Z",
  startAt: "2027-01-16T23:00:00Z",
  estimateFare: 690_00,
  finalFare: null
};

test("a new rider signs in, gives a name and reaches the tabs", async () => {
  const { calls } = await renderApp("/", {
    user: null,
    answers: {
      "POST /auth/code": {},
      "POST /auth/verify": { token: "new", user: { ...asha, name: null, email: null } },
      "PATCH /me": ({ body }) => ({ ...asha, ...body })
    }
  });
  await type("Mobile number", "98450 00001");
  await press("Continue");
  await type("6-digit code", "012345");
  await type("Your name", "Asha Rao");
  await type("Email address", "asha@example.com");
  await press("Continue");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
  expect(calls.find(({ name }) => name === "POST /auth/verify").body).toEqual({
    phone: asha.phone,
    code: "012345"
  });
});

test("a 401 returns to Sign-in", async () => {
  await renderApp("/bookings", {
    answers: { "GET /bookings": () => Promise.reject(refusal(401, "signedOut")) }
  });
  expect(await screen.findByLabelText("Mobile number")).toBeOnTheScreen();
});

test("a rider who asked for deletion is first offered to keep the account", async () => {
  await renderApp("/bookings", { user: { ...asha, deletionRequestedAt: "2027-01-10T00:00:00Z" } });
  expect(screen).toHavePathname("/keep-account");
});

test("My bookings shows times in the service's zone and draws only the first of 1,000 rides", async () => {
  const bookings = Array.from({ length: 1000 }, (_, id) => ({ ...ride, id: String(id) }));
  await renderApp("/bookings", { answers: { "GET /bookings": { bookings, next: null } } });

  expect(await screen.findByText("Sun 17 Jan")).toBeOnTheScreen();
  expect(screen.getAllByText("04:30 · Prime · City · ₹690").length).toBeLessThanOrEqual(20);
});

test("Home polls the current ride when no socket event arrives", async () => {
  let booking = { ...ride, scheduledAt: null };
  await renderApp("/bookings", { answers: { "GET /bookings/current": () => ({ booking }) } });
  await press("Home", "tab");
  booking = { ...booking, status: "arriving", driver: { name: "Ravi Kumar" } };
  await settle(5100);

  expect(screen.getByText(/Ravi/)).toBeOnTheScreen();
});

test("Home shows a ride that is scheduled within the next day", async () => {
  const nextRide = { ...ride, scheduledAt: "2027-01-11T23:00:00Z" };
  await renderApp("/", { answers: { "GET /bookings": { bookings: [nextRide], next: null } } });
  await press(/Tue 12 Jan, 04:30/);

  expect(screen).toHavePathname("/ride/ride");
});

test("trusted contacts stay in the persisted cache after 50 newer queries", async () => {
  await renderApp("/profile", { answers: { "GET /me/contacts": { contacts: [] } } });
  for (let index = 0; index < 50; index += 1) {
    queryClient.prefetchQuery({ queryKey: ["ride", index], queryFn: () => ride, meta: { keep: true } });
  }
  await settle(1000);

  const clientState = dehydrate(queryClient, persistOptions.dehydrateOptions);
  const { queries } = JSON.parse(serializeCache({ clientState })).clientState;
  expect(queries).toHaveLength(40);
  expect(queries.map(({ queryKey }) => queryKey)).toContainEqual(["contacts"]);
});

test("a Notifier is registered, and its messages are shown", async () => {
  const notifier = { register: jest.fn(async () => {}), onMessage: jest.fn() };
  await renderApp("/bookings", { parts: { notifier } });
  act(() => notifier.onMessage.mock.lastCall[0]({ type: "otp", title: "Your trip OTP", body: "0471" }));

  expect(notifier.register).toHaveBeenCalledTimes(1);
  expect(await screen.findByText("0471")).toBeOnTheScreen();
});

test("an action keeps its idempotency key until it succeeds, and ignores a double tap", async () => {
  function Order() {
    const order = useAction({ run: (body, key) => http.post("/orders", body, withKey(key)) });
    return <Button label="Confirm" onPress={() => [1, 2].forEach(() => order.start({ quote: "q" }))} />;
  }
  const answer = jest.fn().mockRejectedValueOnce({ code: "ETIMEDOUT" }).mockResolvedValue({});
  await renderPart(<Order />, { answers: { "POST /orders": answer } });
  for (const name of ["Confirm", "Retry", "Confirm"]) await press(name);

  const keys = answer.mock.calls.map(([{ headers }]) => headers["Idempotency-Key"]);
  expect(keys).toEqual([keys[0], keys[0], expect.not.stringMatching(keys[0])]);
});

describe("the native parts", () => {
  const onAndroid = Platform.OS === "android";

  async function pickPickupTime(moment) {
    const timestamp = Date.parse(moment);
    NativeModules.RNCDatePicker.open.mockResolvedValue({ action: "dateSetAction", timestamp });
    NativeModules.RNCTimePicker.open.mockResolvedValue({ action: "timeSetAction", timestamp });
    const onChange = jest.fn();
    await renderPart(<DateTimeField label="Pickup" min="2027-01-11T07:00:20Z" onChange={onChange} />);
    await press(/^Pickup/);
    if (onAndroid) return { onChange, asked: NativeModules.RNCTimePicker.open.mock.lastCall[0] };

    const wheels = screen.UNSAFE_getByType(NativePicker);
    const asked = wheels.props;
    fireEvent(wheels, "valueChange", {}, new Date(timestamp));
    await press("Done");
    return { onChange, asked };
  }

  test("the picker gives a date and a time in the service's zone", async () => {
    const { onChange, asked } = await pickPickupTime("2027-01-11T23:00:41Z");
    expect(asked.timeZoneName).toBe("Asia/Kolkata");
    expect(onChange).toHaveBeenCalledWith(new Date("2027-01-12T04:30+05:30"));
    expect(NativeModules.RNCDatePicker.open).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
  });

  test("a time before the earliest is refused, though Android's clock allows it", async () => {
    const { onChange } = await pickPickupTime("2027-01-11T06:59:00Z");
    expect(screen.getByText("Choose Mon 11 Jan, 12:30 or later.")).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  test("the map is Google's, with markers that Android keeps and a car that turns the short way", async () => {
    const { pickup, destination } = ride;
    function Trip() {
      const [car, setCar] = useState({ ...pickup, heading: 350 });
      return (
        <MapScreen
          map={{ fit: [pickup, destination], pickup, destination, car }}
          left={<MapPill label="6 km" />}
        >
          <Button label="Drive" onPress={() => setCar({ ...destination, heading: 10 })} />
        </MapScreen>
      );
    }
    const fit = jest.spyOn(NativeMap.prototype, "fitToCoordinates").mockReturnValue();
    await renderPart(<Trip />);
    const map = screen.UNSAFE_getByType(NativeMap);
    expect(map.props).toMatchObject({ provider: "google", mapPadding: undefined });
    fireEvent(screen.getByTestId("map"), "mapReady");
    expect(fit).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText("Driver's position")).toHaveProp("collapsable", false);
    expect(screen.UNSAFE_queryAllByType(BlurView)).toHaveLength(onAndroid ? 0 : 1);

    const car = () => screen.UNSAFE_getAllByType(Marker).at(-1).props;
    await press("Drive");
    await settle(400);
    expect(car().rotation).toBeGreaterThan(350);
    await settle(1500);
    expect(car().rotation).toBe(10);
    expect(car().coordinate.latitude).toBeCloseTo(destination.lat);
  });

  test("the root view, which contains the banners, is padded by the keyboard height", async () => {
    await renderApp("/bookings");
    act(() => onlineManager.setOnline(false));
    const root = screen.getByTestId("app-root");
    fireEvent(root, "layout", { persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } });
    const eventName = onAndroid ? "keyboardDidShow" : "keyboardWillShow";
    await act(async () =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 544, height: 300 } })
    );

    expect(root).toHaveStyle({ paddingBottom: 300 });
    expect(within(root).getByText(/^You're offline/)).toBeOnTheScreen();
    await act(async () => DeviceEventEmitter.emit("keyboardDidHide", {}));
  });

  test("a sheet, which is a separate native window, has its own keyboard avoidance", async () => {
    await renderPart(<Sheet title="Promo code" />);
    expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.behavior).toBe("padding");
  });

  test("a shared link travels in the message, and a call does not ask first", async () => {
    jest.spyOn(Share, "share").mockResolvedValue({});
    Linking.openURL.mockResolvedValue(true);
    await deviceParts.share.text("Follow me: https://payana.example/t/abc");
    await dial("112");

    expect(Share.share).toHaveBeenCalledWith({ message: "Follow me: https://payana.example/t/abc" });
    expect(Linking.openURL).toHaveBeenCalledWith("tel:112");
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test("contacts are asked for only on picking, and a mobile number is preferred", async () => {
    await renderApp("/profile");
    expect(requestPermissionsAsync).not.toHaveBeenCalled();

    requestPermissionsAsync
      .mockResolvedValueOnce({ granted: false })
      .mockResolvedValueOnce({ granted: true });
    Contact.presentPicker.mockResolvedValue({
      getFullName: async () => "Amma",
      getPhones: async () => [{ number: "011 2345 6789" }, { number: "98450 12345" }]
    });
    expect(await deviceParts.pickContact()).toEqual({ denied: true });
    expect(await deviceParts.pickContact()).toEqual({ name: "Amma", phone: "98450 12345" });
  });
});
