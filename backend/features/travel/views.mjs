import { cabFacts } from "./cabs.mjs";
import { canCancel, waitingFor } from "./outcomes.mjs";
import { travelBookingSchema } from "./schemas.mjs";

/** Parsed here, because other features pass it on without knowing which columns are private. */
export const bookingView = ({ clock, secrets }, booking) =>
  travelBookingSchema.parse({
    ...booking,
    kind: "travel",
    travellers: secrets.unseal(booking.sealedTravellers),
    waitingFor: waitingFor(booking),
    canCancel: canCancel(booking, clock.now())
  });

export const detailView = async (services, booking) => ({
  ...bookingView(services, booking),
  ...(await cabFacts(services, booking))
});
