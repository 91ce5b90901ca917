import { expect } from "@playwright/test";
import { listWebFormViolations, listWebsiteViolations } from "../support/accessibility-audit";
import { collectPageWarnings } from "../support/page-errors";
import { test as formTest } from "../website/web-form-fixtures";
import { recordScreen } from "./record-screen";

export const test = formTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  viewport: ({}, provide, { project }) => provide(project.use.viewport),
  // The whole page, without waiting for requests, since one state is an upload in progress.
  captureScreen: async ({ page }, provide) => {
    const warnings = collectPageWarnings(page);
    await provide(async (name) => {
      const listViolations = page.url().includes("/admin/") ? listWebsiteViolations : listWebFormViolations;
      await recordScreen(page, name, { listViolations, fullPage: true, animations: "disabled" });
    });
    expect(warnings, "console warnings").toEqual([]);
  },
});
