// A closed app hears nothing, so what a rider must know also goes by SMS.
import { HOUR } from "@payana/common/durations.js";
import { findUser } from "../accounts/queries.mjs";

const templates = {
  book: "booked",
  accept: "assigned",
  arrive: "arrived",
  release: "searchingAgain",
  expire: "noDriver",
  warn: "stillSearching",
  remind: "reminder",
  replaceOtp: "newOtp"
};

export const driverInWords = (driver) => [driver?.name, driver?.vehicle?.plate].filter(Boolean).join(", ");

export async function sendNotice({ clock, outbox, zone }, tx, { ride, action }) {
  if (!templates[action]) return;
  const { id: userId, phone, email, pendingEmail, language } = await findUser(tx, ride.userId);
  const { otp, reference, driver, startAt } = ride;
  const message = { userId, language, lastsMs: Math.max(0, startAt - clock.now()) + HOUR };

  await outbox.sms(tx, {
    ...message,
    to: phone,
    template: `rides:${templates[action]}`,
    values: {
      otp,
      reference,
      driver: driverInWords(driver),
      time: zone.time(language).dateTime(startAt)
    }
  });
  // The mail holds the bare OTP, since an email that is not confirmed may be a stranger's.
  const to = email ?? pendingEmail;
  if (to && ["accept", "replaceOtp"].includes(action)) {
    await outbox.mail(tx, { ...message, to, template: "rides:otp", values: { otp } });
  }
}
