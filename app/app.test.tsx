import { screen } from "@testing-library/react-native";
import { silenceLogs } from "@/test/console-logs";
import { createFakeDevice } from "@/test/fake-device";
import { fillField, pressButton, renderApp, renderNewResponse } from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";
import { groupOnOnePage, ONE_QUESTION_SURVEY } from "@/test/surveys";

test("starts on Welcome, in the device's language, on a fresh install", async () => {
  await renderApp(createFakeDevice({ preferredLanguages: ["es-MX"] }).device);

  expect(await screen.findByRole("button", { name: "Entrar en mi organización" })).toBeOnTheScreen();
});

test("shows the downloaded surveys without waiting for a server that never answers", async () => {
  const { device, api } = await createServiceFixture();
  api.fault = "no_reply";

  await renderApp(device);

  expect(await screen.findByText("Site visit")).toBeOnTheScreen();
});

test("starts on Try again after the database could not be prepared", async () => {
  silenceLogs();
  const { device, disk } = createFakeDevice();
  disk.isFull = true;
  await renderApp(device);
  disk.isFull = false;

  await pressButton("Try again");

  expect(await screen.findByText("Field surveys that work anywhere")).toBeOnTheScreen();
});

test("keeps the answers of a form whose rendering throws", async () => {
  const errorSpy = jest.spyOn(console, "error").mockImplementation();
  const questions = groupOnOnePage([
    ...ONE_QUESTION_SURVEY.questions,
    { name: "day", type: "date", labels: { en: "Day" } },
  ]);
  await renderNewResponse(
    { questions },
    {
      DatePicker: () => {
        throw new Error("native view failed");
      },
    },
  );
  await fillField("Site name", "Mill pond");

  await pressButton("Day: Choose a date");
  await pressButton("Try again");
  await pressButton("Drafts, 1");

  expect(await screen.findByText("Mill pond")).toBeOnTheScreen();
  errorSpy.mockRestore();
});
