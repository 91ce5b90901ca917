import { expect } from "@playwright/test";
import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { BLOCKING_NOTE_SURVEY } from "@/test/surveys";
import { MARKUP_TEXT } from "../support/website-driver";
import { test } from "./web-form-fixtures";
import {
  ARABIC_FORM,
  buildPage,
  buildQuestion,
  CHOSEN_QUESTIONS,
  LOCATION,
  MEDIA_QUESTIONS,
  REMARK,
  STEM_QUESTIONS,
  TYPED_QUESTIONS,
} from "./web-form-surveys";

test.use({ timezoneId: "America/Vancouver" });

test("stores typed answers and their calculation", async ({ form }) => {
  await form.openSurvey({ questions: TYPED_QUESTIONS });
  await form.fillField("Notes", "Dry\nCracked");
  await form.fillField("Length", "2");
  await form.fillField("Width", "4,5");
  await form.getField("Day").fill("2026-03-02");
  await form.getField("Arrival").fill("09:05");
  await form.getField("Departure").fill("2026-03-02T17:30");
  await form.fillField("Tag", "A-17");

  const { answers } = await form.submitResponse();

  expect(answers).toEqual({
    notes: "Dry\nCracked",
    length: 2,
    width: 4.5,
    area: 9,
    day: "2026-03-02",
    arrival: "09:05",
    departure: "2026-03-02T17:30:00-08:00",
    tag: "A-17",
  });
});

test("stores choices and ranges", async ({ form, page }) => {
  await form.openSurvey({ questions: CHOSEN_QUESTIONS });
  await form.getText("Good").click();
  await form.getText("Wasps").click();
  await form.getText("Heavy traffic").click();
  await page.getByRole("combobox", { name: "Village" }).fill("499");
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await form.chooseOption("Neighbours", "Village 2");
  await page.keyboard.press("Escape");
  await page.getByRole("radio", { name: "4 out of 5" }).check();
  await page.getByRole("slider").press("Home");

  const { answers } = await form.submitResponse();

  expect(answers).toEqual({
    visit: "good",
    hazards: ["wasps", "traffic"],
    village: "v499",
    neighbours: ["v2"],
    stars: 4,
    shade: 0,
  });
});

test("a cascade offers only the choices of the earlier answer", async ({ form, page }) => {
  await form.openSurvey(PARK_FEEDBACK);
  await form.getText("Beacon Green").click();
  await form.getText("Your visit to Beacon Green").waitFor();
  await form.pressButton("Next");
  await form.getText("Yes").click();

  await page.getByRole("combobox", { name: "Where in Beacon Green?" }).click();

  await expect(page.getByRole("option")).toHaveText(["Viewpoint", "Skate ramp"]);
});

test("leaves out an answer that skip logic hides", async ({ form }) => {
  const hasRemark = buildQuestion("has_remark", "select_one", "Any remark?", { choiceListId: "yes_no" });
  await form.openSurvey({
    questions: buildPage("page", [hasRemark, { ...REMARK, relevant: "${has_remark} = 'yes'" }]),
  });
  await form.getText("Yes").click();
  await form.fillField("Remark", "Litter");
  await form.getText("No").click();

  expect((await form.submitResponse()).answers).toEqual({ has_remark: "no" });
});

test("a refused Submit goes back to the first error and focuses it", async ({ form }) => {
  await form.openSurvey({ questions: [...TYPED_QUESTIONS, REMARK] });
  await form.fillField("Length", "2");
  await form.fillField("Width", "150");
  await form.pressButton("Next");

  await form.pressButton("Submit");

  await expect(form.getField("Width")).toBeFocused();
  await expect(form.getField("Width")).toBeInViewport();
  await expect(form.getField("Width")).toHaveAccessibleDescription("Width must be less than 120.");
});

test("stores the remaining rows of a table with their nested rows", async ({ form }) => {
  await form.openSurvey({ questions: STEM_QUESTIONS });
  await form.addStem("42");
  await form.addStem("31");
  await form.pressButton("Edit row 2");
  await form.pressButton("Add");
  await form.fillField("Cause", "Mower");
  await form.pressButton("Done");
  await form.pressButton("Done");
  await form.pressButton("Edit row 1");
  await form.pressButton("Delete row");
  await form.pressDialogButton("Delete");

  const { answers } = await form.submitResponse();

  expect(answers.stems).toMatchObject([
    { answers: { diameter: 31, wounds: [{ answers: { cause: "Mower" } }] } },
  ]);
});

test("repeatCount sets the rows, and none can be added", async ({ form, page }) => {
  const [stems, ...rowQuestions] = STEM_QUESTIONS;
  await form.openSurvey({ questions: [{ ...stems, repeatCount: "2" }, ...rowQuestions] });

  await expect(page.getByRole("button", { name: "Edit row" })).toHaveCount(2);
  await expect(form.getButton("Add")).toHaveCount(0);
});

test("switches to Spanish, with English for a missing translation", async ({ form, page }) => {
  await form.openSurvey({ languages: ["en", "es"], questions: CHOSEN_QUESTIONS });

  await form.getField("Language").selectOption("es");

  await expect(page.getByRole("radiogroup").first()).toHaveText("GenialBienRegularPoor");
  await expect(form.getButton("Enviar")).toBeVisible();
});

test("lays an Arabic form out from right to left", async ({ form }) => {
  await form.openSurvey(ARABIC_FORM);

  await form.getField("Language").selectOption("ar");

  await expect(form.getField("ما اسمك؟")).toHaveCSS("direction", "rtl");
});

test("shows markup in a title, a label and an answer as text", async ({ form, page }) => {
  const echo = buildQuestion("echo", "note", "You wrote ${remark}");
  await form.openSurvey({
    title: MARKUP_TEXT,
    questions: buildPage("page", [{ ...REMARK, labels: { en: MARKUP_TEXT } }, echo]),
  });

  await form.fillField(MARKUP_TEXT, MARKUP_TEXT);

  await expect(form.getText(`You wrote ${MARKUP_TEXT}`)).toBeVisible();
  await expect(page.locator("img")).toHaveCount(0);
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`every question type is accessible and fits 320 px in the ${colorScheme} scheme`, async ({
    form,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ colorScheme });
    const questions = [...TYPED_QUESTIONS, ...CHOSEN_QUESTIONS, ...MEDIA_QUESTIONS, LOCATION].filter(
      ({ type }) => type !== "group",
    );
    const [stems, ...rowQuestions] = STEM_QUESTIONS;
    await form.openSurvey({
      languages: ["en", "es"],
      questions: [...buildPage("page", [...questions, stems]), ...rowQuestions],
    });
    await form.addStem("");
    await form.addPhoto();
    await form.pressButton("Submit");
    await page.getByRole("application").waitFor();
    await page.getByRole("combobox", { name: "Village" }).click();

    expect(await form.listAccessibilityViolations()).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });
}

test("stops at a blocking note", async ({ form, page }) => {
  await form.openSurvey(BLOCKING_NOTE_SURVEY);
  await form.fillField("Years at this address", "40");

  await form.pressButton("Next");

  await expect(page.getByRole("alert")).toContainText("Correct your answers to continue.");
  await expect(page.getByRole("button", { name: "Next" })).toBeDisabled();
});

test.describe("a page of 200 questions", () => {
  test.beforeEach(async ({ form }) => {
    const questions = Array.from({ length: 200 }, (_, index) =>
      buildQuestion(`q${index}`, "text", `Question ${index}`, { required: index === 190 }),
    );
    await form.openSurvey({ questions: [...buildPage("page", questions), REMARK] });
  });

  test("shows every question", async ({ page }) => {
    await expect(page.getByRole("textbox")).toHaveCount(200);
  });

  test("opens at its first error", async ({ form }) => {
    await form.pressButton("Next");

    await form.pressButton("Submit");

    await expect(form.getField("Question 190")).toBeFocused();
  });
});

test("clears the only choice of a required question", async ({ form, page }) => {
  await form.openSurvey({
    choiceLists: [{ id: "ok", items: [{ value: "OK", labels: {} }] }],
    questions: [
      { name: "consent", type: "select_one", choiceListId: "ok", required: true, labels: { en: "Consent" } },
    ],
  });
  await form.getText("OK").click();

  await form.pressButton("Clear answer");

  await expect(page.getByRole("radio", { name: "OK" })).not.toBeChecked();
});
