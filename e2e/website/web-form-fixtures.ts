import type { Page } from "@playwright/test";
import { AdminClient } from "@/dev/admin-client";
import { DEMO_ADMIN } from "@/dev/demo/logins";
import { buildDefinition, type SurveyOutline } from "@/dev/demo/survey-builder";
import { createTreePhoto } from "../support/photos";
import { WebsiteDriver } from "../support/website-driver";
import { test as websiteTest } from "./fixtures";
import { CHOICE_LISTS } from "./web-form-surveys";

export const SUBMISSION_URL = "**/surveys/*/responses";
export const UPLOAD_URL = "**/responses/*/attachments";

/** Operates a public form as a contributor does. */
export class WebFormDriver extends WebsiteDriver {
  surveyId = "";
  url = "";

  constructor(
    page: Page,
    readonly admin: AdminClient,
  ) {
    super(page);
  }

  async publishSurvey(outline: SurveyOutline) {
    this.surveyId = await this.admin.publishSurvey(
      buildDefinition({ choiceLists: CHOICE_LISTS, ...outline }),
      {},
    );
    const [demoMap] = await this.admin.listWebMaps();
    const { publicCode } = await this.admin.updateSurvey(this.surveyId, {
      access: "public",
      webMapId: demoMap.id,
    });
    this.url = `${process.env.SERVER_URL}/s/${publicCode}`;
  }

  async openSurvey(outline: SurveyOutline) {
    await this.publishSurvey(outline);
    await this.page.goto(this.url);
    await this.page.getByRole("heading", { level: 1 }).waitFor();
  }

  getField(name: string) {
    return this.page.getByLabel(name, { exact: true });
  }

  async addPhoto(exifOrientation = 1) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressButton("Choose a file");
    await (
      await fileChooser
    ).setFiles({ name: "tree.jpg", mimeType: "image/jpeg", buffer: await createTreePhoto(exifOrientation) });
    await this.getText("Photo added").waitFor();
  }

  async recordAudio() {
    await this.pressButton("Record audio");
    await this.page
      .getByRole("timer")
      .getByText(/0:0[1-9]/)
      .waitFor();
    await this.pressButton("Stop");
    await this.getText("Recorded").waitFor();
  }

  async drawSignature() {
    await this.pressButton("Tap to sign");
    const pad = this.page.getByRole("img", { name: "Sign above the line" });
    await pad.hover({ position: { x: 40, y: 90 } });
    const { x, y } = await pad.boundingBox();
    await this.page.mouse.down();
    for (let step = 0; step < 16; step++)
      await this.page.mouse.move(x + 50 + 13 * step, y + 70 + 30 * Math.sin(1.3 * step));
    await this.page.mouse.up();
    await this.pressButton("Done");
  }

  waitUntilMapLoaded() {
    return this.page.locator('[role="application"][aria-busy="false"]').waitFor();
  }

  async addStem(diameter: string) {
    await this.pressButton("Add");
    await this.fillField("Diameter", diameter);
    await this.pressButton("Done");
  }

  async listAnswers() {
    return (await this.admin.listResponses(this.surveyId)).map(({ answers }) => answers);
  }

  /** Resolves to the response as the server stored it. */
  async submitResponse(buttonName = "Submit") {
    await this.pressButton(buttonName);
    await this.getText("Response sent").waitFor();
    const [response] = await this.admin.listResponses(this.surveyId);
    return response;
  }

  /** Everything in the browser's draft database, once the writes in progress are done. */
  listStoredValues() {
    return this.page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open("cairnfield-public-form");
          opening.onsuccess = () => {
            const reading = opening.result.transaction("drafts").objectStore("drafts").getAll();
            reading.onsuccess = () =>
              resolve(reading.result.map(({ bytes, ...value }) => ({ ...value, base64: bytes?.toBase64() })));
          };
        }),
    );
  }
}

/** These tests use the demo organization, which has a web map and addresses. */
export const test = websiteTest.extend<{ form: WebFormDriver }>({
  viewport: { width: 390, height: 844 },
  adminLogin: DEMO_ADMIN,
  admin: async ({ adminLogin }, provide) =>
    provide(await AdminClient.signIn(process.env.SERVER_URL, adminLogin)),
  form: ({ visitor, admin }, provide) => provide(new WebFormDriver(visitor.page, admin)),
});
