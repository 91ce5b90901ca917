import type { Page } from "@playwright/test";
import { createI18n } from "@/lib/i18n/create-i18n";

/** Operates the preview as a user does, by roles and visible text, in the browser's language. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    locale: string,
  ) {
    this.t = createI18n([locale]).t;
  }

  /** Screens lower in the stack stay in the document, hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true }).click();
  }

  fillField(name: string, text: string) {
    return this.page.getByRole("textbox", { name, exact: true }).fill(text);
  }

  selectChoice(name: string | RegExp) {
    return this.page.getByRole("radio", { name, exact: true }).click();
  }

  /** Also works in a narrow window, where the switches are hidden. */
  async setSwitch(label: "Airplane mode" | "Storage full", isOn: boolean) {
    const checkbox = this.page.getByLabel(label);
    if ((await checkbox.isChecked()) !== isOn) await checkbox.dispatchEvent("click");
  }

  async openSignIn() {
    // A production bundle from Metro's cache holds the port of an earlier run.
    await this.page.goto(`/preview.html?serverPort=${new URL(process.env.SERVER_URL).port}`);
    await this.pressButton(this.t("welcome.signIn"));
    await this.pressButton(this.t("portal.continue"));
  }

  async submitCredentials({ email, password }: { email: string; password: string }) {
    await this.fillField(this.t("signIn.email"), email);
    await this.fillField(this.t("signIn.password"), password);
    await this.pressButton(this.t("signIn.submit"));
  }

  async signIn(credentials: { email: string; password: string }) {
    await this.openSignIn();
    await this.submitCredentials(credentials);
    await this.getText(this.t("sync.upToDate")).waitFor();
  }

  openSurvey(title: string) {
    return this.getText(title).click();
  }

  async startResponse() {
    await this.pressButton(this.t("surveyHome.newResponse.title"));
    await this.page.getByRole("progressbar", { name: this.t("form.progress") }).waitFor();
  }

  goBack() {
    return this.pressButton(this.t("common.goBack"));
  }
}
