import { isSameLanguage } from "@cairnfield/form-engine";
import { createInstance, type i18n, type Resource } from "i18next";
import { findBestLanguage } from "./languages.ts";
import en from "./locales/en.json";
import es from "./locales/es.json";

const FALLBACK_LANGUAGE = "en";

/** The i18next resources that the app's form and the web form share. Each adds top-level keys of its own. */
export const FORM_TRANSLATIONS = { en, es };

/**
 * Translates into the first of `requestedLanguages` that `resources` has, or else the best of `deviceLanguages`.
 * The device's region is kept, so that dates and times follow its conventions.
 */
export function createI18nInstance(
  resources: Resource,
  deviceLanguages: readonly string[],
  requestedLanguages: string[],
): i18n {
  const preferredLanguages = [...requestedLanguages, ...deviceLanguages];
  const language = findBestLanguage(Object.keys(resources), preferredLanguages) ?? FALLBACK_LANGUAGE;

  const instance = createInstance();
  void instance.init({
    lng: deviceLanguages.find((tag) => isSameLanguage(tag, language)) ?? language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources,
    initAsync: false,
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
