import { columnsAndValues, sql } from "../../db/sql.mjs";

export const findRecentCodes = (db, { addressHash, ipHash }, since) =>
  db.row(sql`
    select array(select created_at from codes
                 where address_hash = ${addressHash} and created_at > ${since} order by created_at) as sent_at,
           (select count(*) from codes where ip_hash = ${ipHash} and created_at > ${since}) as from_ip`);

export const insertCode = (db, code) => db.row(sql`insert into codes ${columnsAndValues(code)}`);

/** Tries an address's newest code, and says whether it was right. */
export async function spendTry(db, { addressHash, codeHash, sentAfter }) {
  const attempt = await db.row(sql`
    update codes set tries_left = case when code_hash = ${codeHash} then 0 else tries_left - 1 end
    where id = (select id from codes where address_hash = ${addressHash} order by created_at desc limit 1)
      and tries_left > 0 and created_at > ${sentAfter}
    returning code_hash = ${codeHash} as matched`);
  return Boolean(attempt?.matched);
}
