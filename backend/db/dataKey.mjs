import { createSecrets } from "../secrets.mjs";
import { openDatabase } from "./pool.mjs";
import { sql } from "./sql.mjs";

/**
 * Records the fingerprint of DATA_KEY on the first start, and throws if a later start has another key.
 * Such a process could not decrypt stored values, and would write values that the others cannot.
 */
export async function verifyDataKey(config) {
  const fingerprint = createSecrets(config).lastingDigest("dataKey", "");
  const db = openDatabase(config);
  const upsert = sql`
    insert into data_key (fingerprint) values (${fingerprint})
    on conflict (singleton) do update set singleton = true returning fingerprint`;
  const stored = await db.row(upsert).finally(db.close);
  if (stored.fingerprint !== fingerprint) {
    throw new Error(
      "DATA_KEY is not the key that this database was encrypted with. Restore the original value."
    );
  }
}
