import type { Emitter } from "mitt";
import type { NetworkStatus } from "@/lib/device/network-monitor";

/** What the services report to the store. */
export type ServiceEvents = Emitter<{
  responsesChanged: undefined;
  surveysChanged: undefined;
  sessionExpired: undefined;
  networkStatusChanged: NetworkStatus;
}>;
