import { ROYALTY_PERCENT } from "@payana/common/referrals.js";
import { tellRider } from "../../realtime.mjs";
import { findUser } from "../accounts/queries.mjs";
import { credit, takeBack } from "./ledger.mjs";
import { lockWallet } from "./ledgerQueries.mjs";
import { findReferralOf, insertRoyaltyPhone, updateReferral } from "./queries.mjs";

const royaltyOn = (fare) => Math.floor((fare * ROYALTY_PERCENT) / 100);

/** Says whether the rider's phone had yet to earn anyone a royalty. From now on it has. */
async function spendPhone({ secrets }, tx, userId) {
  const { phone } = await findUser(tx, userId);
  return Boolean(await insertRoyaltyPhone(tx, secrets.lastingDigest("royalty", phone)));
}

export async function creditFirstRide(services, tx, ride) {
  const referral = await findReferralOf(tx, ride.userId);
  if (referral?.status !== "joined") return;

  const wallet = await lockWallet(tx, referral.walletId);
  // The referrer may have been erased while we waited for the lock.
  if (!wallet.userId) return;
  const royalty = (await spendPhone(services, tx, ride.userId)) ? royaltyOn(ride.finalFare) : 0;
  await updateReferral(tx, referral.id, { status: "qualified", royalty, rideId: ride.id });
  await credit(services, tx, wallet, { kind: "royalty", amount: royalty, causeId: referral.id });
  await tellRider(tx, wallet.userId, "referrals");
}

export async function followLoweredFare(services, tx, ride) {
  const referral = await findReferralOf(tx, ride.userId);
  const royalty = royaltyOn(ride.finalFare);
  if (referral?.rideId !== ride.id || royalty >= referral.royalty) return;

  const wallet = await lockWallet(tx, referral.walletId);
  await updateReferral(tx, referral.id, { royalty });
  await takeBack(services, tx, wallet, { amount: referral.royalty - royalty, causeId: referral.id });
  if (wallet.userId) await tellRider(tx, wallet.userId, "referrals");
}
