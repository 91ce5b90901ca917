import { expect } from "@playwright/test";
import { test as formTest, WebFormDriver } from "./web-form-fixtures";
import { buildPage, PHOTO, REMARK } from "./web-form-surveys";

/** `form` and `otherTab` show the same draft, which has a remark and a photo. */
const test = formTest.extend<{ otherTab: WebFormDriver }>({
  otherTab: async ({ form, context, admin }, provide) => {
    await form.openSurvey({ languages: ["en", "es"], questions: buildPage("page", [REMARK, PHOTO]) });
    await form.fillField("Remark", "Litter");
    await form.addPhoto();
    const otherTab = new WebFormDriver(await context.newPage(), admin);
    await otherTab.page.goto(form.url);
    await otherTab.getText("Photo added").waitFor();
    await provide(otherTab);
  },
});

test("sending from one tab leaves another tab's answers and files", async ({ form, page, otherTab }) => {
  await otherTab.fillField("Remark", "Graffiti");
  await form.fillField("Remark", "Broken bench");
  await otherTab.pressButton("Submit");
  await otherTab.getText("Response sent").waitFor();

  await page.reload();

  await expect(form.getField("Remark")).toHaveValue("Broken bench");
  await expect(form.getText("Photo added")).toBeVisible();
});

test("sending deletes a draft that another tab has only read", async ({ form, otherTab }) => {
  await otherTab.getField("Language").selectOption("es");

  await form.submitResponse();

  expect(await form.listStoredValues()).toEqual([]);
});

test("a tab that only reads a sent draft does not store it again", async ({ form, otherTab }) => {
  await form.submitResponse();

  await otherTab.getField("Language").selectOption("es");

  expect(await otherTab.listStoredValues()).toEqual([]);
});
