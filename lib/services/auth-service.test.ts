import { RequestError } from "@/lib/api/request-failure";
import { silenceLogs } from "@/test/console-logs";
import { PORTAL, WORKER_LOGIN } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import { createFakeDevice } from "@/test/fake-device";
import { createServiceFixture } from "@/test/service-fixture";
import { createAppServices } from "./app-services";

async function restoreSession(device) {
  return (await createAppServices(device)).authService.restoreSession();
}

test("restores the session after a restart", async () => {
  const { device, account } = await createServiceFixture();

  expect(await restoreSession(device)).toEqual(account);
});

test("starts signed out when the secure store cannot be read", async () => {
  silenceLogs();
  const { device } = await createServiceFixture();
  device.secureStore.getItem = () => Promise.reject(new Error("keystore is unavailable"));

  expect(await restoreSession(device)).toBeUndefined();
});

test("starts signed out when a token outlives its database", async () => {
  const { device } = await createServiceFixture();
  const reinstalledDevice = createFakeDevice({ secureStore: device.secureStore }).device;

  expect(await restoreSession(reinstalledDevice)).toBeUndefined();
});

test("revokes the token on sign-out", async () => {
  const { authService, api } = await createServiceFixture();

  await authService.signOut();
  await flushPromises();

  expect(api.revokedTokens).toEqual([WORKER_LOGIN.email]);
});

test("signs out while offline", async () => {
  silenceLogs();
  const { authService, device, network } = await createServiceFixture();
  network.setStatus("offline");

  await authService.signOut();

  expect(await restoreSession(device)).toBeUndefined();
});

test("gives a returning user their earlier account", async () => {
  const { authService, account } = await createServiceFixture();
  await authService.signOut();

  expect(await authService.signIn(PORTAL, WORKER_LOGIN)).toEqual(account);
});

test("a 401 to an earlier token does not ask for a sign-in after a later one", async () => {
  const { authService, account, events } = await createServiceFixture();
  const eventNames = [];
  events.on("*", (name) => eventNames.push(name));

  const request = authService.callAsAccount(account.id, async () => {
    await authService.signIn(PORTAL, WORKER_LOGIN);
    throw new RequestError({ kind: "http", status: 401 });
  });

  await expect(request).rejects.toThrow(RequestError);
  expect(eventNames).not.toContain("sessionExpired");
});
