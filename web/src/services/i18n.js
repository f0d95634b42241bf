import { pickLanguage, textSettings } from "@payana/common/text/settings.js";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { storage } from "./storage.js";

const CHOICE_KEY = "payana.language";

export const i18n = createInstance().use(initReactI18next);

const catalogues = new Map();

const namespaceOf = (file) => /(\w+)\.json$/.exec(file)[1];

function fetchText(language) {
  const files = [...catalogues].filter(([file]) => file.includes(`/${language}/`));
  return Promise.all(
    files.map(async ([file, load]) =>
      i18n.addResourceBundle(language, namespaceOf(file), (await load()).default)
    )
  );
}

/**
 * Takes an `import.meta.glob` of catalogues, or only its `namespace`, and fetches them in the
 * visitor's language alone.
 */
export function addText(files, namespace) {
  for (const [file, load] of Object.entries(files)) {
    if (!namespace || namespaceOf(file) === namespace) catalogues.set(file, load);
  }
  return fetchText(i18n.language);
}

export function startText(files) {
  const lng = pickLanguage([storage.getItem(CHOICE_KEY) ?? "", ...navigator.languages]);
  i18n.on("languageChanged", (language) => (document.documentElement.lang = language));
  i18n.init({ ...textSettings, lng, resources: {} });
  return addText(files);
}

export async function chooseLanguage(language) {
  await fetchText(language);
  await i18n.changeLanguage(language);
  storage.setItem(CHOICE_KEY, language);
}
