import { screen } from "@testing-library/react-native";
import { FakeLinks } from "@/dev/fakes/fake-links";
import { silenceLogs } from "@/test/console-logs";
import { WORKER_LOGIN } from "@/test/fake-api";
import { createFakeDevice } from "@/test/fake-device";
import { fillField, pressButton, renderApp } from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";

async function startSingleSignOn(fakes) {
  await renderApp(fakes.device);
  await pressButton("Sign in to organization");
  await pressButton("Continue");
  await fillField("E-mail", WORKER_LOGIN.email);
  await pressButton("Use single sign-on");
}

/** The browser reports that it was closed. Resolves to the redirect that it would have made. */
async function startAndLeaveBrowser(fakes) {
  let redirectUrl;
  fakes.device.authBrowser.openAuthSession = async (url) =>
    void (redirectUrl = fakes.api.followAuthorizationUrl(url));
  await startSingleSignOn(fakes);
  return redirectUrl;
}

test("signs in through the browser", async () => {
  await startSingleSignOn(createFakeDevice());

  expect(await screen.findByText("My surveys")).toBeOnTheScreen();
});

test("redeems a code once when both the browser and a deep link deliver it", async () => {
  const fakes = createFakeDevice();
  fakes.device.authBrowser.openAuthSession = async (url) => {
    const redirectUrl = fakes.api.followAuthorizationUrl(url);
    fakes.links.openUrl(redirectUrl);
    return redirectUrl;
  };

  await startSingleSignOn(fakes);

  expect(fakes.api.requests.filter(({ url }) => url === "/auth/sso/token")).toHaveLength(1);
});

test("signs in when the redirect launches an app that the system had ended", async () => {
  const fakes = createFakeDevice();
  const redirectUrl = await startAndLeaveBrowser(fakes);
  screen.unmount();

  await renderApp({ ...fakes.device, links: new FakeLinks(redirectUrl) });

  expect(await screen.findByText("My surveys")).toBeOnTheScreen();
});

test("ignores a redirect for a sign-in that another device started", async () => {
  const firstDevice = createFakeDevice();
  const redirectUrl = await startAndLeaveBrowser(firstDevice);
  screen.unmount();

  await renderApp(createFakeDevice({ links: new FakeLinks(redirectUrl) }, firstDevice.api.server).device);

  expect(await screen.findByText("Works without signal")).toBeOnTheScreen();
});

test("shows no error when the browser is closed", async () => {
  await startAndLeaveBrowser(createFakeDevice());

  expect(screen.queryByRole("alert")).toBeNull();
  expect(screen.getByRole("button", { name: "Use single sign-on" })).toBeEnabled();
});

test("explains a refusal by the provider", async () => {
  const fakes = createFakeDevice();
  fakes.device.authBrowser.openAuthSession = async () => "cairnfield://sso?error=unknown_account";

  await startSingleSignOn(fakes);

  expect(screen.getByRole("alert")).toHaveTextContent(/You signed in with a different account/);
});

test("explains that single sign-on is not set up", async () => {
  const fakes = createFakeDevice();
  fakes.api.server.singleSignOn.isEnabled = false;

  await startSingleSignOn(fakes);

  expect(screen.getByRole("alert")).toHaveTextContent(/not set up for that e-mail address/);
});

test("renews an expired sign-in and resumes sending", async () => {
  silenceLogs();
  const { api, device, submitResponse } = await createServiceFixture();
  api.expireTokens();
  await submitResponse();
  await renderApp(device);
  await pressButton("Sign in again");

  await pressButton("Use single sign-on");

  expect(api.listStoredResponses()).toHaveLength(1);
});
