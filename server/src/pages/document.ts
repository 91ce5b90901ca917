import { hash } from "node:crypto";
import escapeHtml from "escape-html";
import { STYLESHEET } from "./stylesheet.ts";
import { TRANSLATIONS, type PageLanguage, type Translation } from "./translations.ts";

/** Returns a page's title as text and its content as escaped HTML. */
export type Page = (translation: Translation) => { title: string; contentHtml: string };

export const PAGE_CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash("sha256", STYLESHEET, "base64")}'`,
  "font-src data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

const LOGO_SVG = `<svg viewBox="0 0 64 64" fill="currentColor" aria-hidden="true">
  <path fill-rule="evenodd" d="M32 2a12.5 12.5 0 0 1 12.5 12.5C44.5 21.4 37.6 28.3 33.1 33Q32 34.2 30.9 33C26.4 28.3 19.5 21.4 19.5 14.5a12.5 12.5 0 0 1 12.5 -12.5ZM32 9.6a4.9 4.9 0 1 0 0 9.8a4.9 4.9 0 0 0 0 -9.8Z"/>
  <path d="M15 41.9Q15.5 37.5 20.5 37L32 35.8Q40 35 44 35.5L44.5 35.6Q48 36 48.8 39.4L49 40.1Q50 44.3 45.5 44.6L19 46Q14.5 46.3 15 41.9Z"/>
  <path d="M7.1 55.5Q9 49.8 15 49.4L35 48.2Q45 47.6 50 48.5L50.6 48.5Q55 49.3 56.4 53.6L57.1 55.8Q59 61.5 53 61.5L10.5 61.5Q5 61.5 6.8 56.3Z"/>
</svg>`;

export function renderDocument(page: Page, language: PageLanguage): string {
  const { title, contentHtml } = page(TRANSLATIONS[language]);
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${escapeHtml(title)} · Cairnfield</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>${LOGO_SVG}Cairnfield</header>
    <main>${contentHtml}</main>
  </body>
</html>`;
}
