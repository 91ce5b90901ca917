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

const EXPECTED_WARNINGS = [
  // The app logs each storage error that a test injects.
  /disk is full|no space left on device|disk I\/O error|is below minFreeBytes/,
  // The scanner logs the failure that the preview's "Scanner camera busy" switch injects.
  /the camera is in use by another app/,
  // react-native-web alone deprecates this prop, which libraries pass.
  /^props\.pointerEvents is deprecated/,
  // A development build of Reanimated reports that it obeys the setting.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns a live list of the page's console warnings. */
export function collectPageWarnings(page: Page): string[] {
  const warnings: string[] = [];
  page.on("console", (message) => {
    const isExpected = EXPECTED_WARNINGS.some((pattern) => pattern.test(message.text()));
    if (message.type() === "warning" && !isExpected) warnings.push(message.text());
  });
  return warnings;
}
