import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "@/test/render-app";
import { createServiceFixture, SURVEY_ID } from "@/test/service-fixture";

test("opens the list of a status from its tile", async () => {
  const { device, submitResponse } = await createServiceFixture();
  await submitResponse();
  await renderApp(device);
  await pressButton(/Site visit/);

  await pressButton("Sent, 1");

  expect(await screen.findByRole("tab", { name: "Sent, 1" })).toBeSelected();
});

test("reopens a recent draft with its answers", async () => {
  const { device, saveDraft } = await createServiceFixture();
  await saveDraft("Mill pond");
  await renderApp(device);
  await pressButton(/Site visit/);

  await pressButton(/Mill pond/);

  expect(await screen.findByLabelText("Site name")).toHaveDisplayValue("Mill pond");
});

describe("a survey that is no longer shared", () => {
  beforeEach(async () => {
    const { device, api, saveDraft } = await createServiceFixture();
    await saveDraft("Mill pond");
    api.unshareSurvey(SURVEY_ID);
    await renderApp(device);
    await pressButton(/No longer shared/);
    await screen.findByText("This survey is no longer shared with you");
  });

  test("keeps its drafts", async () => {
    expect(await screen.findByText("Mill pond")).toBeOnTheScreen();
  });

  test("offers no new response", () => {
    expect(screen.queryByRole("button", { name: "New response" })).toBeNull();
  });
});
