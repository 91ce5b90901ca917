import type { Page } from "@playwright/test";

/** Returns a live list of the page's uncaught errors, console errors and alerts. */
export function collectPageErrors(page: Page): string[] {
  const pageErrors: string[] = [];
  page.on("pageerror", (error) => pageErrors.push(error.message));
  page.on("console", (message) => {
    const isRequestLog = message.text().startsWith("Failed to load resource");
    if (message.type() === "error" && !isRequestLog) pageErrors.push(message.text());
  });
  page.on("dialog", (dialog) => {
    if (dialog.type() === "alert") pageErrors.push(`alert: ${dialog.message()}`);
    void dialog.accept();
  });
  return pageErrors;
}
