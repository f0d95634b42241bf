import { messageInput } from "@payana/common/inputs.js";
import * as z from "zod";
import { createOnce } from "../../http/idempotency.mjs";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { driversOwn } from "../rides/driverActions.mjs";
import { findRide, lockRide } from "../rides/queries.mjs";
import { ridersOwn } from "../rides/riderActions.mjs";
import { markRead, readThread, sendMessage } from "./messages.mjs";
import { findMessage } from "./queries.mjs";
import { messageFrom, writtenIn } from "./thread.mjs";

const sides = {
  rider: { url: "/bookings/:id/messages", own: ridersOwn },
  driver: { url: "/driver/bookings/:id/messages", own: driversOwn }
};

const message = messageFrom(Object.keys(sides)).extend({ bookingId: z.string() });
const thread = z.object({ messages: z.array(message), open: z.boolean().describe("False: read-only") });

export function addChatRoutes(api, services) {
  const { db } = services;

  for (const [sender, { url, own }] of Object.entries(sides)) {
    api.get(
      url,
      route(sender, "The chat between the rider and the present driver", { params: idParams, gives: thread }),
      async ({ actor, params }) => readThread(db, own(await findRide(db, params.id), actor.id))
    );

    api.post(
      url,
      route(sender, "Send a message", {
        params: idParams,
        body: z.object({ text: messageInput }),
        gives: message
      }),
      (request) =>
        createOnce(services, request, {
          async create(tx, id) {
            const ride = own(await lockRide(tx, request.params.id), request.actor.id);
            return sendMessage(services, tx, ride, { id, sender, ...writtenIn(request) });
          },
          read: findMessage
        })
    );
  }

  api.post(
    "/bookings/:id/messages/read",
    route("rider", "Mark the chat as read, up to a message", {
      params: idParams,
      body: z.object({ upTo: idParams.shape.id }),
      gives: z.object({ unreadMessages: z.int() })
    }),
    ({ actor, params, body }) =>
      db.transaction(async (tx) =>
        markRead(tx, ridersOwn(await lockRide(tx, params.id), actor.id), body.upTo)
      )
  );
}
