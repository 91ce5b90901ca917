import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { OfflineArea } from "@/lib/services/offline-area-service";
import type { MapTiles, ViewportRequest } from "@/lib/services/tile-service";
import { localDataApi } from "./local-data-api";
import type { AppThunk } from "./store";

export const mapDataApi = localDataApi.enhanceEndpoints({ addTagTypes: ["OfflineAreas"] }).injectEndpoints({
  endpoints: (build) => ({
    listOfflineAreas: build.query<OfflineArea[], SurveyKey>({
      query: (key) => (services) => services.offlineAreaService.listAreas(key),
      // A new revision in a survey's web map makes its areas outdated.
      providesTags: ["OfflineAreas", "Surveys"],
    }),
  }),
});

export const { useListOfflineAreasQuery } = mapDataApi;

/** Returns a function that stops watching. */
export function watchMapTiles(
  request: ViewportRequest,
  listener: (mapTiles: MapTiles) => void,
): AppThunk<() => void> {
  return (_dispatch, _getState, { tileService }) => tileService.watchViewport(request, listener);
}
