import * as z from "zod";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { lockRide } from "../rides/queries.mjs";
import { ridersOwn } from "../rides/riderActions.mjs";
import { shareRide, stopSharing } from "./links.mjs";
import { shared } from "./schemas.mjs";
import { viewShared } from "./view.mjs";

export function addSharingRoutes(api, services) {
  const onOwnRide =
    (act) =>
    ({ actor, params }) =>
      services.db.transaction(async (tx) => act(tx, ridersOwn(await lockRide(tx, params.id), actor.id)));

  api.post(
    "/bookings/:id/share",
    route("rider", "A link to the live trip, the same until sharing stops", {
      params: idParams,
      gives: z.object({ token: z.string(), url: z.string() })
    }),
    onOwnRide((tx, ride) => shareRide(services, tx, ride))
  );

  api.delete(
    "/bookings/:id/share",
    route("rider", "End the trip's link", { params: idParams }),
    onOwnRide(stopSharing)
  );

  api.get(
    "/shared/:token",
    route("public", "What a shared link shows", { params: z.object({ token: z.string() }), gives: shared }),
    ({ params }, reply) => {
      reply.header("x-robots-tag", "noindex");
      return viewShared(services, params.token);
    }
  );
}
