import { ticketTextForm } from "@payana/common/support.js";
import * as z from "zod";
import { createOnce } from "../../http/idempotency.mjs";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { found } from "../../refusal.mjs";
import { writtenIn } from "../chat/thread.mjs";
import { raiseEmergency } from "../emergencies/raising.mjs";
import { supportNow } from "../supportHours/hours.mjs";
import { hoursSchema } from "../supportHours/schemas.mjs";
import { checkHours, openTicket } from "./opening.mjs";
import { findTicket, listTicketsOfRider, lockOngoing, lockTicket, updateTicket } from "./queries.mjs";
import { ticket, ticketBody, ticketSummary } from "./schemas.mjs";
import { addReply } from "./tickets.mjs";
import { ticketView } from "./views.mjs";

const own = (record, rider) => found(record?.userId === rider.id && record);

export function addRiderRoutes(api, services) {
  const { db } = services;

  async function writeOnce(request, create) {
    const { id } = await createOnce(services, request, { create, read: findTicket });
    return ticketView(db, await findTicket(db, id));
  }

  api.post(
    "/support/tickets",
    route("rider", "Raise an emergency, which no limit refuses, or open another ticket", {
      body: ticketBody,
      gives: ticket,
      rateLimit: false
    }),
    (request) => {
      const { actor, body, headers, url } = request;
      const fields = { ...body, ...writtenIn(request), userId: actor.id };
      if (body.type !== "emergency")
        return writeOnce(request, (tx, id) => openTicket(services, tx, { ...fields, id }));
      // Without its body, so that a retry with a fresher position is the same SOS and no misuse of its key.
      return writeOnce({ actor, headers, url }, (tx, id) => raiseEmergency(services, tx, { ...fields, id }));
    }
  );

  api.get(
    "/support/tickets",
    route("rider", "A page of the rider's tickets, with the support hours", {
      querystring: pageQuery,
      gives: z.object({ tickets: z.array(ticketSummary), next: z.string().nullable(), hours: hoursSchema })
    }),
    async ({ actor, query }) => {
      const { items, next } = toPage(await listTicketsOfRider(db, actor.id, query), "createdAt");
      return { tickets: items, next, hours: await supportNow(services, db) };
    }
  );

  api.get(
    "/support/ongoing/:type",
    route("rider", "The open emergency or general chat", {
      params: z.object({ type: z.enum(["emergency", "general"]) }),
      gives: z.object({ ticket: ticket.nullable() })
    }),
    async ({ actor, params }) => {
      const ongoing = await lockOngoing(db, { ...params, userId: actor.id });
      return { ticket: ongoing && (await ticketView(db, ongoing)) };
    }
  );

  api.get(
    "/support/tickets/:id",
    route("rider", "One ticket with its replies", { params: idParams, gives: ticket }),
    async ({ actor, params }) => ticketView(db, own(await findTicket(db, params.id), actor))
  );

  api.post(
    "/support/tickets/:id/replies",
    route("rider", "Write on an open ticket", { params: idParams, body: ticketTextForm, gives: ticket }),
    (request) =>
      writeOnce(request, async (tx) => {
        const locked = own(await lockTicket(tx, request.params.id), request.actor);
        await checkHours(services, tx, locked);
        return addReply(services, tx, locked, { sender: "rider", ...writtenIn(request) });
      })
  );

  api.post(
    "/support/tickets/:id/read",
    route("rider", "Mark a ticket's replies as read", { params: idParams }),
    async ({ actor, params }) => {
      await updateTicket(db, own(await findTicket(db, params.id), actor).id, { unreadByRider: false });
      return {};
    }
  );
}
