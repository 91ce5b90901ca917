import { expect, test, type Page, type PageScreenshotOptions } from "@playwright/test";

const IDLE_FRAME_COUNT = 6;
// Some screens never stop changing, such as a recording's level meter.
const MAX_FRAME_COUNT = 60;

interface RecordOptions extends Pick<PageScreenshotOptions, "fullPage" | "animations"> {
  listViolations: (page: Page) => Promise<string[]>;
}

/** Counts frames without a mutation or a transition, since Reanimated gives no signal when an animation ends. */
function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(
    async ([requiredIdleCount, maxFrameCount]) => {
      let idleCount = 0;
      const observer = new MutationObserver(() => (idleCount = 0));
      observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
      for (let frameCount = 0; idleCount < requiredIdleCount && frameCount < maxFrameCount; frameCount++) {
        await new Promise(requestAnimationFrame);
        const isInTransition = document
          .getAnimations()
          .some(({ playState, effect }) => playState === "running" && effect.getTiming().iterations === 1);
        idleCount = isInTransition ? 0 : idleCount + 1;
      }
      observer.disconnect();
    },
    [IDLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

/** Saves a screenshot, in a project that asks for one, and audits the screen. A violation lets the test go on. */
export async function recordScreen(
  page: Page,
  name: string,
  { listViolations, ...screenshotOptions }: RecordOptions,
): Promise<void> {
  const { project } = test.info();
  await waitUntilIdle(page);
  if (project.metadata.savesScreenshots) {
    await page.screenshot({ ...screenshotOptions, path: `screenshots/${project.name}/${name}.png` });
  }

  // Polls, because text that fades in or is dimmed during a request has a low contrast only for that time.
  await expect
    .configure({ soft: true })
    .poll(() => listViolations(page), { message: `accessibility violations on screen "${name}"` })
    .toEqual([]);
}
