import { expect } from "@playwright/test";
import { test } from "./web-form-fixtures";
import { LOCATION, TYPED_QUESTIONS } from "./web-form-surveys";

test.use({ reducedMotion: "reduce" });

test("no element of a form has a transition", async ({ form, page }) => {
  await form.openSurvey({ questions: [...TYPED_QUESTIONS, LOCATION] });
  await page.getByRole("progressbar").waitFor();

  const durations = await page
    .locator("body *")
    .evaluateAll((elements) => elements.map((element) => getComputedStyle(element).transitionDuration));

  expect([...new Set(durations)]).toEqual(["0s"]);
});
