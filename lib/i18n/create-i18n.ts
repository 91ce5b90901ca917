// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { isSameLanguage } from "@cairnfield/form-engine";
import { findBestLanguage, FORM_TRANSLATIONS } from "@cairnfield/form-text";
import { createInstance, type i18n } from "i18next";
import en from "@/locales/en.json";
import es from "@/locales/es.json";

const RESOURCES = {
  en: { translation: { ...FORM_TRANSLATIONS.en, ...en } },
  es: { translation: { ...FORM_TRANSLATIONS.es, ...es } },
};
const FALLBACK_LANGUAGE = "en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

/**
 * Translates into the first of `requestedLanguages` that the app has, or else the best of `deviceLanguages`.
 * The device's region is kept, so that dates and times follow its conventions.
 */
export function createI18n(deviceLanguages: string[], requestedLanguages: string[] = []): i18n {
  const preferredLanguages = [...requestedLanguages, ...deviceLanguages];
  const language = findBestLanguage(Object.keys(RESOURCES), preferredLanguages) ?? FALLBACK_LANGUAGE;

  const instance = createInstance();
  void instance.init({
    lng: deviceLanguages.find((tag) => isSameLanguage(tag, language)) ?? language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
