import { test as appTest } from "../support/fixtures";

const SETTLE_DURATION_MS = 500;
// As on a phone, icons and the wordmark do not scale with the text.
const UNSCALED_TEXT_CSS = `[style*="ionicons"], [aria-hidden="true"] *, [class*="r-fontFamily"] { text-size-adjust: 100% }`;

export const test = appTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  // Automatic, so that it is set up before a hook loads the page.
  captureScreen: [
    async ({ page }, provide, { project }) => {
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
        // Reanimated's JavaScript-driven animations give no signal when they end.
        await new Promise((resolve) => setTimeout(resolve, SETTLE_DURATION_MS));
        await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      });
    },
    { auto: true },
  ],
});
