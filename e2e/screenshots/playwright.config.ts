import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, isMobile: true };

export default defineConfig(baseConfig, {
  testDir: ".",
  testMatch: "*.capture.ts",
  timeout: 300_000,
  projects: [
    { name: "light", use: PHONE },
    { name: "dark-spanish", use: { ...PHONE, colorScheme: "dark", locale: "es-ES" } },
    { name: "small", use: { ...PHONE, viewport: { width: 320, height: 640 } } },
    { name: "large-text", use: PHONE, metadata: { textSize: "200%" } },
    { name: "tablet", use: { ...PHONE, viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
  ],
});
