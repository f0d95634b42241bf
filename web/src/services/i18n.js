import { pickLanguage, textSettings } from "@payana/common/text/settings.js";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { storage } from "./storage.js";

const CHOICE_KEY = "payana.language";

export const i18n = createInstance().use(initReactI18next);

let catalogues;

async function speak(language) {
  const files = Object.entries(catalogues).filter(([file]) => file.includes(`/${language}/`));
  await Promise.all(
    files.map(async ([file, load]) =>
      i18n.addResourceBundle(language, /(\w+)\.json$/.exec(file)[1], (await load()).default)
    )
  );
  await i18n.changeLanguage(language);
  document.documentElement.lang = language;
}

/** Takes an `import.meta.glob` of a page's catalogues, and fetches only those of the visitor's language. */
export function startText(pageCatalogues) {
  catalogues = pageCatalogues;
  i18n.init({ ...textSettings, resources: {} });
  return speak(pickLanguage([storage.getItem(CHOICE_KEY) ?? "", ...navigator.languages]));
}

export async function chooseLanguage(language) {
  await speak(language);
  storage.setItem(CHOICE_KEY, language);
}
