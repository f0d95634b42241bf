import { execFileSync } from "node:child_process";
import path from "node:path";

const script = path.join(import.meta.dirname, "../../../scripts/listSmsTemplates.mjs");

/** Returns the output of `npm run sms:templates`, with every id filled in as an operator would. */
export function createDltRegistration() {
  const { templates } = JSON.parse(execFileSync(process.execPath, [script], { env: {} }));
  const entries = Object.values(templates).flatMap(Object.values);
  for (const [index, entry] of entries.entries()) entry.id = `1107${String(index).padStart(15, "0")}`;
  return { entityId: "1101234567890123456", templates };
}
