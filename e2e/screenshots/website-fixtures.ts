import { test as websiteTest } from "../website/fixtures";

export const test = websiteTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  viewport: ({}, provide, { project }) => provide(project.use.viewport),
  captureScreen: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForLoadState("networkidle");
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png`, animations: "disabled" });
    });
  },
});
