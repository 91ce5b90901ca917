import { fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { YES_NO_CHOICES } from "@/dev/demo/survey-builder";
import { listControls } from "@/test/accessibility-audit";
import { listAnnouncements } from "@/test/announcements";
import { createFakeDevice } from "@/test/fake-device";
import { layOutMaps, pressButton, renderApp, renderNewResponse, runAndSettle } from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";
import { groupOnOnePage, LOCATION_SURVEY, QUICK_CAPTURE_SURVEY } from "@/test/surveys";

const SLIDER = { name: "depth", type: "range", defaultValue: "5", labels: { en: "Depth" } };
const EVERY_QUESTION_SURVEY = {
  choiceLists: [YES_NO_CHOICES],
  questions: groupOnOnePage(
    [
      ...["text", "integer", "decimal", "date", "time", "range"].map((type) => ({ type })),
      ...["geopoint", "photo", "audio", "signature", "barcode"].map((type) => ({ type })),
      { type: "range", appearance: "rating" },
      { type: "select_one", choiceListId: "yes_no" },
      { type: "select_one", choiceListId: "yes_no", appearance: "minimal" },
      { type: "select_multiple", choiceListId: "yes_no" },
    ].map((fields, index) => ({ name: `question_${index}`, labels: { en: `Question ${index}` }, ...fields })),
  ),
};

async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

function expectUsableControls() {
  const controls = listControls();
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ name, role, isReachable }) => !name || !role || !isReachable)).toEqual([]);
}

describe("each control has a role and a name, and can be reached", () => {
  test.each([
    ["Welcome", []],
    ["Portal choice", ["Sign in to organization"]],
    ["Sign-in", ["Sign in to organization", "Continue"]],
    ["Public entry", [/public survey/]],
  ])("on %s", async (_screenName, buttonNames) => {
    await renderApp(createFakeDevice().device);

    await pressButtons(buttonNames);

    expectUsableControls();
  });

  test.each([
    ["My surveys", []],
    ["Settings", ["Settings"]],
    ["Drafts", ["Drafts, 1"]],
    ["Response detail", [/^Sent today/, /Mill pond/]],
    ["Survey home", [/Site visit/]],
    ["Quick capture", [/Site visit/, "Quick capture"]],
    ["Form", [/Site visit/, "New response"]],
  ])("on %s", async (_screenName, buttonNames) => {
    const { device, saveDraft, submitResponse } = await createServiceFixture({
      ...QUICK_CAPTURE_SURVEY,
      questions: QUICK_CAPTURE_SURVEY.questions.map((question) => ({ ...question, required: false })),
    });
    await Promise.all([saveDraft(), submitResponse()]);
    await renderApp(device);

    await pressButtons(buttonNames);

    expectUsableControls();
  });

  test("in every type of question", async () => {
    await renderNewResponse(EVERY_QUESTION_SURVEY);

    expectUsableControls();
  });

  test("in the map picker", async () => {
    await renderNewResponse(LOCATION_SURVEY);

    await pressButton("Map");
    await layOutMaps();

    expectUsableControls();
  });
});

describe("a slider", () => {
  test.each([
    ["increment", "6"],
    ["decrement", "4"],
  ])("follows the %s gesture", async (actionName, expectedText) => {
    await renderNewResponse({ questions: [SLIDER] });
    const slider = screen.getByRole("adjustable", { name: "Depth" });

    await runAndSettle(() => fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } }));

    expect(slider).toHaveAccessibilityValue({ text: expectedText });
  });

  test("announces the value that its button sets", async () => {
    await renderNewResponse({ questions: [SLIDER] });

    await pressButton("Increase: Depth");

    expect(listAnnouncements().at(-1)).toBe("6");
  });
});

describe("a sheet", () => {
  async function openDeleteConfirmation() {
    const { device, saveDraft } = await createServiceFixture();
    await saveDraft();
    await renderApp(device);
    await pressButtons(["Drafts, 1", "Delete: Mill pond"]);
    return screen.findByRole("heading", { name: "Delete this draft?" });
  }

  test("is a native modal, into which the system moves the focus and where it keeps it", async () => {
    const heading = await openDeleteConfirmation();

    expect(screen.UNSAFE_getByType(Modal).findAll((node) => node === heading)).toHaveLength(1);
  });

  test.each([
    ["VoiceOver's escape gesture", "accessibilityEscape"],
    ["Android's back action", "requestClose"],
  ])("closes on %s", async (_actionName, eventName) => {
    const heading = await openDeleteConfirmation();

    await runAndSettle(() => fireEvent(heading, eventName));

    expect(screen.queryByText("Delete this draft?")).toBeNull();
  });
});
