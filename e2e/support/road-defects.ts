import type { AppDriver } from "./app-driver";

/** Answers a new response to the demo's "Road defects" and stops on its last page. */
export async function fillRoadDefect(app: AppDriver, street: string, defect = "Crack") {
  await app.takeGpsFix();
  await app.pressButton(app.t("form.next"));
  await app.selectChoice(defect);
  await app.pressButton(app.t("form.next"));
  await app.fillField("Street or landmark", street);
}

export async function submitRoadDefect(app: AppDriver, street: string) {
  await fillRoadDefect(app, street);
  await app.pressButton(app.t("form.submit"));
}
