import type { NetworkState } from "@/lib/device/network-monitor";
import type { Preferences } from "./preferences";

export type NetworkBlocker = "offline" | "cellular";

/** What keeps responses and offline areas from using the network. An unknown state blocks nothing. */
export function findNetworkBlocker(
  networkState: NetworkState | undefined,
  { isWifiOnly }: Preferences,
): NetworkBlocker | undefined {
  if (networkState?.status === "offline") return "offline";
  return isWifiOnly && networkState?.isCellular ? "cellular" : undefined;
}
