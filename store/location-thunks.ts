import type { Geopoint } from "@cairnfield/form-engine";
import { throttle } from "throttle-debounce";
import type { AddressMatch } from "@/lib/api/geocode";
import type { HeldCapture } from "@/lib/db/repositories/quick-capture-repository";
import type { ResponseLocation } from "@/lib/db/repositories/response-location-repository";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { LocationTracker } from "@/lib/services/location-tracker";
import type { CaptureResult } from "@/lib/services/quick-capture-service";
import type { AppThunk } from "./store";

// Longer than for lists, because a read returns every located response of the survey.
const LOCATION_REFRESH_INTERVAL_MS = 2000;

/** A fix arrives every second and concerns few components, so it stays out of the state. */
export function getLocationTracker(): AppThunk<LocationTracker> {
  return (_dispatch, _getState, { locationTracker }) => locationTracker;
}

/** Calls `listener` now and after responses change. Returns a function that stops it. */
export function watchResponseLocations(
  key: SurveyKey,
  listener: (locations: ResponseLocation[]) => void,
  onError: (error: unknown) => void,
): AppThunk<() => void> {
  return (_dispatch, _getState, { responseLocationRepository, events }) => {
    const readLocations = throttle(LOCATION_REFRESH_INTERVAL_MS, () => {
      responseLocationRepository.listLocations(key).then(listener, onError);
    });
    readLocations();
    events.on("responsesChanged", readLocations);
    return () => {
      events.off("responsesChanged", readLocations);
      readLocations.cancel();
    };
  };
}

export function setLayerVisibility(key: SurveyKey, layerId: string, isVisible: boolean): AppThunk {
  return (_dispatch, _getState, { surveyService }) =>
    surveyService.setLayerVisibility(key, layerId, isVisible);
}

export function searchAddresses(key: SurveyKey, query: string): AppThunk<Promise<AddressMatch[]>> {
  return (_dispatch, _getState, { geocodeService }) => geocodeService.searchAddresses(key, query);
}

export function captureResponse(
  key: SurveyKey,
  choiceValue: string,
  geopoint: Geopoint,
): AppThunk<Promise<CaptureResult>> {
  return (_dispatch, _getState, { quickCaptureService }) =>
    quickCaptureService.captureResponse(key, choiceValue, geopoint);
}

export function undoCapture(capture: HeldCapture): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { quickCaptureService }) => quickCaptureService.undoCapture(capture);
}
