import isEqual from "fast-deep-equal";
import { RequestError } from "@/lib/api/request-failure";
import { fetchSurveyMap, type SurveyMap } from "@/lib/api/web-maps";
import type { Survey, SurveyKey, SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { AuthService } from "./auth-service";
import type { MapStorageService } from "./map-storage-service";
import type { ServiceEvents } from "./service-events";

interface WebMapDependencies {
  authService: AuthService;
  mapStorageService: MapStorageService;
  surveyRepository: SurveyRepository;
  events: ServiceEvents;
}

/** A survey's web map changes without a new version, so it is stored and refreshed on its own. */
export class WebMapService {
  constructor(private readonly dependencies: WebMapDependencies) {}

  /** Stores the map that came with a survey's download. */
  async storeWebMap(key: SurveyKey, webMap: SurveyMap): Promise<void> {
    await this.dependencies.surveyRepository.updateSurvey(key, { webMap });
    void this.deleteUnusedLayers(key.accountId);
  }

  /** Refreshes the maps of the downloaded, shared surveys. One that fails keeps its map. Never rejects. */
  async refreshWebMaps(accountId: string, surveys: Survey[]): Promise<void> {
    const { authService, surveyRepository, events } = this.dependencies;
    // One at a time, so that many surveys do not occupy the connections that sync needs.
    for (const survey of surveys.filter(
      ({ isShared, downloadedVersion }) => isShared && downloadedVersion !== null,
    )) {
      try {
        const webMap = await authService.callAsAccount(accountId, (client, connection) =>
          fetchSurveyMap(client, connection, survey.id),
        );
        if (isEqual(webMap, survey.webMap)) continue;
        await surveyRepository.updateSurvey({ accountId, surveyId: survey.id }, { webMap });
        events.emit("surveysChanged");
      } catch (error) {
        console.info(`web map refresh failed for surveyId ${survey.id}`, error);
        // Without a reply from the server, each remaining survey would wait for its own timeout.
        if (error instanceof RequestError && error.failure.kind !== "http") break;
      }
    }
    await this.deleteUnusedLayers(accountId);
  }

  private deleteUnusedLayers(accountId: string): Promise<void> {
    return this.dependencies.mapStorageService
      .deleteUnusedLayers(accountId)
      .catch((error: unknown) =>
        console.warn(`deleting unused layers of accountId ${accountId} failed`, error),
      );
  }
}
