import { expect } from "@playwright/test";
import { listStoredAnswers } from "../support/database";
import { DesignerDriver } from "../support/designer-driver";
import { MARKUP_TEXT, type WebsiteDriver } from "../support/website-driver";
import { test } from "./fixtures";

const SPANISH_TEXTS = {
  "is_it_damaged, label": "¿Está dañado?",
  "is_it_damaged, choice yes": "Sí",
  "damage, label": `Daño ${MARKUP_TEXT}`,
  "stems, label": "Tallos",
  "diameter, label": "Diámetro",
};

async function designSurvey(site: WebsiteDriver) {
  const designer = new DesignerDriver(site);
  await site.openPage("/surveys");
  await site.pressButton("New survey");
  await site.fillField("Title", "Tree check");
  await site.pressButton("Create survey");

  await designer.addQuestion("Single choice", "Is it damaged?");
  for (const label of ["Yes", "No"]) {
    await designer.getField("New choice").fill(label);
    await designer.getField("New choice").press("Enter");
  }
  await designer.addQuestion("Text", "Damage");
  await site.page
    .getByRole("group", { name: "Show only when" })
    .getByRole("button", { name: "Add rule" })
    .click();
  await site.chooseOption("Rule 1 question", "Is it damaged?");
  await site.chooseOption("Rule 1 value", "Yes");
  await designer.addContainer("repeat", "Stems");
  await designer.addQuestion("Whole number", "Diameter");
  await designer.selectQuestion("Stems");
  await designer.addQuestion("Calculation", "Total", { isOutside: true });
  await designer.setCalculation("sum(${diameter})");
}

async function translateSurvey(site: WebsiteDriver) {
  await site.pressButton("Languages");
  await site.chooseOption("Add a language", /^Spanish/);
  for (const [entry, text] of Object.entries(SPANISH_TEXTS)) await site.fillField(`Spanish: ${entry}`, text);
  await site.pressDialogButton("Close");
}

async function publishAndShare(site: WebsiteDriver) {
  await site.pressButton("Publish version 1");
  await site.pressDialogButton("Publish");
  await site.page.getByRole("link", { name: "Share it" }).click();
  const shared = site.page.waitForResponse((reply) => reply.request().method() === "PATCH");
  await site.chooseOption("Add a member or group", /^Field Worker/);
  await shared;
}

test("a survey that is built on the website is answered in the app and stored", async ({
  site,
  app,
  page,
  member,
}) => {
  await designSurvey(site);
  await translateSurvey(site);
  await publishAndShare(site);

  await app.signIn(member);
  await app.openSurvey("Tree check");
  await app.startResponse();
  await app.pressButton(/Language/);
  await app.selectChoice(/Español/);
  await app.selectChoice("Sí");
  await app.pressButton("Siguiente");
  await app.fillField(`Daño ${MARKUP_TEXT}`, MARKUP_TEXT);
  await app.pressButton("Siguiente");
  for (const diameter of ["30", "12"]) {
    await app.pressButton("Añadir");
    await app.fillField("Diámetro", diameter);
    await app.pressButton("Listo");
  }
  await app.pressButton("Siguiente");
  await expect(page.getByText("42", { exact: true })).toBeVisible();
  await app.pressButton("Enviar");

  await app.getText("Response sent").waitFor();
  expect(await listStoredAnswers(member.email)).toMatchObject([
    {
      is_it_damaged: "yes",
      damage: MARKUP_TEXT,
      stems: [{ answers: { diameter: 30 } }, { answers: { diameter: 12 } }],
      total: 42,
    },
  ]);
});
