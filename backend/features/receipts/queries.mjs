import { sql } from "../../db/sql.mjs";

/** Null when a receipt for this fare, or for a later and lower one, has already gone. */
export const claimReceipt = (tx, { id, finalFare }) =>
  tx.row(sql`
    insert into receipts (ride_id, total) values (${id}, ${finalFare})
    on conflict (ride_id) do update set total = excluded.total where receipts.total > excluded.total
    returning ride_id`);
