import type { OfflineAreaRepository, StoredArea } from "@/lib/db/repositories/offline-area-repository";
import type { Survey, SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { TileRepository } from "@/lib/db/repositories/tile-repository";
import type { TileSet, TileSetRepository } from "@/lib/db/repositories/tile-set-repository";
import { countTiles } from "@/lib/geo/tiles";
import { isAreaOfSurvey, listCurrentLayers } from "./area-plan";
import type { AreaQueue } from "./area-queue";
import type { TileCache } from "./tile-cache";

interface MapStorageDependencies {
  offlineAreaRepository: OfflineAreaRepository;
  surveyRepository: SurveyRepository;
  tileRepository: TileRepository;
  tileSetRepository: TileSetRepository;
  areaQueue: AreaQueue;
  tileCache: TileCache;
}

/** The survey that the area was saved from, or else another that shows it. */
function findOwningSurvey(area: StoredArea, surveys: Survey[]): Survey | undefined {
  return (
    surveys.find(({ id }) => id === area.surveyId) ?? surveys.find((survey) => isAreaOfSurvey(area, survey))
  );
}

/** Deletes map data that is no longer needed, and repairs what a crash left behind. */
export class MapStorageService {
  constructor(private readonly dependencies: MapStorageDependencies) {}

  /** For start-up. An area whose files are gone downloads again. Never rejects. */
  async repairStorage(): Promise<void> {
    const { tileCache, areaQueue } = this.dependencies;
    try {
      const lostTileSetIds = await tileCache.reconcileTileSets();
      if (lostTileSetIds.length > 0)
        await areaQueue.runWhileStopped(() => this.reactivateAreas(lostTileSetIds));
      await tileCache.deletePendingTiles();
    } catch (error) {
      console.warn("repairing the tile cache failed", error);
    }
  }

  /** Deletes the tiles of layers that no downloaded survey uses. */
  async deleteUnusedLayers(accountId: string): Promise<void> {
    const { offlineAreaRepository, surveyRepository, tileSetRepository, areaQueue, tileCache } =
      this.dependencies;
    const tileSets = await tileSetRepository.listTileSets(accountId);
    const surveys = await surveyRepository.listDownloadedSurveys(accountId);
    const usedLayerIds = new Set(surveys.flatMap(({ webMap }) => webMap.layers.map(({ id }) => id)));
    const unusedTileSets = tileSets.filter(({ layerId }) => !usedLayerIds.has(layerId));
    if (unusedTileSets.length === 0) return;

    await areaQueue.runWhileStopped(async () => {
      for (const area of await offlineAreaRepository.listAreas(accountId)) {
        await this.removeLayersFromArea(area, unusedTileSets, surveys);
      }
      await tileCache.deleteTileSets(unusedTileSets.map(({ id }) => id));
    });
  }

  /** The bytes that `clearMapData` frees if only `retainedSurveyIds` stay downloaded. */
  async measureMapData(accountId: string, retainedSurveyIds: string[]): Promise<number> {
    const { offlineAreaRepository, surveyRepository, tileRepository, tileSetRepository } = this.dependencies;
    const surveys = await surveyRepository.listDownloadedSurveys(accountId);
    const retainedSurveys = surveys.filter(({ id }) => retainedSurveyIds.includes(id));
    const areas = await offlineAreaRepository.listAreas(accountId);
    const tileSets = await tileSetRepository.listTileSets(accountId);
    return tileRepository.measureTiles(
      tileSets.map(({ id }) => id),
      areas.filter((area) => findOwningSurvey(area, retainedSurveys)).map(({ id }) => id),
    );
  }

  /** Deletes every tile and area of the account, other than the areas of surveys that are still downloaded. */
  async clearMapData(accountId: string): Promise<void> {
    const {
      offlineAreaRepository,
      surveyRepository,
      tileRepository,
      tileSetRepository,
      areaQueue,
      tileCache,
    } = this.dependencies;
    const surveys = await surveyRepository.listDownloadedSurveys(accountId);
    await areaQueue.runWhileStopped(async () => {
      for (const area of await offlineAreaRepository.listAreas(accountId)) {
        const survey = findOwningSurvey(area, surveys);
        if (survey) await offlineAreaRepository.updateArea(area.id, { surveyId: survey.id });
        else await offlineAreaRepository.deleteArea(area.id);
      }
    });
    await this.deleteUnusedLayers(accountId);
    const tileSets = await tileSetRepository.listTileSets(accountId);
    await tileRepository.markViewedTilesPending(tileSets.map(({ id }) => id));
    await tileCache.deletePendingTiles();
  }

  /** An area that loses every layer stays if its survey has new ones, which make it outdated. */
  private async removeLayersFromArea(
    area: StoredArea,
    tileSets: TileSet[],
    surveys: Survey[],
  ): Promise<void> {
    const { offlineAreaRepository } = this.dependencies;
    if (!tileSets.some(({ layerId }) => layerId in area.layerRevisions)) return;
    const retainedRevisions = Object.entries(area.layerRevisions).filter(
      ([layerId]) => !tileSets.some((tileSet) => tileSet.layerId === layerId),
    );
    if (retainedRevisions.length === 0 && listCurrentLayers(area, surveys).length === 0) {
      await offlineAreaRepository.deleteArea(area.id);
      return;
    }
    const ranges = (await offlineAreaRepository.listRanges(area.id)).filter(
      ({ tileSetId }) => !tileSets.some(({ id }) => id === tileSetId),
    );
    const layerRevisions = Object.fromEntries(retainedRevisions);
    await offlineAreaRepository.upsertArea(
      { ...area, layerRevisions, tileCount: countTiles(ranges) },
      ranges,
    );
    await offlineAreaRepository.recountArea(area.id);
  }

  private async reactivateAreas(lostTileSetIds: number[]): Promise<void> {
    const { offlineAreaRepository } = this.dependencies;
    for (const { id, state } of await offlineAreaRepository.listAreas()) {
      const ranges = await offlineAreaRepository.listRanges(id);
      if (!ranges.some(({ tileSetId }) => lostTileSetIds.includes(tileSetId))) continue;
      await offlineAreaRepository.recountArea(id);
      if (state === "complete") await offlineAreaRepository.updateArea(id, { state: "active" });
    }
  }
}
