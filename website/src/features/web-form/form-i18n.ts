import { isSameLanguage } from "@cairnfield/form-engine";
import { findBestLanguage, FORM_TRANSLATIONS } from "@cairnfield/form-text";
import { createInstance, type i18n } from "i18next";
import en from "./locales/en.json";
import es from "./locales/es.json";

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

/** Follows `surveyLanguage` where the form has it, and otherwise the browser, whose region formats dates. */
export function createFormI18n(surveyLanguage = ""): i18n {
  const preferredLanguages = [surveyLanguage, ...navigator.languages];
  const language = findBestLanguage(Object.keys(RESOURCES), preferredLanguages) ?? FALLBACK_LANGUAGE;
  const instance = createInstance();
  void instance.init({
    lng: navigator.languages.find((tag) => isSameLanguage(tag, language)) ?? language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
