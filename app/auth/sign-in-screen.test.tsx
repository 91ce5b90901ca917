import { screen } from "@testing-library/react-native";
import { silenceLogs } from "@/test/console-logs";
import { EXPIRED_TOKEN, WORKER_LOGIN } from "@/test/fake-api";
import { createFakeDevice } from "@/test/fake-device";
import { fillField, pressButton, renderApp } from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";

async function renderSignIn() {
  const fakes = createFakeDevice();
  await renderApp(fakes.device);
  await pressButton("Sign in to organization");
  await pressButton("Continue");
  return fakes;
}

async function submitCredentials({ email, password }) {
  await fillField("E-mail", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

test("opens My surveys after a correct sign-in", async () => {
  await renderSignIn();

  await submitCredentials(WORKER_LOGIN);

  expect(await screen.findByText("No surveys shared with you yet.")).toBeOnTheScreen();
});

test.each([
  [{ email: "worker" }, undefined, /Enter your e-mail address/],
  [{ password: "" }, undefined, /Enter your password/],
  [{ password: "wrong" }, undefined, /do not match/],
  [{}, { status: 429, headers: { "retry-after": "90" } }, /Wait 2 minutes/],
  [{}, "unreachable", /could not be reached/],
])("shows an inline error for input %j and fault %j", async (input, fault, expectedMessage) => {
  const { api } = await renderSignIn();
  api.fault = fault;

  await submitCredentials({ ...WORKER_LOGIN, ...input });

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

test("reveals the password on request", async () => {
  await renderSignIn();

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("sends the waiting responses after an expired sign-in is renewed", async () => {
  silenceLogs();
  const { device, api, submitResponse } = await createServiceFixture();
  api.fault = EXPIRED_TOKEN;
  await submitResponse();
  await renderApp(device);
  await pressButton("Sign in again");
  api.fault = undefined;

  await fillField("Password", WORKER_LOGIN.password);
  await pressButton("Sign in");

  expect(await screen.findByRole("button", { name: "Sent today, 1" })).toBeOnTheScreen();
});
