import { rolesFor } from "@payana/common/staff.js";
import { ticketTextForm } from "@payana/common/support.js";
import * as z from "zod";
import { createOnce } from "../../http/idempotency.mjs";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams, moment } from "../../http/schemas.mjs";
import { tellStaff } from "../../realtime.mjs";
import { found } from "../../refusal.mjs";
import { writtenIn } from "../chat/thread.mjs";
import { listSuspendedDrivers } from "../drivers/queries.mjs";
import { setStaffSuspension } from "../drivers/registry.mjs";
import { audit } from "../staff/audit.mjs";
import { countWaiting, findTicket, listTickets, lockTicket } from "./queries.mjs";
import { queueQuery, rider, scene, staffTicket, ticketSummary } from "./schemas.mjs";
import { addReply, closeTicket } from "./tickets.mjs";
import { staffTicketView } from "./views.mjs";

const roles = rolesFor.support;
const oneTicket = { roles, params: idParams, gives: staffTicket };
const suspension = z.object({ suspended: z.boolean() });
const suspendedDriver = scene.shape.driver.unwrap().extend({ staffSuspendedAt: moment });

export function addStaffRoutes(api, services) {
  const { db } = services;
  const view = async ({ id }) => staffTicketView(services, found(await findTicket(db, id)));

  api.get(
    "/staff/tickets",
    route("staff", "A page of tickets: of one type, or all but emergencies", {
      roles,
      querystring: queueQuery.extend({ type: ticketSummary.shape.type.optional() }),
      gives: z.object({ tickets: z.array(ticketSummary.extend({ rider })), next: z.string().nullable() })
    }),
    async ({ query }) => {
      const { items, next } = toPage(await listTickets(db, query), "createdAt");
      return { tickets: items, next };
    }
  );

  api.get(
    "/staff/tickets/waiting",
    route("staff", "How many tickets of each type await staff", {
      roles,
      gives: z.object({ waiting: z.record(z.string(), z.int()) })
    }),
    async () => ({
      waiting: Object.fromEntries((await countWaiting(db)).map(({ type, count }) => [type, count]))
    })
  );

  api.get("/staff/tickets/:id", route("staff", "One ticket in full", oneTicket), ({ params }) =>
    view(params)
  );

  api.post(
    "/staff/tickets/:id/replies",
    route("staff", "Answer a ticket", { ...oneTicket, body: ticketTextForm }),
    async (request) => {
      const { actor, params } = request;
      async function create(tx) {
        const ticket = found(await lockTicket(tx, params.id));
        await audit(services, tx, actor, "replyToTicket", ticket.id);
        return addReply(services, tx, ticket, { sender: "staff", ...writtenIn(request) });
      }
      return view(await createOnce(services, request, { create, read: findTicket }));
    }
  );

  api.post(
    "/staff/tickets/:id/close",
    route("staff", "Close a ticket. An emergency's link ends with it", oneTicket),
    async ({ actor, params }) => {
      await db.transaction(async (tx) => {
        const ticket = found(await lockTicket(tx, params.id));
        if (ticket.closedAt) return;
        await closeTicket(services, tx, ticket);
        await audit(services, tx, actor, "closeTicket", ticket.id);
      });
      return view(params);
    }
  );

  api.get(
    "/staff/drivers/suspended",
    route("staff", "Drivers suspended by staff, most recent first", {
      roles,
      querystring: pageQuery,
      gives: z.object({ drivers: z.array(suspendedDriver), next: z.string().nullable() })
    }),
    async ({ query }) => {
      const { items, next } = toPage(await listSuspendedDrivers(db, query.cursor), "staffSuspendedAt");
      return { drivers: items, next };
    }
  );

  api.put(
    "/staff/drivers/:id/suspension",
    route("staff", "Suspend or reinstate a driver", {
      roles,
      params: idParams,
      body: suspension,
      gives: suspension
    }),
    ({ actor, params, body }) =>
      db.transaction(async (tx) => {
        await setStaffSuspension(services, tx, params.id, body.suspended);
        await audit(services, tx, actor, body.suspended ? "suspendDriver" : "reinstateDriver", params.id);
        for (const topic of ["tickets", "emergencies"]) await tellStaff(tx, topic);
        return body;
      })
  );
}
