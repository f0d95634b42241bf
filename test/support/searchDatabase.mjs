import { raw, sql } from "../../backend/db/sql.mjs";

function unsealed(secrets, text) {
  try {
    return [secrets.unseal(text)];
  } catch {
    return [];
  }
}

/** Every value in a row, however deep in JSON, and also what a sealed one holds. */
function textsIn(secrets, value) {
  if (value === null) return [];
  const inner = (values) => values.flatMap((part) => textsIn(secrets, part));
  if (typeof value === "object") return [...Object.keys(value), ...inner(Object.values(value))];
  return [String(value), ...inner(unsealed(secrets, String(value)))];
}

/** Searches every column of every table in every schema. Gives `{table: [names of the marks found]}`. */
export async function searchDatabase({ db, services }, marks) {
  const tables = await db.rows(sql`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const found = {};
  for (const { name } of tables) {
    const { rows } = await db.row(sql`select jsonb_agg(whole) as rows from ${raw(name)} whole`);
    const text = textsIn(services.secrets, rows).join("\n").toLowerCase();
    found[name] = Object.keys(marks).filter((mark) => text.includes(marks[mark].toLowerCase()));
  }
  return found;
}
