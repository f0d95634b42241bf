import { limits } from "@payana/common/limits.js";
import * as z from "zod";
import { empty, raw, sql } from "../db/sql.mjs";
import { momentInput } from "./schemas.mjs";

/** The `next` of the page before: the time and id of its last row. */
export const cursorInput = z
  .string()
  .transform((text) => text.split("_"))
  .pipe(z.tuple([momentInput, z.guid()]))
  .optional();

export const pageQuery = z.object({ cursor: cursorInput });

/** Ends a `where` clause with one page by time and id, plus a row that shows whether more follow. */
export function pageClause(timeColumn, idColumn, { cursor, ascending = false }) {
  const [time, id] = [raw(timeColumn), raw(idColumn)];
  const [beyond, order] = ascending ? [raw(">"), raw("asc")] : [raw("<"), raw("desc")];
  return sql`
    ${cursor ? sql`and (${time}, ${id}) ${beyond} (${cursor[0]}, ${cursor[1]})` : empty}
    order by ${time} ${order}, ${id} ${order} limit ${raw(String(limits.page + 1))}`;
}

export function toPage(rows, timeKey) {
  const items = rows.slice(0, limits.page);
  const last = items.at(-1);
  return { items, next: rows.length > items.length ? `${last[timeKey].toISOString()}_${last.id}` : null };
}
