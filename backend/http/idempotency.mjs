import { randomUUID } from "node:crypto";
import { limits } from "@payana/common/limits.js";
import { sql } from "../db/sql.mjs";
import { Refusal } from "../refusal.mjs";
import { hashToken } from "../secrets.mjs";

/**
 * Runs `create(tx, id)` in a transaction, once for each Idempotency-Key, and gives its result.
 * A repeat waits for the first try and gives `read(tx, id)` of the same record instead.
 */
export function createOnce({ clock, db, secrets }, request, { create, read }) {
  const id = randomUUID();
  const key = request.headers["idempotency-key"];
  if (key?.length > limits.label) throw new Refusal(400, "http:badKey");
  if (!key) return db.transaction((tx) => create(tx, id));

  const requestHash = secrets.lastingDigest("request", request.url + JSON.stringify(request.body));
  return db.transaction(async (tx) => {
    const first = await tx.row(sql`
      insert into idempotency_keys as kept (actor_id, key_hash, request_hash, record_id, created_at)
      values (${request.actor.id}, ${hashToken(key)}, ${requestHash}, ${id}, ${clock.now()})
      on conflict (actor_id, key_hash) do update set record_id = kept.record_id
      returning record_id, request_hash`);
    if (first.requestHash !== requestHash) throw new Refusal(422, "http:keyReused");
    if (first.recordId !== id) return read(tx, first.recordId);

    const record = await create(tx, id);
    // `create` may find that the record is there already, under another id.
    if (record?.id && record.id !== id) {
      await tx.row(sql`
        update idempotency_keys set record_id = ${record.id}
        where actor_id = ${request.actor.id} and key_hash = ${hashToken(key)}`);
    }
    return record;
  });
}
