import { tellRider, tellStaff } from "../../realtime.mjs";
import { findUser } from "../accounts/queries.mjs";

/** Refreshes the desk and the rider's app and, given a `template`, tells the rider by SMS. */
export async function announce({ outbox }, tx, userId, template, values) {
  await tellStaff(tx, "payouts");
  if (!userId) return;
  await tellRider(tx, userId, "referrals");
  if (!template) return;
  const { phone, language } = await findUser(tx, userId);
  await outbox.sms(tx, { to: phone, template, values, language, userId });
}
