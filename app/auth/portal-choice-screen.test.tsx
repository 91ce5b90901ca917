import { screen } from "@testing-library/react-native";
import { CAPTIVE_PORTAL_PAGE } from "@/test/fake-api";
import { createFakeDevice } from "@/test/fake-device";
import { fillField, pressButton, pressControl, renderApp } from "@/test/render-app";

async function renderPortalChoice(deviceOverrides = {}) {
  const fakes = createFakeDevice(deviceOverrides);
  await renderApp(fakes.device);
  await pressButton("Sign in to organization");
  return fakes;
}

async function continueWithAddress(address) {
  await pressControl("radio", /Self-hosted server/);
  await fillField("Server address", address);
  await pressButton("Continue");
}

test("continues to the cloud portal by default", async () => {
  await renderPortalChoice();

  await pressButton("Continue");

  expect(await screen.findByText("cloud.example")).toBeOnTheScreen();
});

test("continues to a verified self-hosted server", async () => {
  await renderPortalChoice();

  await continueWithAddress("https://survey.alderbay.example/");

  expect(await screen.findByText("survey.alderbay.example")).toBeOnTheScreen();
});

test.each([
  ["http://survey.example", undefined, /must start with https/],
  ["https://survey.example", "unreachable", /could not be reached/],
  ["https://survey.example", CAPTIVE_PORTAL_PAGE, /not a Cairnfield server/],
])("refuses %s with fault %j", async (address, fault, expectedMessage) => {
  const { api } = await renderPortalChoice();
  api.fault = fault;

  await continueWithAddress(address);

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

test("asks only for an address in a build with no cloud portal", async () => {
  await renderPortalChoice({ cloudPortalUrl: undefined });

  expect(await screen.findByLabelText("Server address")).toBeOnTheScreen();
  expect(screen.queryByText("Cairnfield cloud")).toBeNull();
});
