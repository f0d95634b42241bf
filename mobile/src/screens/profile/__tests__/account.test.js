import { act, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { asha, press, refusal, renderApp, settle, type } from "@/__tests__/support/render-app";
import { endSession } from "@/state/session";

const link = `https://payana.example/r/${asha.referralCode}`;

const withBalance = (balance) => ({
  "GET /referrals": { link, balance, referrals: [], next: null },
  "GET /referrals/bank-account": { bankAccount: null }
});

test("Share puts the link in the message, and Withdraw waits for the last paisa", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await renderApp("/refer", { answers: withBalance(499_99) });
  expect(await screen.findByRole("button", { name: "Withdraw" })).toBeDisabled();
  await press("Share your code");
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link) });
});

test("a rider with no phone is asked for one, and their bank details wait", async () => {
  await renderApp("/bank-account", {
    user: { ...asha, phone: null },
    answers: {
      ...withBalance(0),
      "PUT /referrals/bank-account": () => Promise.reject(refusal(409, "phoneNeeded"))
    }
  });
  await type("Account number", "001234567890");
  await type("Account number again", "0012 3456 7890");
  await type("Bank code (IFSC)", "hdfc0001234");
  await press("Save");
  expect(await screen.findByLabelText("Mobile number")).toBeOnTheScreen();
  await press("Back");
  expect(screen.getByLabelText("Account number")).toHaveDisplayValue("001234567890");
});

test("unsaved typing does not hold up the end of a session", async () => {
  await renderApp("/my-details");
  await type("Name", "Asha R");
  await act(async () => endSession());
  await settle();
  expect(await screen.findByLabelText("Mobile number")).toBeOnTheScreen();
});

test("signing out of this phone needs no signal", async () => {
  await renderApp("/profile", {
    answers: { "POST /auth/sign-out": () => Promise.reject(new Error("No signal")) }
  });
  await press("Sign out");
  await press("Sign out of this phone");
  expect(await screen.findByLabelText("Mobile number")).toBeOnTheScreen();
});
