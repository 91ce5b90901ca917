import isEqual from "fast-deep-equal";
import { throttle } from "throttle-debounce";
import type { AppServices } from "@/lib/services/app-services";
import { sessionExpired } from "./auth-slice";
import { saveDraft } from "./form-thunks";
import { localDataApi } from "./local-data-api";
import type { AppStore } from "./store";
import { refreshSurveys } from "./surveys-slice";
import { networkStateChanged, uploadsProgressed } from "./sync-slice";

// Reading and rendering the lists after every status change would take longer than the sending itself.
const LIST_REFRESH_INTERVAL_MS = 250;

/** Forwards service and lifecycle events to the store and starts sending. Returns a function that stops it. */
export function connectServices(
  { events, device, syncService, captureService }: AppServices,
  store: AppStore,
): () => void {
  const { invalidateTags } = localDataApi.util;
  const refreshResponses = throttle(LIST_REFRESH_INTERVAL_MS, () =>
    store.dispatch(invalidateTags(["Responses"])),
  );
  events.on("responsesChanged", refreshResponses);

  const sentBytesByResponseId = new Map<string, number>();
  const refreshProgress = throttle(LIST_REFRESH_INTERVAL_MS, () =>
    store.dispatch(uploadsProgressed(Object.fromEntries(sentBytesByResponseId))),
  );
  events.on("uploadProgressed", ({ responseId, sentBytes }) => {
    if (sentBytes === undefined) sentBytesByResponseId.delete(responseId);
    else sentBytesByResponseId.set(responseId, sentBytes);
    refreshProgress();
  });

  events.on("surveysChanged", () => store.dispatch(invalidateTags(["Surveys"])));
  events.on("sessionExpired", () => store.dispatch(sessionExpired()));
  events.on("networkStateChanged", (networkState) => {
    if (isEqual(networkState, store.getState().sync.networkState)) return;
    store.dispatch(networkStateChanged(networkState));
    void store.dispatch(refreshSurveys());
  });

  const removeForegroundListener = device.lifecycle.addForegroundListener((isInForeground) => {
    if (isInForeground) {
      // "Sent today" depends on the date, which may have changed in the background.
      refreshResponses();
      void store.dispatch(refreshSurveys());
    } else {
      // The system may end the app in the background, and an unfinished recording cannot be played.
      captureService.stopRecording();
      void store.dispatch(saveDraft());
    }
  });
  const stopAutomaticSync = syncService.startAutomaticSync();

  return () => {
    stopAutomaticSync();
    removeForegroundListener();
    refreshResponses.cancel();
    refreshProgress.cancel();
    events.all.clear();
  };
}
