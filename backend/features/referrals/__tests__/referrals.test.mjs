import { DAY } from "@payana/common/durations.js";
import { retention } from "@payana/common/retention.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { lastCode, newPhone, newRider } from "../../../../test/support/riders.mjs";
import { takeRide } from "../../../../test/support/rides.mjs";
import { newFriend, thousandRupeeTrip } from "../../../../test/support/royalties.mjs";
import { searchDatabase } from "../../../../test/support/searchDatabase.mjs";
import { lowerFare } from "../../rides/completion.mjs";
import { lockRide } from "../../rides/queries.mjs";

const backend = useBackend();

const useCode = (rider, referredByCode) => rider.patch("/me", { referredByCode });

test("only a friend's first ride earns, and only their first name shows", async () => {
  const rider = await newRider(backend);
  const { code, link } = await rider.get("/referrals");
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(link).toBe(`https://payana.example/r/${code}`);

  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  const friend = await newFriend(backend, rider, { name: "K. Meera Iyer", referredByCode: typed });
  expect(await useCode(friend, code)).toMatchObject({ referredBy: rider.user.id });
  expect(await rider.get("/referrals")).toMatchObject({
    balance: 0,
    referrals: [{ name: "Meera", status: "joined" }]
  });

  await takeRide(backend, friend, { plan: thousandRupeeTrip });
  await takeRide(backend, friend);
  expect(await rider.get("/referrals")).toMatchObject({
    balance: 50_00,
    referrals: [{ status: "qualified", royalty: 50_00 }]
  });
});

test("the royalty follows a lowered first fare, and no later one", async () => {
  const rider = await newRider(backend);
  const friend = await newFriend(backend, rider);
  for (const total of [199_00, 100_00]) {
    const { ride } = await takeRide(backend, friend);
    await backend.db.transaction(async (tx) =>
      lowerFare(backend.services, tx, await lockRide(tx, ride.id), total)
    );
    expect(await rider.get("/referrals")).toMatchObject({ balance: 9_95, referrals: [{ royalty: 9_95 }] });
  }
});

test("a code that cannot count is refused beside its field", async () => {
  const [rider, veteran] = [await newRider(backend), await newRider(backend)];
  const friend = await newFriend(backend, rider);
  await takeRide(backend, veteran);

  const tries = {
    unknownReferralCode: [rider, "NOSUCH00"],
    selfReferral: [rider, rider.user.referralCode],
    mutualReferral: [rider, friend.user.referralCode],
    alreadyReferred: [friend, veteran.user.referralCode],
    alreadyRode: [veteran, rider.user.referralCode]
  };
  for (const [code, attempt] of Object.entries(tries)) {
    await expect(useCode(...attempt)).rejects.toMatchObject({
      code,
      fields: { referredByCode: expect.any(String) }
    });
  }
});

test("a re-created account earns no second royalty, and the first one stands", async () => {
  const rider = await newRider(backend);
  const [friend, neverRode] = [await newFriend(backend, rider), await newFriend(backend, rider)];
  await takeRide(backend, friend);
  for (const leaver of [friend, neverRode]) await leaver.post("/me/deletion");
  await backend.advance(retention.erasureDays * DAY);

  await takeRide(backend, await newFriend(backend, rider, { phone: friend.user.phone }));
  expect(await rider.get("/referrals")).toMatchObject({
    balance: 11_00,
    referrals: [
      { name: "Meera", royalty: 0 },
      { name: null, royalty: 11_00 }
    ]
  });
});

test("erasure after a change of phone keeps only the hash of the phone that earned the royalty", async () => {
  const friend = await newFriend(backend, await newRider(backend));
  await takeRide(backend, friend);
  const phone = newPhone();
  await friend.post("/me/address/code", { phone });
  await friend.post("/me/address/verify", { phone, code: await lastCode(backend, phone) });
  await friend.post("/me/deletion");
  await backend.advance(retention.erasureDays * DAY);

  const hashPhone = (number) => backend.services.secrets.lastingDigest("royalty", number);
  const matches = await searchDatabase(backend, {
    first: hashPhone(friend.user.phone),
    second: hashPhone(phone)
  });
  expect(matches.royalty_phones).toEqual(["first"]);
});
