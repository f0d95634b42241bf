import { asSent, fareRuleInput, promoInput } from "@payana/common/priceInputs.js";
import { bookingTypes } from "@payana/common/rides.js";
import { rolesFor } from "@payana/common/staff.js";
import * as z from "zod";
import { createOnce } from "../../http/idempotency.mjs";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams, moment, momentInput } from "../../http/schemas.mjs";
import { promoRefusal } from "../fares/promos.mjs";
import { paise } from "../fares/schemas.mjs";
import { addPromo, endPromo, savePromo, saveRule } from "./editing.mjs";
import { listPromos, lockPromoById } from "./queries.mjs";

const roles = rolesFor.finance;
const promoBody = promoInput(asSent, momentInput);

const promo = z.object({
  id: z.string(),
  code: z.string(),
  state: z.enum(["live", "promoNotStarted", "promoExpired", "promoUsedUp"]),
  flat: paise.nullable(),
  percent: z.int().nullable(),
  cap: paise.nullable(),
  minFare: paise,
  startsAt: moment.nullable(),
  endsAt: moment.nullable(),
  riderLimit: z.int().nullable(),
  totalLimit: z.int().nullable(),
  uses: z.int()
});

export function addPriceRoutes(api, services) {
  const { clock, db } = services;
  const view = (row) => ({
    ...row,
    state: promoRefusal(row, { now: clock.now(), riderUses: 0 })?.code ?? "live"
  });
  const changePromo =
    (change) =>
    async ({ actor, params, body }) =>
      view(await db.transaction((tx) => change(services, tx, actor, { ...body, ...params })));

  for (const bookingType of [...bookingTypes, "driverHire"]) {
    api.put(
      `/staff/fare-rules/${bookingType}/:id`,
      route("staff", "Set a fare rule's amounts, for new estimates", {
        roles,
        params: idParams,
        body: fareRuleInput(asSent, bookingType)
      }),
      async ({ actor, params, body }) => {
        await db.transaction((tx) =>
          saveRule(services, tx, actor, { ...params, bookingType, amounts: body })
        );
        return {};
      }
    );
  }

  api.get(
    "/staff/promos",
    route("staff", "Promos, newest first", {
      roles,
      querystring: pageQuery,
      gives: z.object({ promos: z.array(promo), next: z.string().nullable() })
    }),
    async ({ query }) => {
      const { items, next } = toPage(await listPromos(db, query.cursor), "createdAt");
      return { promos: items.map(view), next };
    }
  );

  api.post(
    "/staff/promos",
    route("staff", "Add a promo", { roles, body: promoBody, gives: promo }),
    async (request) => {
      const create = (tx, id) => addPromo(services, tx, request.actor, { ...request.body, id });
      return view(await createOnce(services, request, { create, read: lockPromoById }));
    }
  );

  const onePromo = { roles, params: idParams, gives: promo };
  api.put(
    "/staff/promos/:id",
    route("staff", "Replace a promo's terms", { ...onePromo, body: promoBody }),
    changePromo(savePromo)
  );
  api.post("/staff/promos/:id/end", route("staff", "End a promo now", onePromo), changePromo(endPromo));
}
