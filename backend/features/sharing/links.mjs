import { pages } from "@payana/common/pages.js";
import { openStatuses } from "@payana/common/rides.js";
import { Refusal } from "../../refusal.mjs";
import { hashToken, randomToken } from "../../secrets.mjs";
import { flagRide } from "../rides/queries.mjs";
import { endLinkTo, findLinkTo, insertLink } from "./queries.mjs";

/** The link to a `rideId` or an `emergencyId`, made on first use. The caller holds that subject's lock. */
export async function linkTo({ clock, config, secrets }, tx, subject) {
  const known = await findLinkTo(tx, subject);
  const token = known ? secrets.unseal(known.sealedToken) : randomToken();
  if (!known) {
    await insertLink(tx, {
      ...subject,
      tokenHash: hashToken(token),
      sealedToken: secrets.seal(token),
      createdAt: clock.now()
    });
  }
  return { token, url: config.publicUrl + pages.sharedTrip.replace(":token", token) };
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
