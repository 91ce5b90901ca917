import { expect } from "@playwright/test";
import { listWebsiteViolations } from "../support/accessibility-audit";
import { collectPageWarnings } from "../support/page-errors";
import { test as websiteTest } from "../website/fixtures";
import { recordScreen } from "./record-screen";

const MAP_TIMEOUT_MS = 60_000;

export const test = websiteTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  viewport: ({}, provide, { project }) => provide(project.use.viewport),
  captureScreen: async ({ page }, provide) => {
    const warnings = collectPageWarnings(page);
    await provide(async (name) => {
      await page.waitForLoadState("networkidle");
      // `networkidle` fires once per document, which can be before a map requests its tiles.
      const loadingMaps = page.locator('[role="application"][aria-busy="true"]');
      await expect(loadingMaps).toHaveCount(0, { timeout: MAP_TIMEOUT_MS });
      await recordScreen(page, name, { listViolations: listWebsiteViolations, animations: "disabled" });
    });
    expect(warnings, "console warnings").toEqual([]);
  },
});
