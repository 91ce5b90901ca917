/** The first is the default. */
export const PAGE_LANGUAGES = ["en", "es"] as const;

export type PageLanguage = (typeof PAGE_LANGUAGES)[number];

const ENGLISH = {
  notices: {
    ssoExpired: {
      title: "This sign-in has expired",
      message:
        "Close this page and sign in again from the Cairnfield app or website. Your saved work is safe.",
    },
  },
};

export type Translation = typeof ENGLISH;

const SPANISH: Translation = {
  notices: {
    ssoExpired: {
      title: "Este inicio de sesión caducó",
      message:
        "Cierre esta página y vuelva a iniciar sesión desde la app o el sitio web de Cairnfield. Su trabajo guardado está a salvo.",
    },
  },
};

export const TRANSLATIONS: Record<PageLanguage, Translation> = { en: ENGLISH, es: SPANISH };
