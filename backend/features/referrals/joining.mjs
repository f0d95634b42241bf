import { plainDigits } from "@payana/common/inputs.js";
import { tellRider } from "../../realtime.mjs";
import { Refusal } from "../../refusal.mjs";
import { updateUser } from "../accounts/queries.mjs";
import { lockWalletOf } from "./ledgerQueries.mjs";
import { findCodeOwner, findCompletedRide, insertReferral } from "./queries.mjs";

const refusal = (code) => new Refusal(422, `referrals:${code}`, { field: "referredByCode" });

export async function joinByCode({ clock }, tx, { user, code }) {
  const referrer = await findCodeOwner(tx, plainDigits(code));
  if (!referrer) throw refusal("unknownReferralCode");
  if (referrer.id === user.id) throw refusal("selfReferral");
  if (referrer.id === user.referredBy) return;
  if (user.referredBy) throw refusal("alreadyReferred");
  if (referrer.referredBy === user.id) throw refusal("mutualReferral");
  if (await findCompletedRide(tx, user.id)) throw refusal("alreadyRode");

  const wallet = await lockWalletOf(tx, referrer.id);
  await insertReferral(tx, { walletId: wallet.id, refereeId: user.id, createdAt: clock.now() });
  await updateUser(tx, user.id, { referredBy: referrer.id });
  await tellRider(tx, referrer.id, "referrals");
}
