import { useSyncExternalStore } from "react";
import { SEARCHING_STATE, type LocationState, type LocationTracker } from "@/lib/services/location-tracker";
import { getLocationTracker } from "@/store/location-thunks";
import { useAppDispatch } from "./use-store";

const IDLE_TRACKER = { addListener: () => () => undefined, getState: () => SEARCHING_STATE };

export function useLocationTracker(): LocationTracker {
  return useAppDispatch()(getLocationTracker());
}

/** Keeps the GPS running while `isActive` is set, and renders on each fix. Shows no permission prompt. */
export function useLocation(isActive = true): LocationState {
  const tracker = useLocationTracker();
  const { addListener, getState } = isActive ? tracker : IDLE_TRACKER;
  return useSyncExternalStore(addListener, getState);
}
