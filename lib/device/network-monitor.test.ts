import { NativeModules, DeviceEventEmitter, Platform } from "react-native";
import { flushPromises } from "@/test/fake-clock";

/** Runs the real NetInfo library on a native module that reports `nativeState`. */
function createMonitor(nativeState) {
  NativeModules.RNCNetInfo ??= {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: jest.fn(),
  };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  return jest.requireActual("./network-monitor").createNetInfoNetworkMonitor();
}

// Only Android's native state has `isInternetReachable`.
const STATUS_CASES = Platform.select({
  ios: [
    [{ type: "wifi", isConnected: true }, "online"],
    [{ type: "none", isConnected: false }, "offline"],
  ],
  android: [
    [{ type: "cellular", isConnected: true, isInternetReachable: true }, "online"],
    [{ type: "wifi", isConnected: true, isInternetReachable: false }, "no_internet"],
    [{ type: "none", isConnected: false, isInternetReachable: false }, "offline"],
  ],
});

test.each(STATUS_CASES)("reports the native state %j as %s", async (nativeState, expectedStatus) => {
  expect(await createMonitor(nativeState).getState()).toMatchObject({ status: expectedStatus });
});

test.each([
  ["cellular", true, true],
  ["cellular", false, true],
  ["vpn", true, true],
  ["vpn", false, false],
  ["wifi", true, false],
  ["ethernet", true, false],
])(
  "reports %s with isConnectionExpensive %s as isCellular %s",
  async (type, isConnectionExpensive, isCellular) => {
    const monitor = createMonitor({ type, isConnected: true, details: { isConnectionExpensive } });

    expect(await monitor.getState()).toMatchObject({ isCellular });
  },
);

test("notifies a listener when the connection is lost", async () => {
  const statuses = [];
  createMonitor({ type: "wifi", isConnected: true }).addStateListener(({ status }) => statuses.push(status));
  await flushPromises();

  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "none", isConnected: false });

  expect(statuses.at(-1)).toBe("offline");
});

test("notifies a listener when the connection changes from cellular to Wi-Fi", async () => {
  const monitor = createMonitor({ type: "cellular", isConnected: true });
  const states = [];
  monitor.addStateListener((state) => states.push(state));
  await flushPromises();

  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "wifi", isConnected: true });

  expect(states.map(({ isCellular }) => isCellular)).toEqual([true, false]);
});

test("does not notify a listener when getState finds no change", async () => {
  const monitor = createMonitor({ type: "wifi", isConnected: true });
  const states = [];
  monitor.addStateListener((state) => states.push(state));
  await flushPromises();

  await monitor.getState();

  expect(states).toHaveLength(1);
});

test("sends no reachability probe", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("unexpected request"));

  await createMonitor({ type: "wifi", isConnected: true }).getState();

  expect(fetchSpy).not.toHaveBeenCalled();
});
