import { expect } from "@playwright/test";
import { test as websiteTest } from "../website/fixtures";

const MAP_TIMEOUT_MS = 60_000;

export const test = websiteTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  viewport: ({}, provide, { project }) => provide(project.use.viewport),
  captureScreen: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForLoadState("networkidle");
      // `networkidle` fires once per document, which can be before a map requests its tiles.
      const loadingMaps = page.locator('[role="application"][aria-busy="true"]');
      await expect(loadingMaps).toHaveCount(0, { timeout: MAP_TIMEOUT_MS });
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png`, animations: "disabled" });
    });
  },
});
