import NetInfo, { NetInfoStateType, type NetInfoState } from "@react-native-community/netinfo";
import isEqual from "fast-deep-equal";
import { Platform } from "react-native";

/** `no_internet` is a connection that the system reports as local only; a local server may still answer. */
export type NetworkStatus = "offline" | "no_internet" | "online";

export interface NetworkState {
  status: NetworkStatus;
  /** True on mobile data, also under a VPN. False on Wi-Fi and Ethernet, even when they are metered. */
  isCellular: boolean;
}

export interface NetworkMonitor {
  getState: () => Promise<NetworkState>;
  /** Reports each change, and may report the current state first. Returns a function that removes the listener. */
  addStateListener: (listener: (state: NetworkState) => void) => () => void;
}

function getNetworkStatus(state: NetInfoState): NetworkStatus {
  if (state.isConnected === false) return "offline";
  // Only Android reports reachability. On iOS the value comes from the disabled probe and is always false.
  return Platform.OS === "android" && state.isInternetReachable === false ? "no_internet" : "online";
}

function isCellularConnection(state: NetInfoState): boolean {
  // Android reports `vpn` only when the VPN does not expose its underlying transport.
  if (state.type === NetInfoStateType.vpn) return state.details.isConnectionExpensive;
  return state.type === NetInfoStateType.cellular;
}

function getNetworkState(state: NetInfoState): NetworkState {
  return { status: getNetworkStatus(state), isCellular: isCellularConnection(state) };
}

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // iOS delivers no change events in the background, so the cached state of `fetch` can be stale.
    getState: async () => getNetworkState(await NetInfo.refresh()),
    addStateListener: (listener) => {
      let previousState: NetworkState | undefined;
      return NetInfo.addEventListener((netInfoState) => {
        const state = getNetworkState(netInfoState);
        // NetInfo also notifies on every `refresh`, which would loop a listener that calls `getState`.
        if (isEqual(state, previousState)) return;
        previousState = state;
        listener(state);
      });
    },
  };
}
