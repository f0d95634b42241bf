import path from "node:path";
import { runCommand } from "../backend/command.mjs";
import { readConfig } from "../backend/config.mjs";
import { importMap } from "../backend/features/maps/import/importMap.mjs";

const say = (words) => console.log(`${process.uptime().toFixed(1).padStart(6)} s  ${words}`);

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => {
    console.error("The import was stopped. The map in service is unchanged.");
    process.exit(1);
  });
}

await runCommand(async () => {
  const files = process.argv.slice(2);
  if (files.length !== 1) throw new Error("Name one file: npm run map:import -- FILE.osm.pbf");
  const config = readConfig(process.env, ["DATABASE_URL", "MAP_DIR"]);
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const pbfFile = path.resolve(process.env.INIT_CWD ?? "", files[0]);
  const { name, places, tiles } = await importMap({ config, pbfFile, onProgress: say });
  say(`${name ?? "The map"} is in service, with ${places} places and ${tiles} tiles. No restart is needed.`);
});
