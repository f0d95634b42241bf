import { languageNames, languages } from "@payana/common/text/settings.js";
import { useTranslation } from "react-i18next";
import { chooseLanguage } from "../../services/i18n.js";
import { Button } from "../ui/Button.jsx";

/** Each other language, named in itself. */
export function LanguageSwitch({ onChosen }) {
  const { i18n } = useTranslation();
  const others = languages.filter((language) => language !== i18n.language);

  async function choose(language) {
    await chooseLanguage(language);
    onChosen?.(language);
  }

  // Keyed by position, so that the pressed button stays and keeps the focus.
  return others.map((language, position) => (
    <Button key={position} variant="quiet" tone="neutral" lang={language} onClick={() => choose(language)}>
      {languageNames[language]}
    </Button>
  ));
}
