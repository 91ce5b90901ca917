import { defineConfig } from "@playwright/test";
import which from "which";

export const TOUR_TIMEOUT_MS = 300_000;
export const WEBSITE_TOUR_FILES = "website-*.capture.ts";

export const baseConfig = defineConfig({
  globalSetup: require.resolve("./e2e/support/start-environment"),
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
  // The remaining processors are for the server and Metro.
  workers: "75%",
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    // Set by the global setup, which runs before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 1100, height: 844 },
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"],
    },
  },
});

export default defineConfig(baseConfig, {
  testDir: "e2e",
  projects: [
    { name: "specs", testMatch: "*.spec.ts" },
    // The screenshot tours audit each screen's accessibility. Here they save no pictures and skip animations.
    {
      name: "app-screens",
      testMatch: "*.capture.ts",
      testIgnore: WEBSITE_TOUR_FILES,
      timeout: TOUR_TIMEOUT_MS,
      use: { viewport: { width: 390, height: 844 }, isMobile: true, reducedMotion: "reduce" },
    },
    {
      name: "website-screens",
      testMatch: WEBSITE_TOUR_FILES,
      timeout: TOUR_TIMEOUT_MS,
      use: { viewport: { width: 1440, height: 900 }, reducedMotion: "reduce" },
    },
  ],
});
