import { screen, waitFor, within } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { silenceLogs } from "@/test/console-logs";
import { SERVER_ERROR } from "@/test/fake-api";
import { fillField, pressButton, renderApp, runAndSettle } from "@/test/render-app";
import { createServiceFixture, SURVEY_ID } from "@/test/service-fixture";
import { ONE_QUESTION_SURVEY, QUICK_CAPTURE_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";

/** "Site visit" is downloaded and "Árboles" is not. */
async function renderTwoSurveys() {
  const fixture = await createServiceFixture();
  fixture.api.publishSurvey("trees", { ...ONE_QUESTION_SURVEY, title: "Árboles" });
  await renderApp(fixture.device);
  await screen.findByText("Árboles");
  return fixture;
}

function pullToRefresh() {
  return runAndSettle(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
}

test("shows a survey's version, downloaded flag and counts", async () => {
  const { device, network, saveDraft, submitResponse } = await createServiceFixture();
  network.setStatus("offline");
  await Promise.all([saveDraft(), saveDraft(), submitResponse()]);

  await renderApp(device);

  expect(await screen.findByRole("button", { name: /2 drafts/ })).toHaveTextContent(
    /Site visit.*Version 1.*Downloaded.*1 in Outbox/,
  );
});

test.each([
  ["with quick capture", QUICK_CAPTURE_SURVEY, "flash-outline"],
  ["without quick capture", ONE_QUESTION_SURVEY, "clipboard-outline"],
])("marks a survey %s by its icon", async (_description, outline, expectedIcon) => {
  const { device } = await createServiceFixture(outline);

  await renderApp(device);

  const card = within(await screen.findByRole("button", { name: /Site visit/ }));
  await waitFor(() => expect(card.UNSAFE_getByType(IconTile).props.icon).toBe(expectedIcon));
});

test("downloads a survey from its row", async () => {
  await renderTwoSurveys();

  await pressButton("Download Árboles");

  expect(screen.getAllByText("Downloaded")).toHaveLength(2);
});

test("says why a download failed and what to do next", async () => {
  const { api } = await renderTwoSurveys();
  api.fault = SERVER_ERROR;

  await pressButton("Download Árboles");

  expect(await screen.findByText(/^“Árboles” was not downloaded/)).toHaveTextContent(
    /The server had a problem \(error 500\)\. Try again in a few minutes\.$/,
  );
});

test("lists only downloaded surveys while offline", async () => {
  const { network } = await renderTwoSurveys();

  await runAndSettle(() => network.setStatus("offline"));

  expect(screen.getByText("Site visit")).toBeOnTheScreen();
  expect(screen.queryByText("Árboles")).toBeNull();
});

test("searches titles ignoring case and accents", async () => {
  await renderTwoSurveys();

  await fillField("Search surveys", "arbol");

  expect(screen.getByText("Árboles")).toBeOnTheScreen();
  expect(screen.queryByText("Site visit")).toBeNull();
});

test("updates a downloaded survey on refresh", async () => {
  const { api } = await renderTwoSurveys();
  api.publishSurvey(SURVEY_ID, TWO_PAGE_SURVEY);

  await pullToRefresh();

  expect(await screen.findByText(/Version 2/)).toBeOnTheScreen();
});

test("removes a survey that is no longer shared and has no unsent work", async () => {
  const { api } = await renderTwoSurveys();
  api.unshareSurvey(SURVEY_ID);

  await pullToRefresh();

  expect(screen.queryByText("Site visit")).toBeNull();
});

test("keeps the list when a refresh fails", async () => {
  silenceLogs();
  const { api } = await renderTwoSurveys();
  api.fault = SERVER_ERROR;

  await pullToRefresh();

  expect(screen.getByText("Could not check for surveys")).toBeOnTheScreen();
  expect(screen.getByText("Site visit")).toBeOnTheScreen();
});

test("shows a download in progress in Survey home's header too", async () => {
  const { api } = await renderTwoSurveys();
  api.fault = "no_reply";

  await pressButton(/^Árboles/);

  expect(screen.getAllByText("Downloading…")).not.toEqual([]);
  expect(screen.queryByText("Not downloaded")).toBeNull();
});

test("opens a list from its count with large text", async () => {
  const { device, saveDraft } = await createServiceFixture();
  await saveDraft();
  await renderApp({ ...device, getFontScale: () => 2 });

  await pressButton("Drafts, 1");

  expect(await screen.findByRole("tab", { name: "Drafts, 1" })).toBeSelected();
});
