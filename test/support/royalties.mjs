import { randomUUID } from "node:crypto";
import { creditFirstRide } from "../../backend/features/referrals/royalty.mjs";
import { newRider } from "./riders.mjs";
import { kmSouth } from "./rides.mjs";

export const thousandRupeeTrip = { destination: kmSouth(55.89) };

export const bankDetails = { holderName: "Asha Rao", accountNumber: "001234567890", bankCode: "HDFC0001234" };

export const newFriend = (backend, referrer, profile) =>
  newRider(backend, { name: "Meera Iyer", referredByCode: referrer.user.referralCode, ...profile });

/** Credits the royalty on a new friend's first ride without driving it. Gives that ride. */
export async function earnRoyalty(backend, referrer, finalFare, profile) {
  const friend = await newFriend(backend, referrer, profile);
  const ride = { id: randomUUID(), userId: friend.user.id, finalFare };
  await backend.db.transaction((tx) => creditFirstRide(backend.services, tx, ride));
  return ride;
}

/** A rider's bank account as it waits on the staff desk. */
export async function accountToVerify(finance, rider) {
  const { bankAccounts } = await finance.get("/staff/bank-accounts");
  return bankAccounts.find((account) => account.rider.phone === rider.user.phone);
}

export async function addVerifiedAccount(finance, rider, details) {
  await rider.put("/referrals/bank-account", { ...bankDetails, ...details });
  const { id, holderName } = await accountToVerify(finance, rider);
  await finance.post(`/staff/bank-accounts/${id}/verify`, { nameAtBank: holderName.toUpperCase() });
}

/** A rider with ₹600 and a verified bank account. */
export async function newEarner(backend, finance, details) {
  const rider = await newRider(backend);
  await earnRoyalty(backend, rider, 12_000_00);
  await addVerifiedAccount(finance, rider, details);
  return rider;
}

export async function payWithdrawal(finance, { id }, bankReference = "UTR2027011100042") {
  await finance.post("/staff/payout-batches");
  return finance.post(`/staff/withdrawals/${id}/paid`, { bankReference });
}
