import { before, MINUTE } from "@payana/common/durations.js";
import { rolesFor } from "@payana/common/staff.js";
import { travelTitle } from "@payana/common/travel.js";
import * as z from "zod";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { found, Refusal } from "../../refusal.mjs";
import { audit } from "../staff/audit.mjs";
import { reconcile } from "./orders.mjs";
import { waitingFor } from "./outcomes.mjs";
import { findWithRider, listWaiting } from "./queries.mjs";
import { staffOrderSchema } from "./schemas.mjs";

const STUCK_AFTER = 2 * MINUTE;

export const orderView = (booking) => ({
  ...booking,
  title: travelTitle(booking.summary),
  partnerName: booking.summary.partnerName,
  waitingFor: waitingFor(booking)
});

export function addStaffRoutes(api, services) {
  const { clock, db } = services;

  api.get(
    "/staff/travel/orders",
    route("staff", "Travel orders that wait for a partner", {
      roles: rolesFor.support,
      querystring: pageQuery,
      gives: z.object({ orders: z.array(staffOrderSchema), next: z.string().nullable() })
    }),
    async ({ query }) => {
      const rows = await listWaiting(db, before(clock.now(), STUCK_AFTER), query.cursor);
      const { items, next } = toPage(rows, "waitingSince");
      return { orders: items.map(orderView), next };
    }
  );

  api.post(
    "/staff/travel/orders/:id/reconcile",
    route("staff", "Ask an order's partner now", {
      roles: rolesFor.support,
      params: idParams,
      gives: staffOrderSchema
    }),
    async ({ actor, params }) => {
      const order = found(await findWithRider(db, params.id));
      await audit(services, db, actor, "travel.reconcile", order.id);
      const answered = await reconcile(services, order);
      if (!answered) throw new Refusal(503, "travel:partnerSilent");
      return orderView({ ...order, ...answered });
    }
  );
}
