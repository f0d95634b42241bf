import { lockName } from "../../db/sql.mjs";
import { found, Refusal } from "../../refusal.mjs";
import { announce } from "./announce.mjs";
import { writeBankFile } from "./bankFile.mjs";
import { findBatch, insertBatch, listUnsettled, lockWaiting } from "./withdrawalQueries.mjs";

const MOST_IN_BATCH = 1000;

export async function createBatch(services, tx, id) {
  await lockName(tx, "payout batch");
  const waitingIds = (await lockWaiting(tx, MOST_IN_BATCH)).map((withdrawal) => withdrawal.id);
  if (!waitingIds.length) throw new Refusal(409, "payouts:nothingWaiting");
  await insertBatch(tx, { id, createdAt: services.clock.now() }, waitingIds);
  await announce(services, tx);
  return findBatch(tx, id);
}

/** Leaves out what is settled, so that a second download cannot pay anyone twice or pay a rejection. */
export async function readBatchFile({ secrets, zone }, tx, id) {
  const batch = found(await findBatch(tx, id));
  const unsettled = await listUnsettled(tx, id);
  if (!unsettled.length) throw new Refusal(409, "payouts:batchSettled");
  return {
    fileName: `payana-payouts-${zone.time().isoDate(batch.createdAt)}-batch-${batch.number}.csv`,
    csv: writeBankFile(
      unsettled.map((withdrawal) => ({ ...withdrawal, ...secrets.unseal(withdrawal.payee) }))
    )
  };
}
