import { fireEvent, screen } from "@testing-library/react-native";
import { listAnnouncements } from "@/test/announcements";
import { fillField, pressButton, renderNewResponse, submitAndSend } from "@/test/render-app";
import { groupOnOnePage, REMARKS, REPEAT_TABLE_SURVEY } from "@/test/surveys";

const [STEMS, DIAMETER] = REPEAT_TABLE_SURVEY.questions;
const NESTED_SURVEY = {
  questions: [
    { name: "trees", type: "repeat", labels: { en: "Trees" } },
    { ...STEMS, parentRepeatId: "trees" },
    DIAMETER,
    REMARKS,
  ],
};
const COUNTED_SURVEY = {
  questions: [
    ...groupOnOnePage([
      { name: "stem_count", type: "integer", labels: { en: "How many?" } },
      { ...STEMS, repeatCount: "${stem_count}" },
    ]),
    DIAMETER,
  ],
};

async function addStems(...diameters: string[]) {
  for (const diameter of diameters) {
    await pressButton("Add");
    await fillField("Diameter", diameter);
    await pressButton("Done");
  }
}

async function addTreeWithUnansweredStem() {
  await renderNewResponse(NESTED_SURVEY);
  await pressButton("Add");
  await addStems("42", "");
  await pressButton("Done");
  await pressButton("Next");
}

function listRowLabels() {
  return screen.getAllByRole("button", { name: /^Row/ }).map((row) => row.props.accessibilityLabel);
}

test("edits the row that is tapped", async () => {
  await renderNewResponse(REPEAT_TABLE_SURVEY);
  await addStems("42", "31");

  await pressButton(/^Row 1/);
  await fillField("Diameter", "44");
  await pressButton("Close row");

  expect(listRowLabels()).toEqual(["Row 1, Diameter: 44", "Row 2, Diameter: 31"]);
});

test("deletes a row and keeps the answers of the rows after it", async () => {
  await renderNewResponse(REPEAT_TABLE_SURVEY);
  await addStems("42", "31", "18");

  for (const name of [/^Row 2/, "Delete row", "Delete"]) await pressButton(name);

  expect(listRowLabels()).toEqual(["Row 1, Diameter: 42", "Row 2, Diameter: 18"]);
});

test("adds another row from inside the last one", async () => {
  await renderNewResponse(REPEAT_TABLE_SURVEY);
  await pressButton("Add");

  await pressButton("Add another");

  expect(screen.getByText("Row 2 of 2")).toBeOnTheScreen();
});

test("sends nested rows inside their parent row", async () => {
  const { api } = await renderNewResponse(NESTED_SURVEY);
  await pressButton("Add");
  await addStems("42");
  await pressButton("Done");
  await pressButton("Next");

  const { answers } = await submitAndSend(api);

  expect(answers).toMatchObject({ trees: [{ answers: { stems: [{ answers: { diameter: 42 } }] } }] });
});

test("a refused Submit opens the nested row with the first error", async () => {
  await addTreeWithUnansweredStem();

  await pressButton("Submit");

  expect(screen.getByText("Row 2 of 2")).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent(/This question needs an answer/);
});

test("a refused Submit announces its first error last", async () => {
  await addTreeWithUnansweredStem();

  await pressButton("Submit");

  expect(listAnnouncements().at(-1)).toBe("Not submitted. Diameter: This question needs an answer.");
});

test("Go to question marks a page by the error in one of its rows", async () => {
  await renderNewResponse(REPEAT_TABLE_SURVEY);
  await addStems("4.5");

  await pressButton("More options");
  await pressButton("Go to question");

  expect(screen.getByText("1 to fix")).toBeOnTheScreen();
});

test("a draft reopens in the row where it was left", async () => {
  await renderNewResponse(REPEAT_TABLE_SURVEY);
  await pressButton("Add");
  await fillField("Diameter", "42");
  await pressButton("More options");
  await pressButton("Save draft");

  await pressButton(/Untitled response/);

  expect(await screen.findByLabelText("Diameter")).toHaveDisplayValue("42");
});

test("a repeat count sets the rows and offers no Add", async () => {
  await renderNewResponse(COUNTED_SURVEY);

  await fillField("How many?", "3");

  expect(listRowLabels()).toHaveLength(3);
  expect(screen.queryByRole("button", { name: "Add" })).toBeNull();
});

test("reaches the first of 500 rows through the list of all rows", async () => {
  await renderNewResponse(COUNTED_SURVEY);
  await fillField("How many?", "500");

  await pressButton("Show all 500 rows");
  await pressButton(/^Row 1,/);

  expect(screen.getByText("Row 1 of 500")).toBeOnTheScreen();
});

test.each([
  [120, 1],
  [350, 0],
])("a table in a view of %i dp shows %i hints to scroll sideways", async (width, expectedCount) => {
  await renderNewResponse(REPEAT_TABLE_SURVEY);
  await pressButton("Add");
  await pressButton("Done");

  fireEvent(screen.getByTestId("repeat-table"), "layout", { nativeEvent: { layout: { width } } });

  expect(screen.queryAllByText("Swipe sideways for more columns")).toHaveLength(expectedCount);
});
