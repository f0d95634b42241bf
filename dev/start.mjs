import { parseArgs } from "node:util";
import { runCommand } from "../backend/command.mjs";
import { chooseAddresses } from "./addresses.mjs";
import { startDevBackend } from "./backend.mjs";
import { startPhone } from "./phone/start.mjs";
import { SAMPLE_PHONE } from "./samples.mjs";
import { startWeb } from "./web/start.mjs";

const running = [];

function keep(part) {
  running.push(part);
  return part;
}

async function stop() {
  while (running.length) await running.pop().close();
}

async function start({ lan }) {
  const addresses = await chooseAddresses({ lan });
  const { host, ports, urlOf } = addresses;
  await startDevBackend({ addresses, keep, onProgress: (step) => console.log(`${step}…`) });
  keep(await startWeb({ apiOrigin: urlOf("api"), host, port: ports.web }));
  console.log("Bundling the phone app…");
  const phone = keep(await startPhone({ apiUrl: `${urlOf("api")}/api`, port: ports.phone, lan }));

  console.log(`
Payana is ready.

  Phone app          ${phone.url}${lan ? `  (on a phone: ${urlOf("phone")})` : ""}
  Website            ${urlOf("web")}
  Staff desk         ${urlOf("web")}/staff
  Inbox and drivers  ${urlOf("tools")}
  API                ${urlOf("api")}/api

Sign in with any Indian mobile number, or ${SAMPLE_PHONE} for a rider with past trips.
The desk takes admin@payana.example. Codes arrive in the inbox. Promo codes: WELCOME50, SAVE10.
Ctrl-C stops everything.`);
}

// Ctrl-C arrives twice, from the terminal and from npm.
let stopping;
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => (stopping ??= stop().finally(() => process.exit())));
}

await runCommand(async () => {
  try {
    await start(parseArgs({ options: { lan: { type: "boolean" } } }).values);
  } catch (error) {
    await stop();
    throw error;
  }
});
