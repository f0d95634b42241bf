import { labelInput, nameInput, optionalInput } from "@payana/common/inputs.js";
import { savedPlaceKinds } from "@payana/common/savedPlaces.js";
import * as z from "zod";
import { createOnce } from "../../http/idempotency.mjs";
import { route } from "../../http/route.mjs";
import { idParams, place, point } from "../../http/schemas.mjs";
import { found } from "../../refusal.mjs";
import {
  deleteSavedPlace,
  findSavedPlace,
  listLatestDestinations,
  listSavedPlaces,
  updateSavedPlace
} from "./queries.mjs";
import { pickRecent } from "./recent.mjs";
import { savePlace } from "./saving.mjs";

const kind = z.enum(savedPlaceKinds);
const placeInput = point.extend({ label: labelInput, locality: optionalInput(labelInput) });
const changesBody = z.object({ name: optionalInput(nameInput), place: placeInput.optional() });

const savedPlace = z.object({
  id: z.string(),
  kind,
  name: z.string().nullable().describe("Null for Home and Work"),
  place: place.extend({ locality: z.string().optional() })
});

export function addSavedPlaceRoutes(api, services) {
  const { db } = services;

  api.get(
    "/me/places",
    route("rider", "Saved places and recent destinations", {
      gives: z.object({ saved: z.array(savedPlace), recent: z.array(place) })
    }),
    async ({ actor }) => {
      const saved = await listSavedPlaces(db, actor.id);
      const places = saved.map((entry) => entry.place);
      return { saved, recent: pickRecent(await listLatestDestinations(db, actor.id), places) };
    }
  );

  api.post(
    "/me/places",
    route("rider", "Save a place", {
      body: changesBody.extend({ kind, place: placeInput }),
      gives: savedPlace
    }),
    (request) =>
      createOnce(services, request, {
        create: (tx, id) => savePlace(tx, { ...request.body, id, userId: request.actor.id }),
        read: async (tx, id) => found(await findSavedPlace(tx, id))
      })
  );

  api.patch(
    "/me/places/:id",
    route("rider", "Rename or move a saved place", {
      params: idParams,
      body: changesBody,
      gives: savedPlace
    }),
    async ({ actor, params, body }) =>
      found(await updateSavedPlace(db, { ...params, userId: actor.id }, body))
  );

  api.delete(
    "/me/places/:id",
    route("rider", "Remove a saved place", { params: idParams }),
    async ({ actor, params }) => found(await deleteSavedPlace(db, { ...params, userId: actor.id }))
  );
}
