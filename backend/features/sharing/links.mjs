import { pages } from "@payana/common/pages.js";
import { openStatuses } from "@payana/common/rides.js";
import { Refusal } from "../../refusal.mjs";
import { hashToken, randomToken } from "../../secrets.mjs";
import { flagRide } from "../rides/queries.mjs";
import { endLinkTo, findLinkTo, insertLink } from "./queries.mjs";

const linkOf = ({ config }, token) => ({
  token,
  url: config.publicUrl + pages.sharedTrip.replace(":token", token)
});

/** The link to a `rideId` or an `emergencyId`, or null. */
export async function existingLinkTo(services, db, subject) {
  const known = await findLinkTo(db, subject);
  return known && linkOf(services, services.secrets.unseal(known.sealedToken));
}

/** The same, made on first use. The caller holds the subject's lock. */
export async function linkTo(services, tx, subject) {
  const existing = await existingLinkTo(services, tx, subject);
  if (existing) return existing;
  const token = randomToken();
  await insertLink(tx, {
    ...subject,
    tokenHash: hashToken(token),
    sealedToken: services.secrets.seal(token),
    createdAt: services.clock.now()
  });
  return linkOf(services, token);
}

export async function shareRide(services, tx, ride) {
  if (!openStatuses.includes(ride.status)) throw new Refusal(409, `rides:${ride.status}Ride`);
  await flagRide(tx, ride.id, { shared: true });
  return linkTo(services, tx, { userId: ride.userId, rideId: ride.id });
}

export async function stopSharing(tx, ride) {
  await flagRide(tx, ride.id, { shared: false });
  await endLinkTo(tx, { rideId: ride.id });
  return {};
}

/** A ride that loses its driver loses its flags too, though its link lives on. */
export async function keepSharedFlag(tx, { ride, previous }) {
  if (previous.flags.shared && !ride.flags.shared) await flagRide(tx, ride.id, { shared: true });
}
