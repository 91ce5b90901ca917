import isEqual from "fast-deep-equal";
import { throttle } from "throttle-debounce";
import type { AppServices } from "@/lib/services/app-services";
import { sessionExpired } from "./auth-slice";
import { saveDraft } from "./form-thunks";
import { localDataApi } from "./local-data-api";
import { mapDataApi } from "./map-data-api";
import type { AppStore, RootState } from "./store";
import { refreshSurveys } from "./surveys-slice";
import { networkStateChanged, uploadsProgressed } from "./sync-slice";

// Reading and rendering the lists after every status change would take longer than the sending itself.
const LIST_REFRESH_INTERVAL_MS = 250;
const AREA_REFRESH_INTERVAL_MS = 500;

/** The state that decides whether offline areas may download, other than the connection. */
function selectDownloadConditions({ auth, preferences }: RootState): unknown[] {
  return [auth.account?.id, auth.isSessionExpired, preferences.isWifiOnly];
}

/** Repairs the tile cache and downloads offline areas. Returns a function that stops it. */
function connectMapServices(
  { events, areaQueue, mapStorageService }: AppServices,
  store: AppStore,
): () => void {
  const refreshAreas = throttle(AREA_REFRESH_INTERVAL_MS, () =>
    store.dispatch(mapDataApi.util.invalidateTags(["OfflineAreas"])),
  );
  events.on("offlineAreasChanged", refreshAreas);

  let conditions = selectDownloadConditions(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextConditions = selectDownloadConditions(store.getState());
    if (isEqual(nextConditions, conditions)) return;
    conditions = nextConditions;
    void areaQueue.restartDownloads();
  });
  void mapStorageService.repairStorage();
  const stopAutomaticDownloads = areaQueue.startAutomaticDownloads();

  return () => {
    stopAutomaticDownloads();
    unsubscribe();
    refreshAreas.cancel();
  };
}

/** Forwards service and lifecycle events to the store and starts sending. Returns a function that stops it. */
export function connectServices(services: AppServices, store: AppStore): () => void {
  const { events, device, syncService, captureService } = services;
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
  const disconnectMapServices = connectMapServices(services, store);

  return () => {
    disconnectMapServices();
    stopAutomaticSync();
    removeForegroundListener();
    refreshResponses.cancel();
    refreshProgress.cancel();
    events.all.clear();
  };
}
