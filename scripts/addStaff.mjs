import { emailInput } from "@payana/common/inputs.js";
import { staffRoles } from "@payana/common/staff.js";
import { systemClock } from "../backend/clock.mjs";
import { runCommand } from "../backend/command.mjs";
import { readConfig } from "../backend/config.mjs";
import { migrate } from "../backend/db/migrate.mjs";
import { openDatabase } from "../backend/db/pool.mjs";
import { addMember } from "../backend/features/staff/members.mjs";

await runCommand(async () => {
  const email = emailInput.safeParse(process.argv[2]).data;
  const role = process.argv[3]?.trim().toLowerCase();
  if (!email || !staffRoles.includes(role)) {
    throw new Error(`Give an email and a role: npm run staff:add -- EMAIL ${staffRoles.join("|")}`);
  }
  const config = readConfig(process.env, ["DATABASE_URL"]);
  await migrate(config.databaseUrl);
  const db = openDatabase(config);
  await addMember({ clock: systemClock, db }, { email, role });
  await db.close();
  console.log(`${email} can now sign in at /staff as ${role}.`);
});
