import { fireEvent, screen } from "@testing-library/react-native";
import { silenceLogs } from "@/test/console-logs";
import { fillField, pressButton, pressControl, renderNewResponse, runAndSettle } from "@/test/render-app";
import { AGE_SURVEY, BILINGUAL_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";

async function chooseMenuItem(name) {
  await pressButton("More options");
  await pressButton(name);
}

async function renderWithFailedAutosave() {
  silenceLogs();
  const fixture = await renderNewResponse();
  fixture.disk.isFull = true;
  await fillField("Site name", "Mill pond");
  await runAndSettle(() => fixture.clock.advanceTime(500));
  return fixture;
}

describe("submitting", () => {
  test("confirms that a response was sent", async () => {
    await renderNewResponse();
    await fillField("Site name", "Mill pond");

    await pressButton("Submit");

    expect(await screen.findByText("Response sent")).toBeOnTheScreen();
  });

  test("confirms that an offline response is saved", async () => {
    const { network } = await renderNewResponse();
    await runAndSettle(() => network.setStatus("offline"));
    await fillField("Site name", "Mill pond");

    await pressButton("Submit");

    expect(await screen.findByText("Saved, will send when online")).toBeOnTheScreen();
  });

  test("starts the next response empty", async () => {
    await renderNewResponse();
    await fillField("Site name", "Mill pond");
    await pressButton("Submit");

    await pressButton("New response");

    expect(await screen.findByLabelText("Site name")).toHaveDisplayValue("");
  });

  test("does not submit on a double tap of Next", async () => {
    const { api } = await renderNewResponse(TWO_PAGE_SURVEY);
    await fillField("Site name", "Mill pond");
    const mainButton = screen.getByRole("button", { name: "Next" });

    fireEvent.press(mainButton);
    await runAndSettle(() => fireEvent.press(mainButton));

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
    expect(api.submissions).toEqual([]);
  });

  test("returns to an unanswered required question", async () => {
    await renderNewResponse(TWO_PAGE_SURVEY);
    await pressButton("Next");

    await pressButton("Submit");

    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
    expect(screen.getByText("This question needs an answer.")).toBeOnTheScreen();
  });

  test("sends nothing while a constraint fails", async () => {
    const { api } = await renderNewResponse(AGE_SURVEY);
    await fillField("Age", "150");
    await pressButton("Next");

    await pressButton("Submit");

    expect(screen.getByText("Age must be less than 120.")).toBeOnTheScreen();
    expect(api.submissions).toEqual([]);
  });
});

describe("saving", () => {
  test("keeps the last keystroke when the form is closed", async () => {
    await renderNewResponse();
    await fillField("Site name", "Mill pond");

    await pressButton("Close form");

    expect(await screen.findByRole("button", { name: /Mill pond, Draft/ })).toBeOnTheScreen();
  });

  test("stores an untouched response on Save draft", async () => {
    await renderNewResponse();

    await chooseMenuItem("Save draft");

    expect(await screen.findByRole("button", { name: "Drafts, 1" })).toBeOnTheScreen();
  });

  test("shows a failed autosave and no Saved mark", async () => {
    await renderWithFailedAutosave();

    expect(screen.getByText("Your latest answers are not saved")).toBeOnTheScreen();
    expect(screen.queryByText("Saved")).toBeNull();
  });

  test("saves on Try again once storage is free", async () => {
    const { disk } = await renderWithFailedAutosave();
    disk.isFull = false;

    await pressButton("Try again");

    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });

  test("leaves with unsaved answers only after a confirmation", async () => {
    await renderWithFailedAutosave();
    await pressButton("Close form");

    await pressButton("Leave anyway");

    expect(await screen.findByRole("button", { name: "New response" })).toBeOnTheScreen();
  });

  test.each([
    ["Discard response", 0],
    ["Keep editing", 1],
  ])("answering the discard confirmation with %s leaves %i drafts", async (buttonName, expectedCount) => {
    const { listResponses, clock } = await renderNewResponse();
    await fillField("Site name", "Mill pond");
    await runAndSettle(() => clock.advanceTime(500));
    await chooseMenuItem("Discard");

    await pressButton(buttonName);

    expect(await listResponses()).toHaveLength(expectedCount);
  });
});

describe("a form with no visible question", () => {
  const survey = { questions: [{ name: "site", type: "text", relevant: "1 = 2", labels: { en: "Site" } }] };

  test("has no Submit button", async () => {
    await renderNewResponse(survey);

    expect(screen.queryByRole("button", { name: "Submit" })).not.toBeOnTheScreen();
  });

  test("has no Go to question in its menu", async () => {
    await renderNewResponse(survey);

    await pressButton("More options");

    expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Go to question" })).not.toBeOnTheScreen();
  });
});

describe("navigation and language", () => {
  test("jumps to a page from Go to question", async () => {
    await renderNewResponse(TWO_PAGE_SURVEY);
    await chooseMenuItem("Go to question");

    await pressButton("Remarks, Not answered");

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  test.each([
    ["a translated label", "Nombre del sitio"],
    ["the English text of an untranslated label", "Remarks"],
    ["the form's own buttons in Spanish", "Enviar"],
  ])("after switching to Spanish, shows %s", async (_title, expectedText) => {
    await renderNewResponse(BILINGUAL_SURVEY);
    await pressButton("Language: English");

    await pressControl("radio", "Español");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("starts the next response in the language last chosen", async () => {
    await renderNewResponse(BILINGUAL_SURVEY);
    await pressButton("Language: English");
    await pressControl("radio", "Español");
    await pressButton("Cerrar el formulario");

    await pressButton("New response");

    expect(await screen.findByText("Nombre del sitio")).toBeOnTheScreen();
  });
});
