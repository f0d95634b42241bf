import { MINUTE } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import {
  confirmEmail,
  lastCode,
  lastMessage,
  newPhone,
  newRider,
  signIn
} from "../../../../test/support/riders.mjs";

const backend = useBackend();

async function addPhone(rider, phone) {
  await rider.post("/me/address/code", { phone });
  return rider.post("/me/address/verify", { phone, code: await lastCode(backend, phone) });
}

test("the profile step tidies a name in any script and does not wait for the email", async () => {
  const { user } = await newRider(backend, { name: "  ಆಶಾ \n ರಾವ್ ", email: "asha@example.com" });
  expect(user).toMatchObject({ name: "ಆಶಾ ರಾವ್", email: "asha@example.com", emailConfirmed: false });
});

test("each bad field is named", async () => {
  const rider = await newRider(backend);
  await expect(rider.patch("/me", { name: "a".repeat(101), email: "asha" })).rejects.toMatchObject({
    status: 400,
    fields: { name: "Enter a name of up to 100 characters.", email: expect.stringContaining("email") }
  });
});

test("an email opens an account only once it is confirmed", async () => {
  const claimant = await newRider(backend, { email: "unproved@example.com" });
  expect((await signIn(backend, { email: "unproved@example.com" })).user.id).not.toBe(claimant.user.id);

  const owner = await newRider(backend, { email: "proved@example.com" });
  await confirmEmail(backend, owner);
  expect((await signIn(backend, { email: "proved@example.com" })).user.id).toBe(owner.user.id);
});

test("a confirmed email stands until its replacement is confirmed", async () => {
  const rider = await newRider(backend, { email: "old@example.com" });
  await confirmEmail(backend, rider);
  expect(await rider.patch("/me", { email: "new@example.com" })).toMatchObject({
    email: "old@example.com",
    pendingEmail: "new@example.com"
  });
});

test("one rider's confirmation code is no use to another", async () => {
  await newRider(backend, { email: "mine@example.com" });
  const code = await lastCode(backend, "mine@example.com");
  const other = await newRider(backend);
  await expect(other.post("/me/address/verify", { email: "mine@example.com", code })).rejects.toMatchObject({
    code: "wrongCode"
  });
});

test("an empty email account joins the account of the phone that it proves", async () => {
  const earlier = await newRider(backend);
  const again = await signIn(backend, { email: "again@example.com" });
  await addPhone(again, earlier.user.phone);
  expect(await again.get("/me")).toMatchObject({
    id: earlier.user.id,
    name: "Asha Rao",
    email: "again@example.com"
  });
});

test("a rider can move to a free number but not to another account's", async () => {
  const [rider, other] = [await newRider(backend), await newRider(backend)];
  await backend.advance(MINUTE);
  await expect(addPhone(rider, other.user.phone)).rejects.toMatchObject({ code: "addressTaken" });
  const phone = newPhone();
  expect(await addPhone(rider, phone)).toMatchObject({ id: rider.user.id, phone });
  expect((await lastMessage(backend, rider.user.phone)).text).toContain("moved to another phone");
});

test("an email account that holds something is not joined away", async () => {
  const earlier = await newRider(backend);
  const again = await signIn(backend, { email: "settled@example.com" });
  await again.post("/me/places", { kind: "home", place: { lat: 12.93, lng: 77.58, label: "Jayanagar" } });
  await expect(addPhone(again, earlier.user.phone)).rejects.toMatchObject({ code: "addressTaken" });
});

test("confirming an email merges the empty account that signing in with it created", async () => {
  const email = "both@example.com";
  const rider = await newRider(backend, { email });
  const code = await lastCode(backend, email);
  const emailSession = await signIn(backend, { email });
  await rider.post("/me/address/verify", { email, code });
  expect(await emailSession.get("/me")).toMatchObject({ id: rider.user.id, email, emailConfirmed: true });
});

test("confirming an email never merges an account that has its own phone", async () => {
  const email = "shared@example.com";
  await confirmEmail(backend, await newRider(backend, { email }));
  await backend.advance(MINUTE);
  await expect(confirmEmail(backend, await newRider(backend, { email }))).rejects.toMatchObject({
    code: "addressTaken"
  });
});
