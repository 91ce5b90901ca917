import type OpenLayersMap from "ol/Map";
import { unByKey } from "ol/Observable";
import { useEffect, useState } from "react";

export function useIsLoadingTiles(map: OpenLayersMap): boolean {
  const [isLoading, setIsLoading] = useState(false);

  useEffect(() => {
    const listenerKeys = [
      map.on("loadstart", () => setIsLoading(true)),
      map.on("loadend", () => setIsLoading(false)),
    ];
    return () => unByKey(listenerKeys);
  }, [map]);

  return isLoading;
}
