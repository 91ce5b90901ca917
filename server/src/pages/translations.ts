/** The first is the default. */
export const PAGE_LANGUAGES = ["en", "es"] as const;

export type PageLanguage = (typeof PAGE_LANGUAGES)[number];

const ENGLISH = {
  publicSurvey: {
    badge: "No account needed",
    openApp: "Open in the Cairnfield app",
    codeLabel: "Survey code",
    codeHint:
      "If nothing opens, install Cairnfield on your phone, choose “Open public survey” and type this code.",
    serverLabel: "Server",
  },
  notices: {
    surveyNotFound: {
      title: "We can’t find that survey",
      message: "Check the link for a typing mistake, or ask the person who shared it for a new one.",
    },
    surveyClosed: {
      title: "This survey is closed",
      message: "It is no longer taking responses. Thank you for your interest.",
    },
    rateLimited: {
      title: "Too many tries",
      message: "Wait a few minutes, then open the link again.",
    },
    ssoExpired: {
      title: "This sign-in has expired",
      message: "Close this page and sign in again from the Cairnfield app. Your saved work is safe.",
    },
  },
};

export type Translation = typeof ENGLISH;

const SPANISH: Translation = {
  publicSurvey: {
    badge: "No necesita una cuenta",
    openApp: "Abrir en la app Cairnfield",
    codeLabel: "Código de la encuesta",
    codeHint:
      "Si no se abre, instale Cairnfield en su teléfono, elija «Abrir una encuesta pública» y escriba este código.",
    serverLabel: "Servidor",
  },
  notices: {
    surveyNotFound: {
      title: "No encontramos esa encuesta",
      message: "Compruebe que el enlace esté bien escrito o pida uno nuevo a quien lo compartió.",
    },
    surveyClosed: {
      title: "Esta encuesta está cerrada",
      message: "Ya no acepta respuestas. Gracias por su interés.",
    },
    rateLimited: {
      title: "Demasiados intentos",
      message: "Espere unos minutos y vuelva a abrir el enlace.",
    },
    ssoExpired: {
      title: "Este inicio de sesión caducó",
      message:
        "Cierre esta página y vuelva a iniciar sesión desde la app Cairnfield. Su trabajo guardado está a salvo.",
    },
  },
};

export const TRANSLATIONS: Record<PageLanguage, Translation> = { en: ENGLISH, es: SPANISH };
