import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { languages, textSettings } from "@payana/common/text/settings.js";
import i18next from "i18next";

function readCatalogues(language) {
  const folder = path.join(import.meta.dirname, "../common/text", language);
  const serverFiles = readdirSync(path.join(folder, "server")).map((file) => `server/${file}`);
  return Object.fromEntries(
    ["common.json", "input.json", "ride.json", ...serverFiles].map((file) => [
      path.basename(file, ".json"),
      JSON.parse(readFileSync(path.join(folder, file), "utf8"))
    ])
  );
}

export const text = i18next.createInstance();

text.init({
  ...textSettings,
  lng: "en",
  resources: Object.fromEntries(languages.map((language) => [language, readCatalogues(language)]))
});
