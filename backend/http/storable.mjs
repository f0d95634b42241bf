import { limits } from "@payana/common/limits.js";
import { Refusal } from "../refusal.mjs";

/** Refuses deep nesting, and the text that PostgreSQL cannot hold: NUL and half a surrogate pair. */
export function checkStorable(value, depth = 0) {
  if (typeof value === "string" && (value.includes("\0") || !value.isWellFormed())) {
    throw new Refusal(400, "http:badCharacter");
  }
  if (typeof value !== "object" || value === null) return;
  if (depth >= limits.bodyDepth) throw new Refusal(400, "http:tooDeep");
  for (const inner of Object.values(value)) checkStorable(inner, depth + 1);
}
