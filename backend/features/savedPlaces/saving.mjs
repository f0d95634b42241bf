import { limits } from "@payana/common/limits.js";
import { found, InvalidInput, Refusal } from "../../refusal.mjs";
import { lockUser } from "../accounts/queries.mjs";
import { deleteSavedPlace, insertSavedPlace, listSavedPlaces } from "./queries.mjs";

/** A new Home or Work replaces the old one. Only the other places count toward the limit. */
export async function savePlace(tx, { id, userId, kind, name, place }) {
  found(await lockUser(tx, userId));
  const ofKind = (await listSavedPlaces(tx, userId)).filter((saved) => saved.kind === kind);

  if (kind !== "other") {
    for (const earlier of ofKind) await deleteSavedPlace(tx, { id: earlier.id, userId });
    return insertSavedPlace(tx, { id, userId, kind, place });
  }
  if (!name) throw new InvalidInput("name", "input:name");
  if (ofKind.length >= limits.savedPlaces) throw new Refusal(409, "savedPlaces:tooManyPlaces");
  return insertSavedPlace(tx, { id, userId, kind, name, place });
}
