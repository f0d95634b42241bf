import { limits } from "../limits.js";

export const languageNames = { en: "English", hi: "हिन्दी" };
export const languages = Object.keys(languageNames);

/** The first of a device's language tags that Payana speaks. */
export const pickLanguage = (tags) =>
  tags.map((tag) => tag.trim().toLowerCase().split(/[-;_]/)[0]).find((tag) => languages.includes(tag)) ??
  "en";

/** i18next's settings, the same on the phone, the website and the server. */
export const textSettings = {
  fallbackLng: "en",
  supportedLngs: languages,
  defaultNS: "common",
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it renders, and an SMS is not HTML.
  interpolation: { escapeValue: false, defaultVariables: { limits } },
  saveMissing: true,
  missingKeyHandler: (_, namespace, key) => console.error(`No text for ${namespace}:${key}`)
};
