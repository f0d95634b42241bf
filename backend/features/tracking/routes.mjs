import * as z from "zod";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { found } from "../../refusal.mjs";
import { recordFixes } from "./fixes.mjs";
import { liveView } from "./liveView.mjs";
import { findLiveRide } from "./queries.mjs";
import { fixBatch, live } from "./schemas.mjs";

export function addTrackingRoutes(api, services) {
  const { clock, db } = services;

  api.post(
    "/driver/locations",
    route("driver", "Report GPS fixes. A recent one means on duty", {
      body: z.object({ points: fixBatch }),
      gives: z.object({ kept: z.int(), inFuture: z.int().describe("Left out: check the phone's clock") })
    }),
    ({ actor, body }) => recordFixes(services, actor.id, body.points)
  );

  api.get(
    "/bookings/:id/location",
    route("rider", "The ride's status and its driver's position", { params: idParams, gives: live }),
    async ({ actor, params }) => liveView(found(await findLiveRide(db, params.id, actor.id)), clock.now())
  );
}
