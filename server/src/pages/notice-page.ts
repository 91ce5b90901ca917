import type { Page } from "./document.ts";
import type { Translation } from "./translations.ts";

export function createNoticePage(noticeName: keyof Translation["notices"]): Page {
  return ({ notices }) => {
    const { title, message } = notices[noticeName];
    return { title, contentHtml: `<section class="panel"><h1>${title}</h1><p>${message}</p></section>` };
  };
}
