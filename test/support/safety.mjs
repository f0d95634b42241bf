import { newPhone, newRider } from "./riders.mjs";

/** A new rider with one trusted contact, who is at `contact`. */
export async function newRiderWithContact(backend, profile) {
  const rider = await newRider(backend, profile);
  return { ...rider, contact: await rider.post("/me/contacts", { name: "Amma", phone: newPhone() }) };
}

export const raiseSos = (rider, fields, headers) =>
  rider.post("/support/tickets", { type: "emergency", ...fields }, headers);

/** Every SMS to a phone, once all that is queued has gone out. */
export async function textsTo(backend, { phone }) {
  await backend.settle();
  return backend.inbox.to(phone).map(({ text }) => text);
}

/** What the link in a message shows to someone who is not signed in. */
export const followLink = (backend, text) => backend.as().get(`/shared/${/\/t\/(\S+)/.exec(text)[1]}`);
