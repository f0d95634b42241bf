import * as z from "zod";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { findRide, lockRide } from "../rides/queries.mjs";
import { ridersOwn } from "../rides/riderActions.mjs";
import { existingLinkTo, shareRide, stopSharing } from "./links.mjs";
import { shared } from "./schemas.mjs";
import { viewShared } from "./view.mjs";

const link = z.object({ token: z.string(), url: z.string() });

export function addSharingRoutes(api, services) {
  const onOwnRide =
    (act) =>
    ({ actor, params }) =>
      services.db.transaction(async (tx) => act(tx, ridersOwn(await lockRide(tx, params.id), actor.id)));

  api.post(
    "/bookings/:id/share",
    route("rider", "A link to the live trip, the same until sharing stops", {
      params: idParams,
      gives: link
    }),
    onOwnRide((tx, ride) => shareRide(services, tx, ride))
  );

  api.get(
    "/bookings/:id/share",
    route("rider", "The trip's link, if it is shared", {
      params: idParams,
      gives: z.object({ link: link.nullable() })
    }),
    async ({ actor, params }) => {
      const { id } = ridersOwn(await findRide(services.db, params.id), actor.id);
      return { link: await existingLinkTo(services, services.db, { rideId: id }) };
    }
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
