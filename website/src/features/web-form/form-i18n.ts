import { createI18nInstance, FORM_TRANSLATIONS } from "@cairnfield/form-text";
import type { i18n } from "i18next";
import en from "./locales/en.json";
import es from "./locales/es.json";

const RESOURCES = {
  en: { translation: { ...FORM_TRANSLATIONS.en, ...en } },
  es: { translation: { ...FORM_TRANSLATIONS.es, ...es } },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

/** Follows `surveyLanguage` where the form has it, and otherwise the browser, whose region formats dates. */
export function createFormI18n(surveyLanguage = ""): i18n {
  return createI18nInstance(RESOURCES, navigator.languages, [surveyLanguage]);
}
