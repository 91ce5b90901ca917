import type { Emitter } from "mitt";
import type { NetworkState } from "@/lib/device/network-monitor";

interface UploadProgress {
  responseId: string;
  /** Over all of the response's files. Undefined once its upload has ended. */
  sentBytes: number | undefined;
}

/** What the services report to the store. */
export type ServiceEvents = Emitter<{
  offlineAreasChanged: undefined;
  responsesChanged: undefined;
  surveysChanged: undefined;
  sessionExpired: undefined;
  networkStateChanged: NetworkState;
  uploadProgressed: UploadProgress;
}>;
