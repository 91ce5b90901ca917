import en from "./locales/en.json";
import es from "./locales/es.json";

/** The i18next resources that the app's form and the web form share. Each adds top-level keys of its own. */
export const FORM_TRANSLATIONS = { en, es };
