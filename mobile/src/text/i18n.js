// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { languages, pickLanguage, textSettings } from "@payana/common/text/settings.js";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { useSession } from "@/state/session";
import { catalogues } from "./catalogues";

const deviceLanguage = () => pickLanguage(getLocales().map(({ languageTag }) => languageTag));

export const i18n = createInstance();
i18n.use(initReactI18next).init({ ...textSettings, lng: deviceLanguage(), resources: {} });

for (const [name, catalogue] of Object.entries(catalogues)) {
  for (const language of languages) i18n.addResourceBundle(language, name, catalogue[language]);
}

useSession.subscribe(({ language }, earlier) => {
  if (language !== earlier.language) i18n.changeLanguage(language ?? deviceLanguage());
});
