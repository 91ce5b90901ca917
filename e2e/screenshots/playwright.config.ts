import { defineConfig } from "@playwright/test";
import { baseConfig, TOUR_TIMEOUT_MS, WEBSITE_TOUR_FILES } from "../../playwright.config";

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, isMobile: true };
const DESKTOP = { viewport: { width: 1440, height: 900 } };
// The browser's own font setting doubles the root font size and, unlike a style, the `em` of media queries.
const LARGE_TEXT_LAUNCH_OPTIONS = {
  ...baseConfig.use.launchOptions,
  args: [...baseConfig.use.launchOptions.args, "--blink-settings=defaultFontSize=32"],
};

const APP_PROJECTS = [
  { name: "light", use: PHONE },
  { name: "dark-spanish", use: { ...PHONE, colorScheme: "dark", locale: "es-ES" } },
  { name: "small", use: { ...PHONE, viewport: { width: 320, height: 640 } } },
  { name: "large-text", use: PHONE, metadata: { textSize: "200%" } },
  { name: "tablet", use: { ...PHONE, viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
];
const WEBSITE_PROJECTS = [
  { name: "website", use: DESKTOP },
  { name: "website-dark", use: { ...DESKTOP, colorScheme: "dark" } },
  { name: "website-narrow", use: { ...PHONE, viewport: { width: 360, height: 760 } } },
  { name: "website-small", use: { ...PHONE, viewport: { width: 320, height: 640 } } },
  { name: "website-large-text", use: { ...DESKTOP, launchOptions: LARGE_TEXT_LAUNCH_OPTIONS } },
];

export default defineConfig(baseConfig, {
  testDir: ".",
  testMatch: "*.capture.ts",
  timeout: TOUR_TIMEOUT_MS,
  projects: [
    ...APP_PROJECTS.map((project) => ({ ...project, testIgnore: WEBSITE_TOUR_FILES })),
    ...WEBSITE_PROJECTS.map((project) => ({ ...project, testMatch: WEBSITE_TOUR_FILES })),
  ].map((project) => ({ ...project, metadata: { ...project.metadata, savesScreenshots: true } })),
});
