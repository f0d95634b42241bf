import { rolesFor } from "@payana/common/staff.js";
import { watchReasons } from "@payana/common/support.js";
import * as z from "zod";
import { toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams, moment } from "../../http/schemas.mjs";
import { tellStaff } from "../../realtime.mjs";
import { listContacts } from "../contacts/queries.mjs";
import { findTicket, listTickets } from "../support/queries.mjs";
import { phonePosition, queueQuery, staffTicket } from "../support/schemas.mjs";
import { staffTicketView } from "../support/views.mjs";
import { acknowledge } from "./answering.mjs";
import { notePosition } from "./raising.mjs";

const roles = rolesFor.support;

const emergency = staffTicket.extend({
  cause: z.enum(["sos", ...watchReasons]),
  contacts: z.array(z.object({ name: z.string(), phone: z.string() })),
  waitingSince: moment,
  escalatedAt: moment.nullable().describe("When the on-call phone was texted"),
  acknowledgedBy: z.string().nullable()
});

export function addEmergencyRoutes(api, services) {
  const { db } = services;
  const view = async (ticket) => ({
    ...(await staffTicketView(services, ticket)),
    contacts: await listContacts(db, ticket.userId)
  });

  api.post(
    "/support/position",
    route("rider", "Where the rider's phone is. Kept only during an emergency", {
      body: phonePosition,
      gives: z.object({ kept: z.boolean() }),
      rateLimit: false
    }),
    async ({ actor, body }) => {
      const moved = await notePosition(services, db, actor.id, body);
      if (moved) await tellStaff(db, "emergencies", moved.id);
      return { kept: Boolean(moved) };
    }
  );

  api.get(
    "/staff/emergencies",
    route("staff", "A page of emergencies, each in full", {
      roles,
      querystring: queueQuery,
      gives: z.object({ emergencies: z.array(emergency), next: z.string().nullable() })
    }),
    async ({ query }) => {
      const { items, next } = toPage(await listTickets(db, { ...query, type: "emergency" }), "createdAt");
      return { emergencies: await Promise.all(items.map(view)), next };
    }
  );

  api.post(
    "/staff/emergencies/:id/acknowledge",
    route("staff", "Take up an emergency, which its rider sees", {
      roles,
      params: idParams,
      gives: emergency
    }),
    async ({ actor, params }) => {
      await acknowledge(services, params.id, actor);
      return view(await findTicket(db, params.id));
    }
  );
}
