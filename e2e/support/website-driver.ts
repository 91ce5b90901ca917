import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** A label that runs a script wherever it is not shown as text. */
export const MARKUP_TEXT = "<img src=x onerror=alert(1)>";

/** Operates the website as an admin does, by roles and visible text. */
export class WebsiteDriver {
  constructor(readonly page: Page) {}

  /** `path` is relative to /admin. */
  async openPage(path: string) {
    await this.page.goto(`${process.env.SERVER_URL}/admin${path}`);
  }

  /** Sets the session cookie without the sign-in page. */
  async startSession({ email, password }: { email: string; password: string }) {
    const reply = await this.page.request.post(`${process.env.SERVER_URL}/auth/session`, {
      data: { email, password },
      headers: { Origin: process.env.SERVER_URL },
    });
    await expect(reply).toBeOK();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  pressDialogButton(name: string | RegExp) {
    return this.page.getByRole("dialog").last().getByRole("button", { name, exact: true }).click();
  }

  fillField(name: string | RegExp, text: string) {
    return this.page.getByRole("textbox", { name, exact: true }).fill(text);
  }

  /** Unlike `check()`, waits for the state: a switch that shows a pending request changes one task after the click. */
  async turnOnSwitch(name: string | RegExp) {
    const control = this.page.getByRole("switch", { name });
    await control.waitFor();
    // A panel that finishes loading moves the switches below it, and a forced click would miss.
    await expect(this.page.getByRole("status", { name: "Loading", exact: true })).toHaveCount(0);
    await control.click({ force: true });
    await expect(control).toBeChecked();
  }

  async chooseMenuItem(menuName: string | RegExp, itemName: string | RegExp) {
    await this.pressButton(menuName);
    await this.page.getByRole("menuitem", { name: itemName, exact: true }).click();
  }

  async chooseOption(fieldName: string | RegExp, optionName: string | RegExp) {
    await this.page.getByRole("combobox", { name: fieldName, exact: true }).click();
    await this.page.getByRole("option", { name: optionName }).first().click();
  }

  /** The server handles the next request to `urlPattern`, and its reply never arrives. */
  async dropNextReply(urlPattern: string) {
    await this.page.route(
      urlPattern,
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
  }

  /** The serious and critical violations on the page, as "rule: element" lines. */
  async listAccessibilityViolations() {
    await this.page.waitForFunction(() =>
      document.getAnimations().every(({ playState }) => playState !== "running"),
    );
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }
}
