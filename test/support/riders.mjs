let phonesGiven = 0;

export const newPhone = () => `+9198450${String(++phonesGiven).padStart(5, "0")}`;

/** The newest message to an address, once everything queued has gone out. */
export async function lastMessage(backend, address) {
  await backend.settle();
  return backend.inbox.to(address).at(-1);
}

export const lastCode = async (backend, address) =>
  /\b\d{6}\b/.exec((await lastMessage(backend, address)).text)[0];

/** Signs in through the API with the code from the inbox. Gives a caller that also has `user`. */
export async function signIn(backend, address) {
  await backend.as().post("/auth/code", address);
  const code = await lastCode(backend, address.phone ?? address.email);
  const { token, user } = await backend.as().post("/auth/verify", { ...address, code });
  return { ...backend.as(token), user };
}

/** A new rider who has done the profile step. */
export async function newRider(backend, { phone = newPhone(), ...profile } = {}) {
  const rider = await signIn(backend, { phone });
  return { ...rider, user: await rider.patch("/me", { name: "Asha Rao", ...profile }) };
}

export async function confirmEmail(backend, rider) {
  const { email } = rider.user;
  rider.user = await rider.post("/me/address/verify", { email, code: await lastCode(backend, email) });
}
