import { sql } from "../../db/sql.mjs";
import { withLearned } from "./slowdowns.mjs";

export const readSlowdowns = async (db) =>
  withLearned(await db.rows(sql`select hour, slowdown, trips from traffic_hours`));
