import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { readConfig, settingNames } from "../../backend/config.mjs";
import { loadDltRegistration } from "../../backend/gateways/dlt.mjs";
import { createDltRegistration } from "./support/dltFile.mjs";

const directory = mkdtempSync(path.join(tmpdir(), "payana-settings-"));
const validRegistration = createDltRegistration();

afterAll(() => rmSync(directory, { recursive: true }));

const readSetting = (name, value) => Object.values(readConfig({ [name]: value }, [name]))[0];

function loadEditedRegistration(edit) {
  const registration = structuredClone(validRegistration);
  edit(registration);
  const file = path.join(directory, "dlt.json");
  writeFileSync(file, JSON.stringify(registration));
  return loadDltRegistration(file);
}

test("the deployment page documents every setting", () => {
  const page = readFileSync(new URL("../../docs/deployment.md", import.meta.url), "utf8");
  expect(settingNames.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});

test.each([
  ["TRUSTED_PROXIES", "127.0.0.1 ::1, 10.0.0.0/8,", ["127.0.0.1", "::1", "10.0.0.0/8"]],
  ["CORS_ORIGINS", "https://Partner.example/", ["https://partner.example"]],
  ["LOG_LEVEL", "WARN", "warn"]
])("%s=%s is normalized", (name, value, expected) => {
  expect(readSetting(name, value)).toEqual(expected);
});

test.each([
  ["TRUSTED_PROXIES", "true"],
  ["CORS_ORIGINS", "partner.example"],
  ["DATA_KEY", "abc"],
  ["APP_SECRET", ""]
])("%s=%s is rejected by name", (name, value) => {
  expect(() => readSetting(name, value)).toThrow(name);
});

test("a complete DLT file is accepted", () => {
  expect(loadEditedRegistration(() => {})).toEqual(validRegistration);
});

test.each([
  ["a missing template", ({ templates }) => delete templates["safety:sos"].hi, "safety:sos (hi)"],
  ["an empty id", ({ templates }) => (templates["safety:sos"].en.id = ""), "safety:sos (en)"],
  ["an outdated text", ({ templates }) => (templates["safety:sos"].en.text = "SOS"), "safety:sos (en)"],
  ["an unquoted id", (registration) => (registration.entityId = 1101), "entityId"]
])("a DLT file with %s is rejected", (_, edit, expectedName) => {
  expect(() => loadEditedRegistration(edit)).toThrow(`for: ${expectedName}.`);
});
