import { expect, type Page, type Request } from "@playwright/test";
import { createI18n } from "@/lib/i18n/create-i18n";

// A little longer than the interval of the preview's GPS.
const FIX_INTERVAL_MS = 1100;

/** Operates the preview as a user does, by roles and visible text, in the browser's language. */
export class AppDriver {
  readonly t;
  private readonly tileRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    locale: string,
  ) {
    this.t = createI18n([locale]).t;
    page.on("request", (request) => request.url().includes("/tiles/") && this.tileRequests.add(request));
    page.on("requestfinished", (request) => this.tileRequests.delete(request));
    page.on("requestfailed", (request) => this.tileRequests.delete(request));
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
  async setSwitch(label: string, isOn: boolean) {
    const checkbox = this.page.getByLabel(label);
    if ((await checkbox.isChecked()) !== isOn) await checkbox.dispatchEvent("click");
  }

  async openWelcome() {
    // A production bundle from Metro's cache holds the port of an earlier run.
    await this.page.goto(`/preview.html?serverPort=${new URL(process.env.SERVER_URL).port}`);
  }

  async openPublicEntry() {
    await this.openWelcome();
    await this.pressButton(this.t("public.title"));
  }

  async openPublicCode(code: string) {
    await this.fillField(this.t("public.inputLabel"), code);
    await this.pressButton(this.t("public.open"));
  }

  async openSignIn() {
    await this.openWelcome();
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
    await this.page.getByRole("button", { name: this.t("form.menu") }).waitFor();
  }

  /** A capture button's name is its action followed by its question's label. */
  pressCaptureButton(questionType: "photo" | "audio" | "signature" | "barcode") {
    return this.pressButton(new RegExp(`^${this.t(`media.${questionType}.capture`)}:`));
  }

  async takePhoto(buffer: Buffer) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressCaptureButton("photo");
    await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
    await this.getText(this.t("media.photo.added")).waitFor();
  }

  async startRecording() {
    await this.pressCaptureButton("audio");
    await this.getText(/^0:0[2-9]$/).waitFor();
  }

  async drawSignature() {
    const canvas = this.page.getByLabel("Signature canvas");
    await canvas.hover({ position: { x: 40, y: 150 } });
    const { x, y, width } = await canvas.boundingBox();
    await this.page.mouse.down();
    for (let step = 0; step <= 60; step++) {
      const amplitude = 50 - step / 2;
      const progress = ((width - 100) * step) / 60;
      await this.page.mouse.move(
        x + 40 + progress + 22 * Math.sin(step / 2),
        y + 130 + amplitude * Math.cos(step / 2),
      );
    }
    await this.page.mouse.up();
  }

  async showBarcodeToCamera(code: string) {
    await this.fillField("Barcode in view", code);
    await this.page.keyboard.press("Enter");
  }

  /** Resolves once the preview has reported a fix there. */
  async setGpsPosition(position: string) {
    await this.page.getByLabel("GPS position").evaluate(
      (input, [text, delayMs]) => {
        input.value = text;
        input.dispatchEvent(new Event("input"));
        return new Promise((resolve) => setTimeout(resolve, delayMs));
      },
      [position, FIX_INTERVAL_MS],
    );
  }

  async takeGpsFix() {
    await this.pressButton(new RegExp(`^${this.t("location.useGps")}:`));
    await this.getText(this.t("location.sources.gps")).waitFor();
  }

  /** The map on top. */
  getMap() {
    return this.page.getByTestId("map-view").filter({ visible: true }).last();
  }

  /** Moves the map's content by this many dp. */
  async dragMap(offsetX: number, offsetY: number) {
    await this.getMap().hover();
    const { x, y, width, height } = await this.getMap().boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Resolves once the top map has tiles, and their number has not changed for a second. */
  async waitForMapTiles() {
    const tiles = this.getMap().getByTestId("map-tile");
    let previousCount = 0;
    await expect(async () => {
      const [expectedCount, tileCount] = [previousCount, await tiles.count()];
      previousCount = tileCount;
      expect(tileCount > 0 && tileCount === expectedCount && this.tileRequests.size === 0).toBe(true);
    }).toPass({ intervals: [1000], timeout: 60_000 });
  }

  async searchAddress(query: string) {
    await this.fillField(this.t("map.search.placeholder"), query);
    await this.page.keyboard.press("Enter");
  }

  goBack() {
    return this.pressButton(this.t("common.goBack"));
  }
}
