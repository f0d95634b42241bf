import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { limits } from "../limits.js";
import { languages } from "../text/settings.js";

const flatten = (value, key) =>
  typeof value === "string"
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key} ${name}`));

function textsOf(language) {
  const folder = path.join(import.meta.dirname, "../text", language);
  return readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith(".json"))
    .flatMap((file) => flatten(JSON.parse(readFileSync(path.join(folder, file))), file));
}

const variablesIn = (text) => [...new Set(text.match(/(?<={{-?\s*)[\w.]+/g))].sort();
const variablesByKey = (language) =>
  Object.fromEntries(textsOf(language).map(([key, text]) => [key, variablesIn(text)]));

test.each(languages.filter((language) => language !== "en"))(
  "%s has every English text, with the same variables",
  (language) => {
    expect(variablesByKey(language)).toEqual(variablesByKey("en"));
  }
);

test.each(languages)("no %s text is blank or names an unknown limit", (language) => {
  const isUnknownLimit = (name) => name.startsWith("limits.") && !(name.split(".")[1] in limits);
  expect(
    textsOf(language).filter(([, text]) => !text.trim() || variablesIn(text).some(isUnknownLimit))
  ).toEqual([]);
});
