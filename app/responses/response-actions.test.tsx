import { screen } from "@testing-library/react-native";
import { flushPromises } from "@/test/fake-clock";
import { pressButton, renderApp, runAndSettle } from "@/test/render-app";
import { createServiceFixture, sendEditableResponse } from "@/test/service-fixture";

test("a response in the Outbox offers no Edit, although its survey allows edits", async () => {
  const { device, network, updateSurvey, submitResponse } = await createServiceFixture();
  await updateSurvey({ allowEdit: true });
  await flushPromises();
  network.setStatus("offline");
  await submitResponse();
  await renderApp(device);
  await pressButton("Outbox, 1");

  await pressButton(/Mill pond/);

  expect(await screen.findByText("Site name")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});

test("an edit of a deleted response leaves Failed when it is discarded", async () => {
  const { api, device, sentId, submitEdit } = await sendEditableResponse();
  api.deleteResponseAsAdmin(sentId);
  await submitEdit(sentId, "Mill race");
  await renderApp(device);
  await pressButton(/^1 response waiting to send/);

  for (const name of ["Edit", "More options", "Discard", "Discard my changes"]) await pressButton(name);

  expect(await screen.findByText("No failed responses")).toBeOnTheScreen();
});

test("an open sent response is replaced by its edit once that is sent", async () => {
  const { device, network, sentId, submitEdit } = await sendEditableResponse();
  network.setStatus("offline");
  await submitEdit(sentId, "Mill race");
  await renderApp(device);
  for (const name of [/^Sent today/, /Untitled response/]) await pressButton(name);
  await screen.findByText("Your edit has not been sent");

  await runAndSettle(() => network.setStatus("online"));

  await screen.findAllByText("Mill race");
  expect(await screen.findByRole("button", { name: "Edit" })).toBeOnTheScreen();
});

test("sending an open refused edit as a new response returns to the list", async () => {
  const { api, device, sentId, submitEdit } = await sendEditableResponse();
  api.deleteResponseAsAdmin(sentId);
  await submitEdit(sentId, "Mill race");
  await renderApp(device);
  for (const name of [/^1 response waiting to send/, /Mill race/]) await pressButton(name);
  await screen.findByText("Site name");

  await pressButton("Send as new");

  expect(await screen.findByText("No failed responses")).toBeOnTheScreen();
});
