import { screen } from "@testing-library/react-native";
import { ResponseLoader } from "@/lib/services/response-loader";
import { silenceLogs } from "@/test/console-logs";
import { fillField, pressButton, renderApp, submitAndSend } from "@/test/render-app";
import { createServiceFixture, signInOnSecondDevice } from "@/test/service-fixture";
import { MEDIA_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";

async function renderSentList({ device }) {
  await renderApp(device);
  await pressButton(/^Sent today/);
}

async function renderSentResponse({ allowEdit }, outline?) {
  const fixture = await createServiceFixture(outline);
  await fixture.updateSurvey({ allowEdit });
  await fixture.submitResponse();
  await renderSentList(fixture);
  await pressButton(/Mill pond/);
  return fixture;
}

test("shows each question with its answer", async () => {
  await renderSentResponse({ allowEdit: false }, TWO_PAGE_SURVEY);

  expect(await screen.findByText("Remarks")).toBeOnTheScreen();
  expect(screen.getAllByText("Mill pond")).toHaveLength(2);
  expect(screen.getByText("Not answered")).toBeOnTheScreen();
});

test("leaves out a hidden question", async () => {
  const source = { name: "source", type: "text", appearance: "hidden", labels: { en: "Source" } };

  await renderSentResponse({ allowEdit: false }, { questions: [source, ...TWO_PAGE_SURVEY.questions] });

  expect(await screen.findByText("Remarks")).toBeOnTheScreen();
  expect(screen.queryByText("Source")).toBeNull();
});

describe("a response whose answers fail to load", () => {
  beforeEach(async () => {
    silenceLogs();
    jest.spyOn(ResponseLoader.prototype, "openForViewing").mockRejectedValueOnce(new Error("disk I/O error"));
    await renderSentResponse({ allowEdit: false });
    await screen.findByText("Something went wrong");
  });

  test("still shows its title", () => {
    expect(screen.getByText("Mill pond")).toBeOnTheScreen();
  });

  test("shows its answers after Try again", async () => {
    await pressButton("Try again");

    expect(await screen.findByText("Site name")).toBeOnTheScreen();
  });
});

test("offers no Edit where the survey does not allow it", async () => {
  await renderSentResponse({ allowEdit: false });

  expect(await screen.findByText(/does not allow edits/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});

test("edits a sent response where the survey allows it", async () => {
  const { api } = await renderSentResponse({ allowEdit: true });
  await pressButton("Edit");
  await fillField("Site name", "Mill race");

  await submitAndSend(api);

  expect(api.listStoredResponses()).toMatchObject([{ answers: { site_name: "Mill race" } }]);
});

test("leads from a sent response to its unsent edit", async () => {
  await renderSentResponse({ allowEdit: true });
  await pressButton("Edit");
  await fillField("Site name", "Mill race");

  for (const name of ["Close form", "Leave as a draft", /Mill pond/, "Open my edit"]) await pressButton(name);

  expect(await screen.findByLabelText("Site name")).toHaveDisplayValue("Mill race");
});

test("shows the photo of a response that a replacement phone has downloaded", async () => {
  const fixture = await createServiceFixture(MEDIA_SURVEY);
  await fixture.submitMediaResponse();
  await renderSentList(await signInOnSecondDevice(fixture));

  await pressButton("Refresh from the server");
  await pressButton(/Untitled response/);

  expect(await screen.findByRole("button", { name: "View full screen: Site photo" })).toBeOnTheScreen();
});

test("gets earlier responses a page at a time", async () => {
  const fixture = await createServiceFixture();
  for (let count = 0; count < 51; count++) await fixture.submitResponse();
  await renderSentList(await signInOnSecondDevice(fixture));

  await pressButton("Refresh from the server");
  await pressButton("Get earlier responses");

  expect(await screen.findByRole("tab", { name: "Sent, 51" })).toBeOnTheScreen();
});
