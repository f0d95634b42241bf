import * as z from "zod";
import { route } from "../../http/route.mjs";
import { addDriverAction } from "../rides/driverRoutes.mjs";
import { rideSummary } from "../rides/schemas.mjs";
import { acceptOffer } from "./assignment.mjs";
import { findOffers } from "./queries.mjs";

const offer = rideSummary
  .omit({ id: true, reference: true, riderCar: true, finalFare: true, paymentMethod: true, paidAt: true })
  .extend({ bookingId: z.string(), metresToPickup: z.int() });

export const createFeature = (services) => ({
  routes(api) {
    api.get(
      "/driver/offers",
      route("driver", "Rides that the driver may accept", { gives: z.object({ offers: z.array(offer) }) }),
      async ({ actor }) => {
        const rides = await findOffers(services.db, actor.id, services.clock.now());
        return { offers: rides.map((ride) => ({ ...ride, bookingId: ride.id })) };
      }
    );

    addDriverAction(api, services, "accept", { summary: "Take an offered ride", act: acceptOffer });
  }
});
