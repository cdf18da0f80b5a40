// Hermes has no Intl.PluralRules, which i18next uses to select plural forms.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { LOCALE } from "../utils/format";
import { en } from "./en";

export const i18n = createInstance();

i18n.init({
  lng: LOCALE,
  fallbackLng: "en",
  resources: { en: { translation: en } },
  // Strings go to Text components, never to HTML.
  interpolation: { escapeValue: false },
});
