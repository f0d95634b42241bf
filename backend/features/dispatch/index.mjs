import { SECOND } from "@payana/common/durations.js";
import * as z from "zod";
import { route } from "../../http/route.mjs";
import { addDriverAction } from "../rides/driverRoutes.mjs";
import { rideSummary } from "../rides/schemas.mjs";
import { acceptOffer } from "./assignment.mjs";
import { findOffers, listRideIdsWithNearbyDriver } from "./queries.mjs";

const offer = rideSummary
  .omit({ id: true, reference: true, riderCar: true, finalFare: true, paymentMethod: true, paidAt: true })
  .extend({ bookingId: z.string(), metresToPickup: z.int() });

export function createFeature(services) {
  const { clock, db } = services;
  // Lets a distant driver's request skip these rides without searching for a nearer driver. An outdated
  // entry delays an offer by about a second, and never causes one.
  let rideIdsWithNearbyDriver = [];

  async function refreshNearbyDrivers() {
    rideIdsWithNearbyDriver = await listRideIdsWithNearbyDriver(db, clock.now());
  }

  return {
    routes(api) {
      api.get(
        "/driver/offers",
        route("driver", "Rides that the driver may accept", { gives: z.object({ offers: z.array(offer) }) }),
        async ({ actor }) => {
          const rides = await findOffers(db, { driverId: actor.id, rideIdsWithNearbyDriver }, clock.now());
          return { offers: rides.map((ride) => ({ ...ride, bookingId: ride.id })) };
        }
      );

      addDriverAction(api, services, "accept", { summary: "Take an offered ride", act: acceptOffer });
    },
    loops: { refreshNearbyDrivers: { everyMs: SECOND, work: refreshNearbyDrivers } }
  };
}
