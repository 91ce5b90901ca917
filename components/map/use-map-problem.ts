import type { MapController } from "@/hooks/use-map";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsOffline } from "@/store/sync-slice";

export type MapProblem = "unavailable" | "notSaved" | "notLoaded" | "storageFull" | "layerFailed";

/** Why the map shows less than it should, if it does. */
export function useMapProblem({ isUnavailable, layers, tiles }: MapController): MapProblem | undefined {
  const isOffline = useAppSelector(selectIsOffline);
  if (isUnavailable) return "unavailable";
  if (tiles.isStorageFull) return "storageFull";
  // With no layer in the view there is only the platform's base map, which needs a connection.
  if (isOffline) return tiles.coverage === "none" || layers.length === 0 ? "notSaved" : undefined;
  if (tiles.coverage === "none") return "notLoaded";
  return tiles.failure ? "layerFailed" : undefined;
}
