import * as z from "zod";
import { route } from "../../http/route.mjs";
import { idParams, moment } from "../../http/schemas.mjs";
import { Refusal } from "../../refusal.mjs";
import { hasContacts } from "../contacts/queries.mjs";
import { lockRide } from "../rides/queries.mjs";
import { ridersOwn } from "../rides/riderActions.mjs";
import { checkIn, expectCheckIn } from "./checkIns.mjs";
import { findCheckIn, findSettings, listCheckIns, saveSettings } from "./queries.mjs";

const settings = z.object({ shareAtNight: z.boolean(), checkInAtNight: z.boolean() });

const homeSafe = settings.extend({
  checkIns: z
    .array(
      z.object({
        bookingId: z.string(),
        pressing: z.boolean().describe("The trip is over, or the time nearly up"),
        dueAt: moment,
        alertedAt: moment.nullable()
      })
    )
    .describe("Those still awaited, soonest first")
});

async function checkHasContacts(db, userId) {
  if (!(await hasContacts(db, userId))) throw new Refusal(409, "safety:noContacts");
}

export function addHomeSafeRoutes(api, services) {
  const { db } = services;
  const view = async (userId) => ({
    ...(await findSettings(db, userId)),
    checkIns: await listCheckIns(db, userId)
  });
  const onOwnRide =
    (act) =>
    async ({ actor, params }) => {
      await db.transaction(async (tx) => act(tx, ridersOwn(await lockRide(tx, params.id), actor.id)));
      return view(actor.id);
    };

  api.get(
    "/me/home-safe",
    route("rider", "Home safe's settings and check-ins", { gives: homeSafe }),
    ({ actor }) => view(actor.id)
  );

  api.patch(
    "/me/home-safe",
    route("rider", "Choose what happens on night rides", { body: settings.partial(), gives: homeSafe }),
    async ({ actor, body }) => {
      if (Object.values(body).some(Boolean)) await checkHasContacts(db, actor.id);
      await saveSettings(db, { ...body, userId: actor.id });
      return view(actor.id);
    }
  );

  api.put(
    "/bookings/:id/check-in",
    route("rider", "Ask for a check-in on this trip, or for more time", {
      params: idParams,
      gives: homeSafe
    }),
    onOwnRide(async (tx, ride) => {
      const existingCheckIn = await findCheckIn(tx, ride.id);
      if (ride.status !== "started" && !existingCheckIn) throw new Refusal(409, `rides:${ride.status}Ride`);
      if (existingCheckIn?.alertedAt) throw new Refusal(409, "safety:alreadyAlerted");
      await checkHasContacts(tx, ride.userId);
      await expectCheckIn(services, tx, ride);
    })
  );

  api.post(
    "/bookings/:id/check-in",
    route("rider", "Check in as safe", { params: idParams, gives: homeSafe }),
    onOwnRide((tx, ride) => checkIn(services, tx, ride))
  );
}
