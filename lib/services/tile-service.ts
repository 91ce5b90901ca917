import isEqual from "fast-deep-equal";
import type { RequestFailure } from "@/lib/api/request-failure";
import type { MapLayer } from "@/lib/api/web-maps";
import type { SurveyKey, SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { TileSetRepository } from "@/lib/db/repositories/tile-set-repository";
import type { MapTileLayer } from "@/lib/device/map-view";
import type { NetworkMonitor, NetworkState } from "@/lib/device/network-monitor";
import { LayerLoader, type LayerLoaderDependencies, type LayerState } from "./layer-loader";
import { getRetryAfterMs } from "./retry-policy";
import { combineCoverages, type MapViewport, type TileCoverage } from "./tile-coverage";

export interface ViewportRequest {
  key: SurveyKey;
  /** The visible layers, bottom first. */
  layers: MapLayer[];
  viewport: MapViewport;
}

export interface MapTiles {
  tileLayers: MapTileLayer[];
  /** Of the base layers, or of all layers when there is no base layer. */
  coverage: TileCoverage;
  /** Why tiles of some layer are missing from the view. Undefined offline, where nothing is requested. */
  failure: RequestFailure | undefined;
  /** Tiles are missing from the view because the device could not store them. */
  isStorageFull: boolean;
}

interface TileDependencies extends LayerLoaderDependencies {
  surveyRepository: SurveyRepository;
  tileSetRepository: TileSetRepository;
  network: NetworkMonitor;
}

function combineLayerStates(states: LayerState[]): MapTiles {
  const baseStates = states.filter(({ isBaseLayer }) => isBaseLayer);
  const judgedStates = baseStates.length > 0 ? baseStates : states;
  return {
    tileLayers: states.map(({ tileLayer }) => tileLayer),
    coverage: combineCoverages(judgedStates.map(({ coverage }) => coverage)),
    failure: states.find(({ failure }) => failure)?.failure,
    isStorageFull: states.some(({ isStorageFull }) => isStorageFull),
  };
}

export class TileService {
  constructor(private readonly dependencies: TileDependencies) {}

  /**
   * Reports the cached tiles, then each downloaded batch. Loads again when the connection changes and some
   * time after a failure. Returns a function that stops it and abandons its downloads.
   */
  watchViewport(request: ViewportRequest, listener: (mapTiles: MapTiles) => void): () => void {
    const { network, clock } = this.dependencies;
    let controller: AbortController | undefined;
    let cancelRetryTimer: (() => void) | undefined;
    let networkState: NetworkState | undefined;

    const stopLoading = (): void => {
      controller?.abort();
      cancelRetryTimer?.();
    };
    const loadAndScheduleRetry = async (signal: AbortSignal): Promise<void> => {
      networkState = await network.getState();
      const { failure } = await this.loadViewport(request, networkState, signal, listener);
      if (!failure || signal.aborted) return;
      cancelRetryTimer = clock.startTimer(startLoading, getRetryAfterMs(failure));
    };
    const startLoading = (): void => {
      stopLoading();
      controller = new AbortController();
      const { signal } = controller;
      loadAndScheduleRetry(signal).catch((error: unknown) => {
        console.warn(`loading tiles for surveyId ${request.key.surveyId} failed locally`, error);
        if (signal.aborted) return;
        listener({ tileLayers: [], coverage: "none", failure: undefined, isStorageFull: true });
      });
    };

    const removeNetworkListener = network.addStateListener((state) => {
      if (networkState && !isEqual(state, networkState)) startLoading();
    });
    startLoading();
    return () => {
      removeNetworkListener();
      stopLoading();
    };
  }

  private async loadViewport(
    { key, layers, viewport }: ViewportRequest,
    { status }: NetworkState,
    signal: AbortSignal,
    listener: (mapTiles: MapTiles) => void,
  ): Promise<MapTiles> {
    const { surveyRepository, tileSetRepository } = this.dependencies;
    const { accountId } = key;
    const { publicCode } = await surveyRepository.getSurvey(key);
    const loaders = await Promise.all(
      layers.map(async (layer) => {
        const loader = new LayerLoader(this.dependencies, {
          layer,
          source: { accountId, publicCode, layerId: layer.id, revision: layer.revision },
          tileSetId: await tileSetRepository.getOrInsertTileSetId(accountId, layer.id),
          viewport,
          isOffline: status === "offline",
        });
        await loader.readCache();
        return loader;
      }),
    );

    const getMapTiles = (): MapTiles => combineLayerStates(loaders.map((loader) => loader.getState()));
    const reportState = (): void => {
      if (!signal.aborted) listener(getMapTiles());
    };
    reportState();
    await Promise.all(loaders.map((loader) => loader.downloadTiles(signal, reportState)));
    return getMapTiles();
  }
}
