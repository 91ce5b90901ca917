import { defineConfig } from "@playwright/test";
import which from "which";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  globalSetup: require.resolve("./e2e/support/start-environment"),
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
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
