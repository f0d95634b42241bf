import { hash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { migrate, migrationsFolder } from "../../backend/db/migrate.mjs";
import { administer, siblingUrl } from "../../dev/database.mjs";
import { addDemoMap } from "./demoMap.mjs";

const schema = readdirSync(migrationsFolder).map(
  (file) => file + readFileSync(path.join(migrationsFolder, file))
);
const template = `payana_template_${hash("sha1", schema.join()).slice(0, 12)}`;

/** A migrated database of the caller's own, copied from a template so that it is quick. */
export async function createTestDatabase({ demoMap = false } = {}) {
  const name = `payana_test_${randomBytes(6).toString("hex")}`;
  await administer(async (server) => {
    await server.lock(template);
    if (!(await server.exists(template))) {
      await server.create(name);
      await migrate(siblingUrl(name));
      await server.rename(name, template);
    }
    await server.create(name, template);
  });
  if (demoMap) await addDemoMap(siblingUrl(name));
  return { url: siblingUrl(name), drop: () => administer((server) => server.drop(name)) };
}
