import { hasHttpStatus, type RequestFailure } from "@/lib/api/request-failure";
import type { MapLayer } from "@/lib/api/web-maps";
import type { OfflineAreaRepository, StoredArea } from "@/lib/db/repositories/offline-area-repository";
import type { SurveyKey, SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { TileSetRepository } from "@/lib/db/repositories/tile-set-repository";
import type { DeviceServices } from "@/lib/device/device-services";
import { countTiles } from "@/lib/geo/tiles";
import type { Bounds } from "@/lib/geo/web-mercator";
import { AREA_MIN_FREE_BYTES } from "./area-downloader";
import { isAreaOfSurvey, listCurrentLayers, listDownloadableLayers, planArea } from "./area-plan";
import type { AreaBlocker, AreaQueue } from "./area-queue";
import type { TileCache } from "./tile-cache";

const MIN_SAMPLE_TILE_COUNT = 4;
const TYPICAL_BASE_TILE_BYTES = 20_000;
const TYPICAL_OVERLAY_TILE_BYTES = 4000;

export type AreaEstimate =
  | { status: "ready"; tileCount: number; sizeBytes: number; maxZoom: number; isDetailReduced: boolean }
  | { status: "too_large" }
  | { status: "not_enough_space"; sizeBytes: number }
  | { status: "not_permitted" };

export interface OfflineArea extends Pick<
  StoredArea,
  "id" | "name" | "bounds" | "createdAt" | "tileCount" | "savedTileCount" | "sizeBytes"
> {
  status:
    | "downloading"
    | "waiting_for_connection"
    | "waiting_for_wifi"
    | "paused"
    | "failed"
    | "complete"
    | "outdated";
  failure: RequestFailure | { kind: "storage_full" } | null;
}

type AreaStatus = Pick<OfflineArea, "status" | "failure">;
type AreaIdentity = Pick<StoredArea, "id" | "accountId" | "surveyId" | "name" | "bounds" | "createdAt">;

interface OfflineAreaDependencies extends Pick<DeviceServices, "tileStore" | "clock" | "createUuid"> {
  offlineAreaRepository: OfflineAreaRepository;
  surveyRepository: SurveyRepository;
  tileSetRepository: TileSetRepository;
  areaQueue: AreaQueue;
  tileCache: TileCache;
}

function getAreaStatus(area: StoredArea, layers: MapLayer[], blocker: AreaBlocker | undefined): AreaStatus {
  const { state, failure, layerRevisions } = area;
  if (state === "complete") {
    const isOutdated = layers.some(({ id, revision }) => layerRevisions[id] !== revision);
    return { status: isOutdated ? "outdated" : "complete", failure: null };
  }
  if (state !== "active") return { status: state, failure };
  if (blocker === "offline") return { status: "waiting_for_connection", failure: null };
  if (blocker === "cellular") return { status: "waiting_for_wifi", failure: null };
  if (blocker === "signed_out") return { status: "failed", failure: { kind: "http", status: 401 } };
  if (failure === null || hasHttpStatus(failure, 429) || hasHttpStatus(failure, 401)) {
    return { status: "downloading", failure: null };
  }
  return { status: "waiting_for_connection", failure };
}

export class OfflineAreaService {
  constructor(private readonly dependencies: OfflineAreaDependencies) {}

  /** Newest first. */
  async listAreas(key: SurveyKey): Promise<OfflineArea[]> {
    const { offlineAreaRepository, surveyRepository, areaQueue } = this.dependencies;
    const survey = await surveyRepository.getSurvey(key);
    const blocker = await areaQueue.findBlocker(key.accountId);
    const areas = await offlineAreaRepository.listAreas(key.accountId);
    return areas
      .filter((area) => isAreaOfSurvey(area, survey))
      .reverse()
      .map((area) => {
        const { id, name, bounds, createdAt, tileCount, savedTileCount, sizeBytes } = area;
        const status: AreaStatus = areaQueue.hasStorageFailure(id)
          ? { status: "failed", failure: { kind: "storage_full" } }
          : getAreaStatus(area, listDownloadableLayers(survey), blocker);
        return { id, name, bounds, createdAt, tileCount, savedTileCount, sizeBytes, ...status };
      });
  }

  async estimateArea(key: SurveyKey, bounds: Bounds): Promise<AreaEstimate> {
    const { surveyRepository, tileStore } = this.dependencies;
    const downloadableLayers = listDownloadableLayers(await surveyRepository.getSurvey(key));
    const { layers, tileCount, maxZoom, isDetailReduced, isTooLarge } = planArea(downloadableLayers, bounds);
    if (isTooLarge) return { status: "too_large" };
    if (tileCount === 0) return { status: "not_permitted" };

    let sizeBytes = 0;
    for (const { layer, ranges } of layers) {
      sizeBytes += Math.round(countTiles(ranges) * (await this.estimateTileBytes(key.accountId, layer)));
    }
    if (tileStore.getFreeBytes() - sizeBytes < AREA_MIN_FREE_BYTES)
      return { status: "not_enough_space", sizeBytes };
    return { status: "ready", tileCount, sizeBytes, maxZoom, isDetailReduced };
  }

  /** Resolves to the area's id once it is stored. Rejects unless its estimate is `ready`. */
  async createArea(key: SurveyKey, name: string, bounds: Bounds): Promise<string> {
    const { surveyRepository, areaQueue, clock, createUuid } = this.dependencies;
    const { status } = await this.estimateArea(key, bounds);
    if (status !== "ready")
      throw new Error(`bounds ${JSON.stringify(bounds)} have estimate status ${status}`);
    const layers = listDownloadableLayers(await surveyRepository.getSurvey(key));
    const { accountId, surveyId } = key;
    const createdAt = clock.getCurrentTime().toISOString();
    const area = { id: createUuid(), accountId, surveyId, name, bounds, createdAt };
    await areaQueue.runWhileStopped(() => this.activateArea(area, layers));
    return area.id;
  }

  pauseArea(areaId: string): Promise<void> {
    const { offlineAreaRepository, areaQueue } = this.dependencies;
    return areaQueue.runWhileStopped(() =>
      offlineAreaRepository.updateActiveArea(areaId, { state: "paused", failure: null }),
    );
  }

  /** Continues, retries or updates the area with the current layers. Saved tiles stay until they are replaced. */
  resumeArea(areaId: string): Promise<void> {
    const { offlineAreaRepository, surveyRepository, areaQueue } = this.dependencies;
    return areaQueue.runWhileStopped(async () => {
      const area = await offlineAreaRepository.findAreaById(areaId);
      if (!area) throw new Error(`areaId ${areaId} is not stored`);
      const surveys = await surveyRepository.listDownloadedSurveys(area.accountId);
      const layers = listCurrentLayers(area, surveys);
      if (layers.length === 0) throw new Error(`no layer of areaId ${areaId} allows download`);
      await this.activateArea(area, layers);
      areaQueue.clearStorageFailure(areaId);
    });
  }

  /** Deletes the tiles that no other area includes. */
  async deleteArea(areaId: string): Promise<void> {
    const { offlineAreaRepository, areaQueue, tileCache } = this.dependencies;
    await areaQueue.runWhileStopped(() => offlineAreaRepository.deleteArea(areaId));
    await tileCache.deletePendingTiles();
  }

  private async activateArea(area: AreaIdentity, currentLayers: MapLayer[]): Promise<void> {
    const { offlineAreaRepository, tileSetRepository } = this.dependencies;
    const { layers, tileCount } = planArea(currentLayers, area.bounds);
    const rangesByLayer = await Promise.all(
      layers.map(async ({ layer, ranges }) => {
        const tileSetId = await tileSetRepository.getOrInsertTileSetId(area.accountId, layer.id);
        return ranges.map((range) => ({ ...range, tileSetId, revision: layer.revision }));
      }),
    );
    const layerRevisions = Object.fromEntries(currentLayers.map(({ id, revision }) => [id, revision]));
    await offlineAreaRepository.upsertArea(
      { ...area, state: "active", failure: null, layerRevisions, tileCount },
      rangesByLayer.flat(),
    );
    await offlineAreaRepository.recountArea(area.id);
  }

  private async estimateTileBytes(accountId: string, layer: MapLayer): Promise<number> {
    const { tileSetRepository } = this.dependencies;
    const tileSetId = await tileSetRepository.getOrInsertTileSetId(accountId, layer.id);
    const { tileCount, meanBytes } = await tileSetRepository.sampleTileSizes(tileSetId);
    if (tileCount >= MIN_SAMPLE_TILE_COUNT) return meanBytes;
    return layer.isBaseLayer ? TYPICAL_BASE_TILE_BYTES : TYPICAL_OVERLAY_TILE_BYTES;
  }
}
