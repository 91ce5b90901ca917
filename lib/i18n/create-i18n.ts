// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createI18nInstance, FORM_TRANSLATIONS } from "@cairnfield/form-text";
import type { i18n } from "i18next";
import en from "@/locales/en.json";
import es from "@/locales/es.json";

const RESOURCES = {
  en: { translation: { ...FORM_TRANSLATIONS.en, ...en } },
  es: { translation: { ...FORM_TRANSLATIONS.es, ...es } },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

export function createI18n(deviceLanguages: string[], requestedLanguages: string[] = []): i18n {
  return createI18nInstance(RESOURCES, deviceLanguages, requestedLanguages);
}
