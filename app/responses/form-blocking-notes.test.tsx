import { screen } from "@testing-library/react-native";
import { listAnnouncements } from "@/test/announcements";
import { fillField, pressButton, renderNewResponse } from "@/test/render-app";
import { AGE_CHECK, AGE_QUESTIONS, BLOCKING_NOTE_SURVEY, groupOnOnePage, REMARKS } from "@/test/surveys";

async function renderNoteAfterNext(outline = BLOCKING_NOTE_SURVEY) {
  const fixture = await renderNewResponse(outline);
  await fillField("Years at this address", "40");
  await pressButton("Next");
  return fixture;
}

test("a blocking note disables Next on its own page", async () => {
  await renderNoteAfterNext();

  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("a blocking note is announced with what to do", async () => {
  await renderNoteAfterNext();

  expect(listAnnouncements().at(-1)).toMatch(
    /^Correct your answers to continue\. Nobody can have lived here/,
  );
});

test.each(["constraintMsg", "requiredMsg"])("a blocking note shows its %s", async (field) => {
  const note = { ...AGE_CHECK, [field]: { en: "Ask again." } };

  await renderNoteAfterNext({ questions: [...groupOnOnePage(AGE_QUESTIONS), note] });

  expect(screen.getByRole("alert")).toHaveTextContent(/Ask again\./);
});

test("going back and correcting the answer skips the note", async () => {
  await renderNoteAfterNext();

  await pressButton("Back");
  await fillField("Years at this address", "4");
  await pressButton("Next");

  expect(screen.getByText("Remarks")).toBeOnTheScreen();
});

test("Next stays on a page of several questions that shows a blocking note", async () => {
  await renderNoteAfterNext({ questions: [...groupOnOnePage([...AGE_QUESTIONS, AGE_CHECK]), REMARKS] });

  expect(screen.getByText("1 of 2")).toBeOnTheScreen();
});

test("Submit returns to a blocking note", async () => {
  const { api } = await renderNewResponse(BLOCKING_NOTE_SURVEY);
  await fillField("Years at this address", "40");

  for (const name of ["More options", "Go to question", "Submit now"]) await pressButton(name);

  expect(await screen.findByRole("alert")).toHaveTextContent(/Nobody can have lived here/);
  expect(api.submissions).toEqual([]);
});
