import { screen, waitFor } from "@testing-library/react-native";
import { listAnnouncements } from "@/test/announcements";
import { silenceLogs } from "@/test/console-logs";
import { EXPIRED_TOKEN, SERVER_ERROR, WORKER_LOGIN } from "@/test/fake-api";
import { createFakeDevice } from "@/test/fake-device";
import {
  fillField,
  pressButton,
  renderApp,
  renderNewResponse,
  renderSurveyHome,
  runAndSettle,
} from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";
import { AGE_SURVEY, ONE_QUESTION_SURVEY } from "@/test/surveys";

const STABLE_DURATION_MS = 3000;

function waitUntilStatusIsStable() {
  return runAndSettle(() => jest.advanceTimersByTimeAsync(STABLE_DURATION_MS));
}

describe("errors", () => {
  test("announces a refused sign-in", async () => {
    await renderApp(createFakeDevice().device);
    for (const name of ["Sign in to organization", "Continue"]) await pressButton(name);
    await fillField("E-mail", WORKER_LOGIN.email);
    await fillField("Password", "wrong password");

    await pressButton("Sign in");

    expect(listAnnouncements()).toContain("That e-mail and password do not match. Check them and try again.");
  });

  test("announces an answer that breaks its constraint", async () => {
    await renderNewResponse(AGE_SURVEY);

    await fillField("Age", "130");
    await screen.findByRole("alert");

    expect(listAnnouncements()).toContain("Age must be less than 120.");
  });

  test("announces a toast", async () => {
    const { device, api } = await createServiceFixture();
    api.publishSurvey("trees", { ...ONE_QUESTION_SURVEY, title: "Trees" });
    await renderApp(device);
    await screen.findByText("Trees");
    api.fault = SERVER_ERROR;

    await pressButton("Download Trees");

    expect(listAnnouncements()).toContainEqual(expect.stringMatching(/^“Trees” was not downloaded/));
  });

  test("announces the error screen", async () => {
    silenceLogs();
    const { device } = createFakeDevice({ openSqliteConnection: () => Promise.reject(new Error("locked")) });

    await renderApp(device);

    expect(listAnnouncements()).toEqual([expect.stringMatching(/^Something went wrong\. /)]);
  });

  test("announces a notice once, although a covered screen shows it too", async () => {
    silenceLogs();
    const { device, api, network, submitResponse } = await createServiceFixture();
    network.setStatus("offline");
    await submitResponse();
    await renderApp(device);
    await pressButton("Outbox, 1");
    api.fault = EXPIRED_TOKEN;

    await runAndSettle(() => network.setStatus("online"));

    expect(
      listAnnouncements().filter((message) => message.startsWith("Your sign-in has expired")),
    ).toHaveLength(1);
  });
});

describe("the sync status, while another screen covers My surveys", () => {
  async function renderWithStableStatus() {
    const fixture = await renderSurveyHome();
    await waitUntilStatusIsStable();
    return fixture;
  }

  test("announces a lost connection", async () => {
    const { network } = await renderWithStableStatus();

    await runAndSettle(() => network.setStatus("offline"));

    await waitFor(() => expect(listAnnouncements()).toContain("Sending status: Offline"));
  });

  test("announces that the outbox has been sent", async () => {
    const { device, network, submitResponse } = await createServiceFixture();
    network.setStatus("offline");
    await submitResponse();
    await renderApp(device);
    await pressButton(/Site visit/);

    await runAndSettle(() => network.setStatus("online"));

    await waitFor(() => expect(listAnnouncements()).toContain("Sending status: Up to date"));
  });

  test("announces a response that failed", async () => {
    const { api } = await renderNewResponse();
    await fillField("Site name", "Mill pond");
    api.fault = SERVER_ERROR;

    await pressButton("Submit");

    await waitFor(() => expect(listAnnouncements()).toContain("Sending status: 1 failed"));
  });

  test("does not announce a brief loss of connection", async () => {
    const { network } = await renderWithStableStatus();
    const expectedAnnouncements = listAnnouncements();

    await runAndSettle(() => network.setStatus("offline"));
    await runAndSettle(() => network.setStatus("online"));
    await waitUntilStatusIsStable();

    expect(listAnnouncements()).toEqual(expectedAnnouncements);
  });
});
