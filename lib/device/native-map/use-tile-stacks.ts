import { useEffect, useState } from "react";
import type { MapTileLayer } from "../map-view";

/** One mounting of all tile layers. A later stack has a higher `id`. */
export interface TileStack {
  id: number;
  layers: MapTileLayer[];
  replacesBaseMap: boolean;
}

interface TileStacks {
  current: TileStack;
  previous?: TileStack;
}

/** Long enough for a new stack to read its tiles from disk and fade in. */
export const STACK_OVERLAP_MS = 600;

/**
 * Changing a prop of a native tile layer blanks it, and on iOS also moves it to the top. So a change mounts a
 * new stack over the previous one, which stays for `STACK_OVERLAP_MS`. Changes during that time wait for its end.
 */
export function useTileStacks(layers: MapTileLayer[], replacesBaseMap: boolean): TileStacks {
  const [{ current, previous }, setStacks] = useState<TileStacks>({
    current: { id: 0, layers, replacesBaseMap },
  });

  const isOutdated =
    current.replacesBaseMap !== replacesBaseMap || JSON.stringify(current.layers) !== JSON.stringify(layers);
  if (isOutdated && !previous) {
    const retainedLayers = current.layers.filter(({ id }) => layers.some((layer) => layer.id === id));
    setStacks({
      current: { id: current.id + 1, layers, replacesBaseMap },
      previous: { ...current, layers: retainedLayers },
    });
  }

  useEffect(() => {
    if (!previous) return;
    const timerId = setTimeout(() => setStacks({ current }), STACK_OVERLAP_MS);
    return () => clearTimeout(timerId);
  }, [current, previous]);

  return { current, previous };
}
