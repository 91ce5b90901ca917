import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { Bounds } from "@/lib/geo/web-mercator";
import type { AppThunk } from "./store";

export function createOfflineArea(key: SurveyKey, name: string, bounds: Bounds): AppThunk {
  return async (_dispatch, _getState, { offlineAreaService }) => {
    await offlineAreaService.createArea(key, name, bounds);
  };
}

export function pauseOfflineArea(areaId: string): AppThunk {
  return (_dispatch, _getState, { offlineAreaService }) => offlineAreaService.pauseArea(areaId);
}

export function resumeOfflineArea(areaId: string): AppThunk {
  return (_dispatch, _getState, { offlineAreaService }) => offlineAreaService.resumeArea(areaId);
}

export function deleteOfflineArea(areaId: string): AppThunk {
  return (_dispatch, _getState, { offlineAreaService }) => offlineAreaService.deleteArea(areaId);
}
