import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { OfflineArea } from "@/lib/services/offline-area-service";
import { useListOfflineAreasQuery } from "@/store/map-data-api";

const NO_AREAS: OfflineArea[] = [];

/** The survey's saved areas, newest first, with their progress. */
export function useOfflineAreas({ accountId, surveyId }: SurveyKey): OfflineArea[] {
  return useListOfflineAreasQuery({ accountId, surveyId }).currentData ?? NO_AREAS;
}
