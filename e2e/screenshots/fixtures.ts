import { setTimeout } from "node:timers/promises";
import { expect } from "@playwright/test";
import { listAppViolations } from "../support/accessibility-audit";
import { test as appTest } from "../support/fixtures";
import { collectPageWarnings } from "../support/page-errors";
import { recordScreen } from "./record-screen";

const SETTLE_DURATION_MS = 400;
// As on a phone, icons and the wordmark do not scale with the text, and a map's credits barely do.
const UNSCALED_TEXT_CSS = `[style*="ionicons"], [class*="r-fontFamily"], [data-testid="map-attribution"] { text-size-adjust: 100% }`;

/** Chromium's text of a logged error leaves out its `cause`, which is where Drizzle puts an injected fault. */
function appendCausesToWarnings() {
  const logWarning = console.warn;
  console.warn = (...values) => logWarning(...values, ...values.flatMap((value) => value?.cause ?? []));
}

export const test = appTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  // Automatic, so that it is set up before a hook loads the page.
  captureScreen: [
    async ({ page }, provide, { project }) => {
      const warnings = collectPageWarnings(page);
      await page.addInitScript(appendCausesToWarnings);
      const session = await page.context().newCDPSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 44, bottom: 34 } });
      await page.addInitScript(
        (css) => {
          const styleSheet = new CSSStyleSheet();
          styleSheet.replaceSync(css);
          document.adoptedStyleSheets.push(styleSheet);
        },
        `body { text-size-adjust: ${project.metadata.textSize ?? "100%"} } ${UNSCALED_TEXT_CSS}`,
      );

      await provide(async (name) => {
        // Images and database reads give no signal when they end, and a picture should show them.
        if (project.metadata.savesScreenshots) await setTimeout(SETTLE_DURATION_MS);
        await recordScreen(page, name, { listViolations: listAppViolations });
      });
      expect(warnings, "console warnings").toEqual([]);
    },
    { auto: true },
  ],
});
