import type { AppServices } from "@/lib/services/app-services";
import { sessionExpired } from "./auth-slice";
import { saveDraft } from "./form-thunks";
import { localDataApi } from "./local-data-api";
import type { AppStore } from "./store";
import { refreshSurveys } from "./surveys-slice";
import { networkStatusChanged } from "./sync-slice";

/** Forwards service and lifecycle events to the store and starts sending. Returns a function that stops it. */
export function connectServices({ events, device, syncService }: AppServices, store: AppStore): () => void {
  const { invalidateTags } = localDataApi.util;
  events.on("responsesChanged", () => store.dispatch(invalidateTags(["Responses"])));
  events.on("surveysChanged", () => store.dispatch(invalidateTags(["Surveys"])));
  events.on("sessionExpired", () => store.dispatch(sessionExpired()));
  events.on("networkStatusChanged", (status) => {
    if (status === store.getState().sync.networkStatus) return;
    store.dispatch(networkStatusChanged(status));
    void store.dispatch(refreshSurveys());
  });

  const removeForegroundListener = device.lifecycle.addForegroundListener((isInForeground) => {
    if (isInForeground) {
      // "Sent today" depends on the date, which may have changed in the background.
      store.dispatch(invalidateTags(["Responses"]));
      void store.dispatch(refreshSurveys());
    } else {
      void store.dispatch(saveDraft());
    }
  });
  const stopAutomaticSync = syncService.startAutomaticSync();

  return () => {
    stopAutomaticSync();
    removeForegroundListener();
    events.all.clear();
  };
}
