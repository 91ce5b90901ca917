import AxeBuilder from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

const MIN_TARGET_SIZE_PX = 48;
const WCAG_22_AA_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

// Only these rules of axe also hold for native views. iOS, for one, cannot reach a control inside another.
const APP_AXE_RULES = [
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-required-attr",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "label",
  "link-name",
  "nested-interactive",
  "role-img-alt",
];
// react-native-web gives each `Pressable` a tab index, and a disabled one `aria-disabled`.
const APP_CONTROL_SELECTOR = '[tabindex="0"], [aria-disabled], [role="slider"], button, input, textarea';
const WEB_FORM_CONTROL_SELECTOR = "button, input, select, textarea, [role='option']";
// The arrow keys scroll the expression editor's completions, which axe allows only for a combobox's list.
const COMPLETION_LIST_VIOLATION = /^scrollable-region-focusable: <ul [^>]*aria-label="Completions"/;

interface Control {
  description: string;
  hasRole: boolean;
  hasName: boolean;
  width: number;
  height: number;
}

/** The controls that a screen reader can reach. A control's size is that of its label where that is larger. */
function listControls(scope: Locator, selector: string): Promise<Control[]> {
  return scope
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest('[aria-hidden="true"], [inert]'))
        .map((element) => {
          const name = element.ariaLabel || element.labels?.[0]?.innerText || element.innerText;
          const targets = [element, ...(element.labels ?? [])];
          return {
            description: name ? `"${name}"` : element.outerHTML.slice(0, 200),
            hasRole: element.matches("[role], button, input, select, textarea"),
            hasName: Boolean(name),
            // Unlike the bounding box, these ignore the scale of a pressed control.
            width: Math.max(...targets.map((target) => target.offsetWidth)),
            height: Math.max(...targets.map((target) => target.offsetHeight)),
          };
        }),
    );
}

function listSizeViolations(controls: Control[]): string[] {
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE_PX)
    .map(({ description, width, height }) => `target-size: ${description} is ${width} x ${height}`);
}

async function listAxeViolations(axe: AxeBuilder): Promise<string[]> {
  // The default mode opens a second page to merge the results of frames.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)} ${failureSummary}`),
    )
    .filter((violation) => !COMPLETION_LIST_VIOLATION.test(violation));
}

/** Audits the preview's top modal or, without one, its screen. */
export async function listAppViolations(page: Page): Promise<string[]> {
  const controls = await listControls(page.locator("#root, [aria-modal]").last(), APP_CONTROL_SELECTOR);
  const axe = new AxeBuilder({ page }).include("#root, [aria-modal]").withRules(APP_AXE_RULES);
  return [
    ...controls.filter(({ hasRole }) => !hasRole).map(({ description }) => `no-role: ${description}`),
    ...controls.filter(({ hasName }) => !hasName).map(({ description }) => `no-name: ${description}`),
    ...listSizeViolations(controls),
    ...(await listAxeViolations(axe)),
  ];
}

/** Audits a page of the website for WCAG 2.2 AA, which asks for targets of 24 px and no horizontal scrolling. */
export async function listWebsiteViolations(page: Page): Promise<string[]> {
  const overflowPx = await page
    .locator("html")
    .evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth);
  return [
    ...(overflowPx > 0 ? [`reflow: the page is ${overflowPx} px wider than the viewport`] : []),
    ...(await listAxeViolations(new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS))),
  ];
}

/** The public form also has the app's target size. */
export async function listWebFormViolations(page: Page): Promise<string[]> {
  const controls = await listControls(page.locator("body"), WEB_FORM_CONTROL_SELECTOR);
  return [...listSizeViolations(controls), ...(await listWebsiteViolations(page))];
}
