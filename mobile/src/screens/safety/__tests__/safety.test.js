import { screen } from "@testing-library/react-native";
import { requestPermissionsAsync } from "expo-contacts";
import { sendSMSAsync } from "expo-sms";
import { Linking } from "react-native";
import { press, renderApp, settle } from "@/__tests__/support/render-app";

jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn(async () => ({})) }));

const amma = { id: "amma", name: "Amma", phone: "+919845012345" };
const contacts = { "GET /me/contacts": { contacts: [amma] } };

test("with no signal, 112 is dialled at once, an SMS is offered, and the SOS is retried under one key", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const noSignal = () => Promise.reject(new Error("Network Error"));
  const { calls } = await renderApp("/sos", { answers: { ...contacts, "POST /support/tickets": noSignal } });

  await press("Call 112");
  expect(openUrl).toHaveBeenCalledWith("tel:112");
  await press("Send an SMS for help");
  expect(sendSMSAsync).toHaveBeenCalledWith([amma.phone], expect.stringContaining("I need help"));

  await settle(9000);
  const keys = calls
    .filter(({ name }) => name === "POST /support/tickets")
    .map(({ headers }) => headers["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0], keys[0]]);
  expect(screen.getByText("SOS not delivered yet")).toBeVisible();
});

test("contacts access is asked for only on picking, and a refusal leaves typing", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await renderApp("/trusted-contacts", { answers: contacts });
  await press("Add a contact");
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  await press("Choose from my contacts");
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/Type the name and number instead/)).toBeOnTheScreen();
});
