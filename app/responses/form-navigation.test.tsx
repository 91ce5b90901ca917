import { fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { YES_NO_CHOICES } from "@/dev/demo/survey-builder";
import {
  fillField,
  pressButton,
  pressControl,
  renderNewResponse,
  renderSurveyHome,
  runAndSettle,
} from "@/test/render-app";
import { REPEAT_TABLE_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";

const QUICK_SURVEY = {
  choiceLists: [YES_NO_CHOICES],
  questions: [
    {
      name: "is_damaged",
      type: "select_one",
      choiceListId: "yes_no",
      appearance: "quick",
      labels: { en: "Damaged?" },
    },
    { name: "damage", type: "text", relevant: "${is_damaged} = 'yes'", labels: { en: "Describe it" } },
  ],
};

/** Android's back button, or an iOS back swipe that the screen has intercepted. */
function performSystemBack() {
  return runAndSettle(
    Platform.select({
      android: () => DeviceEventEmitter.emit("hardwareBackPress"),
      ios: () =>
        fireEvent(screen.getByRole("progressbar"), "nativeDismissCancelled", {
          nativeEvent: { dismissCount: 1 },
        }),
    }),
  );
}

test("a quick choice advances to the page that it reveals", async () => {
  await renderNewResponse(QUICK_SURVEY);

  await pressControl("radio", "Yes");

  expect(await screen.findByText("Describe it")).toBeOnTheScreen();
});

test("a quick choice on the last page does not submit", async () => {
  const { api } = await renderNewResponse(QUICK_SURVEY);

  await pressControl("radio", "No");
  await runAndSettle(() => jest.advanceTimersByTime(1000));

  expect(api.submissions).toEqual([]);
  expect(screen.getByText("Damaged?")).toBeOnTheScreen();
});

test("going back from the first page saves the draft and leaves the form", async () => {
  await renderNewResponse(TWO_PAGE_SURVEY);
  await fillField("Site name", "Mill pond");

  await performSystemBack();

  expect(await screen.findByRole("button", { name: "Drafts, 1" })).toBeOnTheScreen();
});

test("going back from a repeat row returns to its repeat", async () => {
  await renderNewResponse(REPEAT_TABLE_SURVEY);
  await pressButton("Add");

  await performSystemBack();

  expect(screen.getByText("1 row")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the back button returns to the previous page", async () => {
    await renderNewResponse(TWO_PAGE_SURVEY);
    await pressButton("Next");

    await performSystemBack();

    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  });
}

test("outer groups form one breadcrumb above the innermost heading", async () => {
  await renderNewResponse({
    questions: [
      { name: "house", type: "group", labels: { en: "House" } },
      { name: "floor", type: "group", parentGroupId: "house", labels: { en: "Floor" } },
      { name: "room", type: "group", parentGroupId: "floor", labels: { en: "Room" } },
      { name: "width", type: "decimal", parentGroupId: "room", labels: { en: "Width" } },
    ],
  });

  expect(screen.getByText("House › Floor")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Room" })).toBeOnTheScreen();
});

test("a form with no visible question shows no progress", async () => {
  await renderSurveyHome({
    questions: [{ name: "site", type: "text", relevant: "1 = 2", labels: { en: "Site" } }],
  });

  await pressButton("New response");

  expect(await screen.findByText("No questions to answer")).toBeOnTheScreen();
  expect(screen.queryByRole("progressbar")).toBeNull();
});
