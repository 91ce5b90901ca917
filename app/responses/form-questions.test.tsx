import Slider from "@react-native-community/slider";
import { fireEvent, screen } from "@testing-library/react-native";
import { formatISO } from "date-fns";
import { buildChoiceList } from "@/dev/demo/survey-builder";
import { fillField, pressButton, pressControl, renderNewResponse, submitAndSend } from "@/test/render-app";
import {
  ARABIC_SURVEY,
  AREA_SURVEY,
  groupOnOnePage,
  ONE_QUESTION_SURVEY,
  SKIP_LOGIC_SURVEY,
} from "@/test/surveys";

const SPECIES_CHOICES = buildChoiceList("species", {
  ash: { en: "Ash" },
  elm: { en: "Elm" },
  oak: { en: "Oak" },
});

/** Opens a survey of one question. The returned function submits it and resolves to the sent answer. */
async function renderQuestion(fields) {
  const questions = [{ name: "answer", labels: { en: "Question" }, ...fields }];
  const { api } = await renderNewResponse({ questions, choiceLists: [SPECIES_CHOICES] });
  return async () => (await submitAndSend(api)).answers.answer;
}

test.each([
  ["integer", "-12", -12],
  ["decimal", "4,5", 4.5],
  ["text", "007", "007"],
])("sends the %s input %j as %j", async (type, input, expectedAnswer) => {
  const submitAnswer = await renderQuestion({ type });

  await fillField("Question", input);

  expect(await submitAnswer()).toBe(expectedAnswer);
});

test("asks for a whole number before Submit is pressed", async () => {
  await renderQuestion({ type: "integer" });

  await fillField("Question", "2.5");

  expect(await screen.findByText("Enter a whole number, like 12.")).toBeOnTheScreen();
});

test("sends the checkboxes that remain checked", async () => {
  const submitAnswer = await renderQuestion({ type: "select_multiple", choiceListId: "species" });

  for (const label of ["Ash", "Elm", "Oak", "Elm"]) await pressControl("checkbox", label);

  expect(await submitAnswer()).toEqual(["ash", "oak"]);
});

test("offers to clear a default that is not among the checkboxes", async () => {
  const submitAnswer = await renderQuestion({
    type: "select_multiple",
    choiceListId: "species",
    defaultValue: "'none'",
  });

  await pressButton("Clear answer: Question");

  expect(await submitAnswer()).toBeUndefined();
});

test("clears an optional single choice", async () => {
  const submitAnswer = await renderQuestion({ type: "select_one", choiceListId: "species" });
  await pressControl("radio", "Ash");

  await pressButton("Clear answer: Question");

  expect(await submitAnswer()).toBeUndefined();
});

test("filters a dropdown by search", async () => {
  await renderQuestion({ type: "select_one", choiceListId: "species", appearance: "minimal" });
  await pressButton("Question: Choose one");

  await fillField("Search the choices", "OA");

  expect(screen.getByRole("radio")).toHaveAccessibleName("Oak");
});

test("shows the label of the choice picked in a dropdown", async () => {
  await renderQuestion({ type: "select_one", choiceListId: "species", appearance: "minimal" });
  await pressButton("Question: Choose one");

  await pressControl("radio", "Elm");

  expect(screen.getByRole("button", { name: "Question: Elm" })).toBeCollapsed();
});

test("sends the date from the picker", async () => {
  const submitAnswer = await renderQuestion({ type: "date" });
  await pressButton("Question: Choose a date");

  await fillField("Date picker", "2028-02-29");

  expect(await submitAnswer()).toBe("2028-02-29");
});

test("takes the date that an inline picker opened on when Done is pressed", async () => {
  const submitAnswer = await renderQuestion({ type: "date" });
  await pressButton("Question: Choose a date");

  await pressButton("Done");

  expect(await submitAnswer()).toBe("2027-05-14");
});

test("fills in a date with Today", async () => {
  await renderQuestion({ type: "date" });

  await pressButton("Today");

  expect(screen.getByText("14 May 2027")).toBeOnTheScreen();
});

test("sends the time from the picker", async () => {
  const submitAnswer = await renderQuestion({ type: "time" });

  await pressButton("Question: Choose a time");
  await fillField("Date picker", "07:05");

  expect(await submitAnswer()).toBe("07:05");
});

test("sends a picked date and time with the device's offset", async () => {
  const submitAnswer = await renderQuestion({ type: "datetime" });

  await pressButton("Question: Choose a date");
  await fillField("Date picker", "2027-02-03");
  await pressButton("Done");
  await pressButton("Question: 9:41");
  await fillField("Date picker", "16:20");

  expect(await submitAnswer()).toBe(formatISO(new Date(2027, 1, 3, 16, 20)));
});

test.each([
  ["Plus or minus", "4", "-4"],
  ["Plus or minus", "-4", "4"],
  ["Decimal point", "4", "4."],
  ["Decimal point", "4,5", "4,5"],
])("the key %j turns %j into %j", async (keyName, text, expectedText) => {
  await renderQuestion({ type: "decimal" });
  await fillField("Question", text);
  fireEvent(screen.getByLabelText("Question"), "focus");

  await pressButton(keyName);

  expect(screen.getByLabelText("Question")).toHaveDisplayValue(expectedText);
});

test("sends the step that a slider is moved to, without rounding error", async () => {
  const submitAnswer = await renderQuestion({ type: "range", range: { start: 0, end: 2, step: 0.1 } });

  fireEvent(screen.UNSAFE_getByType(Slider), "valueChange", 4);

  expect(await submitAnswer()).toBe(0.3);
});

test("sends no answer for an untouched slider", async () => {
  const submitAnswer = await renderQuestion({ type: "range" });

  expect(await submitAnswer()).toBeUndefined();
});

test("moves a slider by one step with its buttons", async () => {
  const submitAnswer = await renderQuestion({ type: "range", defaultValue: "5" });

  await pressButton("Decrease: Question");

  expect(await submitAnswer()).toBe(4);
});

test("sends the rating of the star that is pressed", async () => {
  const submitAnswer = await renderQuestion({
    type: "range",
    appearance: "rating",
    range: { start: 1, end: 5, step: 1 },
  });

  await pressControl("radio", "4 out of 5");

  expect(await submitAnswer()).toBe(4);
});

test("shows a calculation as its inputs are typed", async () => {
  await renderNewResponse(AREA_SURVEY);

  await fillField("Length", "2");
  await fillField("Width", "4.5");

  expect(screen.getByLabelText("Area: 9")).toBeOnTheScreen();
});

test("restores a hidden answer when its question is shown again", async () => {
  await renderNewResponse(SKIP_LOGIC_SURVEY);
  await pressControl("radio", "Yes");
  await fillField("Describe the damage", "Split trunk");
  await pressControl("radio", "No");

  await pressControl("radio", "Yes");

  expect(screen.getByLabelText("Describe the damage")).toHaveDisplayValue("Split trunk");
});

test("inserts an answer into a note as text, not markup", async () => {
  const note = { name: "reminder", type: "note", labels: { en: "Lock the gate at ${site_name}." } };
  await renderNewResponse({ questions: groupOnOnePage([...ONE_QUESTION_SURVEY.questions, note]) });

  await fillField("Site name", "**Mill**");

  expect(screen.getByText("Lock the gate at **Mill**.")).toBeOnTheScreen();
});

test("labels a question that has no label with its name", async () => {
  await renderQuestion({ type: "text", labels: {} });

  expect(screen.getByRole("heading", { name: "answer" })).toBeOnTheScreen();
});

test("labels a question that has only a hint with its hint", async () => {
  await renderQuestion({ type: "text", labels: {}, hints: { en: "In capitals" } });

  expect(screen.getByRole("heading", { name: "In capitals" })).toBeOnTheScreen();
});

function renderOneChoice(labels, fields = {}) {
  return renderNewResponse({
    choiceLists: [buildChoiceList("options", { ok: labels })],
    questions: [
      { name: "country", type: "text", appearance: "hidden", defaultValue: "'Chad'", labels: {} },
      { name: "answer", type: "select_one", choiceListId: "options", labels: { en: "Question" }, ...fields },
    ],
  });
}

test.each([
  [{}, "ok"],
  [{ en: "Born in **${country}**" }, "Born in Chad"],
])("shows the choice with the labels %j as %j", async (labels, expectedName) => {
  await renderOneChoice(labels);

  expect(screen.getByRole("radio", { name: expectedName })).toBeOnTheScreen();
});

test("clears the only choice of a required question", async () => {
  await renderOneChoice({ en: "OK" }, { required: true });
  await pressControl("radio", "OK");

  await pressButton("Clear answer: Question");

  expect(screen.getByRole("radio", { name: "OK" })).not.toBeChecked();
});

test("does not count a hidden question in the progress", async () => {
  await renderOneChoice({ en: "OK" });

  expect(screen.getByText("1 of 1")).toBeOnTheScreen();
});

test("a field on a right-to-left page is aligned to the right", async () => {
  await renderNewResponse(ARABIC_SURVEY);

  expect(screen.getByLabelText("ما اسم الموقع؟")).toHaveStyle({ textAlign: "right" });
});
