import { optionalInput } from "@payana/common/inputs.js";
import { limits } from "@payana/common/limits.js";
import { placeCategories } from "@payana/common/places.js";
import * as z from "zod";
import { route } from "../../http/route.mjs";
import { place, pointText } from "../../http/schemas.mjs";
import { Refusal } from "../../refusal.mjs";
import { text } from "../../text.mjs";
import { namePin } from "./namePin.mjs";
import { searchPlaces } from "./search/searchPlaces.mjs";

const locatedPlace = place.extend({ locality: z.string().nullable() });

function pinLabel({ name, isExact }, t) {
  if (!name) return t("places:pinned");
  return isExact ? name : t("places:near", { place: name });
}

export function addPlaceRoutes(api, lookUp) {
  api.get(
    "/places",
    route("public", "Find places by name, © OpenStreetMap contributors", {
      querystring: z.object({
        q: z.string("input:required").max(limits.label, "input:label"),
        near: optionalInput(pointText)
      }),
      gives: z.object({ places: z.array(locatedPlace.extend({ category: z.enum(placeCategories) })) })
    }),
    ({ query: { q, near } }) =>
      lookUp((gazetteer, map) => ({ places: searchPlaces(gazetteer, q, near ?? map.centre) }))
  );

  api.get(
    "/places/reverse",
    route("public", "Name a point, © OpenStreetMap contributors", {
      querystring: z.object({ at: pointText }),
      gives: locatedPlace
    }),
    async ({ query: { at }, language }) => {
      const pin = await lookUp((gazetteer) => namePin(gazetteer, at));
      if (!pin) throw new Refusal(422, "routing:areaNotServed");
      return { ...at, label: pinLabel(pin, text.getFixedT(language)), locality: pin.locality };
    }
  );
}
