import * as z from "zod";
import { createBatcher } from "../../db/batch.mjs";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { ridersOwn } from "../rides/riderActions.mjs";
import { recordFixes } from "./fixes.mjs";
import { liveView } from "./liveView.mjs";
import { findLiveRides } from "./queries.mjs";
import { fixBatch, live } from "./schemas.mjs";

export function addTrackingRoutes(api, services) {
  const { clock, db } = services;
  const recordReport = createBatcher((reports) => recordFixes(services, reports));
  const findLiveRide = createBatcher((rideIds) => findLiveRides(db, rideIds));

  api.post(
    "/driver/locations",
    route("driver", "Report GPS fixes. A recent one means on duty", {
      body: z.object({ points: fixBatch }),
      gives: z.object({ kept: z.int(), inFuture: z.int().describe("Left out: check the phone's clock") })
    }),
    ({ actor, body }) => recordReport({ driverId: actor.id, points: body.points })
  );

  api.get(
    "/bookings/:id/location",
    route("rider", "The ride's status and its driver's position", { params: idParams, gives: live }),
    async ({ actor, params }) => liveView(ridersOwn(await findLiveRide(params.id), actor.id), clock.now())
  );
}
