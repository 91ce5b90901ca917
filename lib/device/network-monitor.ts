import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { Platform } from "react-native";

/** `no_internet` is a connection that the system reports as local only; a local server may still answer. */
export type NetworkStatus = "offline" | "no_internet" | "online";

export interface NetworkMonitor {
  getStatus: () => Promise<NetworkStatus>;
  /** Returns a function that removes the listener. */
  addStatusListener: (listener: (status: NetworkStatus) => void) => () => void;
}

function getNetworkStatus(state: NetInfoState): NetworkStatus {
  if (state.isConnected === false) return "offline";
  // Only Android reports reachability. On iOS the value comes from the disabled probe and is always false.
  return Platform.OS === "android" && state.isInternetReachable === false ? "no_internet" : "online";
}

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // iOS delivers no change events in the background, so the cached state of `fetch` can be stale.
    getStatus: async () => getNetworkStatus(await NetInfo.refresh()),
    addStatusListener: (listener) => NetInfo.addEventListener((state) => listener(getNetworkStatus(state))),
  };
}
