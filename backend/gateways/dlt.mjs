// Indian carriers drop an SMS that does not match a template registered on a DLT portal.
import { readFileSync } from "node:fs";
import { languages } from "@payana/common/text/settings.js";
import { text } from "../text.mjs";

const DLT_VARIABLE = "{#var#}";

// An id has about 19 digits, which a JSON number would round.
const isDltId = (value) => typeof value === "string" && /^\d+$/.test(value);

/** Returns `{name, language, text}` for every SMS, with its variables in DLT's notation. */
export const listSmsTemplates = () =>
  languages.flatMap((language) =>
    Object.entries(text.getDataByLanguage(language)).flatMap(([catalogue, { sms = {} }]) =>
      Object.entries(sms).map(([key, source]) => ({
        name: `${catalogue}:${key}`,
        language,
        text: source.replace(/\{\{.+?\}\}/g, DLT_VARIABLE)
      }))
    )
  );

/** Returns `{entityId, templates: {[name]: {[language]: {id, text}}}}`, unchecked. */
export function readDltFile(file) {
  try {
    return JSON.parse(readFileSync(file, "utf8"));
  } catch (error) {
    throw new Error(`SMS_DLT_FILE could not be read: ${error.message}`);
  }
}

/** Returns the id under which `registration` has this exact text, if any. */
export function findTemplateId(registration, template) {
  const entry = registration.templates?.[template.name]?.[template.language];
  return entry?.text === template.text ? entry.id : undefined;
}

/** Reads `file`, and throws unless it has an id for the current text of every SMS. */
export function loadDltRegistration(file) {
  const registration = readDltFile(file);
  const missingIds = listSmsTemplates()
    .filter((template) => !isDltId(findTemplateId(registration, template)))
    .map(({ name, language }) => `${name} (${language})`);
  if (!isDltId(registration.entityId)) missingIds.unshift("entityId");
  if (missingIds.length > 0) {
    throw new Error(
      `SMS_DLT_FILE needs an id (digits in quotes) and the text from \`npm run sms:templates\` for: ${missingIds.join(", ")}.`
    );
  }
  return registration;
}
