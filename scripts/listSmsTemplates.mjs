// Prints the contents of SMS_DLT_FILE for this release, keeping the ids of texts that have not changed.
import { runCommand } from "../backend/command.mjs";
import { readConfig } from "../backend/config.mjs";
import { findTemplateId, listSmsTemplates, readDltFile } from "../backend/gateways/dlt.mjs";

await runCommand(() => {
  const { smsDltFile } = readConfig(process.env, ["SMS_DLT_FILE"]);
  const registration = smsDltFile ? readDltFile(smsDltFile) : {};
  const templates = {};
  for (const template of listSmsTemplates()) {
    const { name, language, text } = template;
    templates[name] ??= {};
    templates[name][language] = { id: findTemplateId(registration, template) ?? "", text };
  }
  console.log(JSON.stringify({ entityId: registration.entityId ?? "", templates }, null, 2));
});
