import { skipToken } from "@reduxjs/toolkit/query";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import type { SurveyVersionKey } from "@/lib/db/repositories/survey-version-repository";
import { useHasGeopointQuery, useHasQuickCaptureQuery } from "@/store/location-api";

function findDownloadedVersionKey(survey: Survey | undefined): SurveyVersionKey | undefined {
  if (!survey || survey.downloadedVersion === null) return undefined;
  return { accountId: survey.accountId, surveyId: survey.id, surveyVersion: survey.downloadedVersion };
}

/** False until the survey is downloaded. It compiles the survey, so it is too slow for a list's rows. */
export function useHasGeopoint(survey: Survey | undefined): boolean {
  return useHasGeopointQuery(findDownloadedVersionKey(survey) ?? skipToken).data ?? false;
}

/** False until the survey is downloaded. */
export function useHasQuickCapture(survey: Survey | undefined): boolean {
  return useHasQuickCaptureQuery(findDownloadedVersionKey(survey) ?? skipToken).data ?? false;
}
