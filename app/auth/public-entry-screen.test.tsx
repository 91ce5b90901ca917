import { screen } from "@testing-library/react-native";
import { FakeLinks } from "@/dev/fakes/fake-links";
import { PORTAL } from "@/test/fake-api";
import { createFakeDevice } from "@/test/fake-device";
import { fireNativeScan } from "@/test/native-camera";
import {
  fillField,
  pressButton,
  renderApp,
  renderNewResponse,
  runAndSettle,
  submitAndSend,
} from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";
import { groupOnOnePage } from "@/test/surveys";

const FEEDBACK_SURVEY = {
  title: "Park feedback",
  questions: groupOnOnePage([
    { name: "comment", type: "text", labels: { en: "Comment" } },
    { name: "photo", type: "photo", labels: { en: "Photo" } },
  ]),
};

function publishPublicSurvey(api) {
  api.publishSurvey("feedback", FEEDBACK_SURVEY);
  const { publicCode } = api.updateSurvey("feedback", { access: "public" });
  return {
    publicCode,
    deepLink: `cairnfield://s/${publicCode}?server=${encodeURIComponent(PORTAL.baseUrl)}`,
  };
}

async function renderPublicEntry(fakes = createFakeDevice()) {
  const survey = publishPublicSurvey(fakes.api);
  await renderApp(fakes.device);
  await pressButton("Open public survey");
  return { ...fakes, ...survey };
}

async function openCode(code: string) {
  await fillField("Link or survey code", code);
  await pressButton("Open survey");
}

async function answerPublicSurvey(fakes?) {
  const fixture = await renderPublicEntry(fakes);
  await openCode(fixture.publicCode);
  await fillField("Comment", "More benches");
  await pressButton("Take photo: Photo");
  return fixture;
}

async function restartOnPublicEntry(device) {
  screen.unmount();
  await renderApp(device);
  await pressButton("Open public survey");
}

test("deletes a sent public response and its files from the device", async () => {
  const { api, device, media } = await answerPublicSurvey();

  await submitAndSend(api);

  await restartOnPublicEntry(device);
  expect(screen.queryByText("More benches")).toBeNull();
  expect(media.listStoredContents()).toEqual([]);
});

test("sends no token for a public survey while someone is signed in", async () => {
  const { api } = await answerPublicSurvey(await createServiceFixture());

  await submitAndSend(api);

  const publicRequests = api.requests.filter(({ url }) => /public|responses/.test(url));
  expect(publicRequests.map(({ token }) => token)).toEqual([undefined, undefined, undefined]);
});

test("sends no device id with a public response", async () => {
  const { api } = await answerPublicSurvey();

  expect(await submitAndSend(api)).not.toHaveProperty("deviceId");
});

test("lists a response that was submitted offline, and sends it after a restart", async () => {
  const { api, device, network } = await answerPublicSurvey();
  await runAndSettle(() => network.setStatus("offline"));
  await pressButton("Submit");
  await restartOnPublicEntry(device);
  expect(await screen.findByText("More benches")).toBeOnTheScreen();

  await runAndSettle(() => network.setStatus("online"));

  expect(api.listStoredResponses()).toMatchObject([{ userId: null, attachments: [{ isReceived: true }] }]);
});

test("reopens a public draft", async () => {
  await answerPublicSurvey();
  await pressButton("Close form");

  await pressButton(/^More benches/);

  expect(await screen.findByLabelText("Comment")).toHaveDisplayValue("More benches");
});

test("opens a survey that is on the device without a connection", async () => {
  const { network } = await answerPublicSurvey();
  await pressButton("Close form");
  await runAndSettle(() => network.setStatus("offline"));

  await pressButton("Park feedback, New response");

  expect(await screen.findByLabelText("Comment")).toHaveDisplayValue("");
});

test("explains an unknown code", async () => {
  await renderPublicEntry();

  await openCode("ZZZZZ-ZZZZZ");

  expect(await screen.findByText(/No public survey has that code/)).toBeOnTheScreen();
});

test("explains a closed survey", async () => {
  const { api, publicCode } = await renderPublicEntry();
  api.updateSurvey("feedback", { isClosed: true });

  await openCode(publicCode);

  expect(await screen.findByText(/This survey has closed/)).toBeOnTheScreen();
});

test("opens a scanned QR code on the server that it names", async () => {
  const { api, publicCode } = await renderPublicEntry();
  await pressButton("Scan QR code");

  await runAndSettle(() => fireNativeScan({ type: "qr", data: `https://parks.example/s/${publicCode}` }));

  expect(await screen.findByLabelText("Comment")).toBeOnTheScreen();
  expect(api.requests.at(-1).baseURL).toBe("https://parks.example");
});

test("opens the deep link that launched the app", async () => {
  const { api, device } = createFakeDevice();
  const { deepLink } = publishPublicSurvey(api);

  await renderApp({ ...device, links: new FakeLinks(deepLink) });

  expect(await screen.findByLabelText("Comment")).toBeOnTheScreen();
});

test("a deep link does not close the form in progress", async () => {
  const { api, links } = await renderNewResponse();

  await runAndSettle(() => links.openUrl(publishPublicSurvey(api).deepLink));

  expect(screen.getByLabelText("Site name")).toBeOnTheScreen();
  expect(screen.getByText(/Submit or close this response first/)).toBeOnTheScreen();
});

test("Send now sends a public response that the server had asked to wait", async () => {
  const { api } = await answerPublicSurvey();
  api.fault = { status: 429, headers: { "retry-after": "300" } };
  await pressButton("Submit");
  await pressButton("Done");
  api.fault = undefined;

  await pressButton("Send now");

  expect(api.listStoredResponses()).toHaveLength(1);
});
