import * as z from "zod";
import { route } from "../../http/route.mjs";
import { moment } from "../../http/schemas.mjs";
import { Refusal } from "../../refusal.mjs";
import { text } from "../../text.mjs";
import { findUser } from "../accounts/queries.mjs";
import { userSchema, userView } from "../accounts/schemas.mjs";
import { keepAccount, requestDeletion } from "./deletion.mjs";

const emergencyCalls = ["/api/support/tickets", "/api/support/tickets/:id/replies", "/api/support/position"];
const openToLeavers = ["/api/me/deletion", "/api/auth/sign-out", ...emergencyCalls];

const dataSchema = z
  .object({ about: z.string(), exportedAt: moment, profile: userSchema })
  .catchall(z.unknown().describe("One list for each kind of record"));

/** Nothing new may start on an account that is about to be erased. */
async function refuseLeavers(request) {
  if (!request.actor?.deletionRequestedAt || request.method === "GET") return;
  if (!openToLeavers.includes(request.routeOptions.url)) throw new Refusal(409, "privacy:accountLeaving");
}

export function addPrivacyRoutes(api, services) {
  const { clock, db, events } = services;
  api.addHook("onRequest", refuseLeavers);

  api.get(
    "/me/data",
    route("rider", "Everything that Payana holds about the rider", {
      gives: dataSchema,
      rateLimit: { max: 5 }
    }),
    ({ actor, language }) =>
      db.transaction(async (tx) => {
        const cover = {
          about: text.t("privacy:aboutExport", { lng: language }),
          exportedAt: clock.now(),
          profile: userView(await findUser(tx, actor.id))
        };
        return Object.assign(cover, ...(await events.emit(tx, "account.exporting", { userId: actor.id })));
      })
  );

  api.post(
    "/me/deletion",
    route("rider", "Ask for the account to be deleted", { gives: z.object({ eraseAt: moment }) }),
    async ({ actor }) => ({ eraseAt: await requestDeletion(services, actor.id) })
  );

  api.delete("/me/deletion", route("rider", "Keep the account", { gives: userSchema }), async ({ actor }) =>
    userView(await keepAccount(services, actor.id))
  );
}
