import type { RequeueFilter } from "@/lib/db/repositories/response-queue-repository";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { CopiedResponse } from "@/lib/services/refusal-service";
import type { OpenedResponse } from "@/lib/services/response-loader";
import { selectAccount } from "./auth-slice";
import type { AppThunk } from "./store";

// These dispatch nothing. The services' events refresh whatever is on screen.

export function requeueResponses(filter: RequeueFilter): AppThunk {
  return (_dispatch, _getState, { syncService }) => syncService.requeueResponses(filter);
}

export function loadResponseForViewing(responseId: string): AppThunk<Promise<OpenedResponse>> {
  return (_dispatch, _getState, { responseLoader }) => responseLoader.openForViewing(responseId);
}

export function discardResponse(responseId: string): AppThunk {
  return (_dispatch, _getState, { responseService }) => responseService.discardResponse(responseId);
}

export function resubmitAsNewResponse(responseId: string): AppThunk {
  return (_dispatch, _getState, { refusalService }) => refusalService.resubmitAsNewResponse(responseId);
}

export function overwriteServerResponse(responseId: string): AppThunk {
  return (_dispatch, _getState, { refusalService }) => refusalService.overwriteServerResponse(responseId);
}

export function keepServerResponse(responseId: string): AppThunk {
  return (_dispatch, _getState, { refusalService }) => refusalService.keepServerResponse(responseId);
}

export function copyToLatestVersion(responseId: string): AppThunk<Promise<CopiedResponse>> {
  return (_dispatch, _getState, { refusalService }) => refusalService.copyToLatestVersion(responseId);
}

export function downloadSentPage(
  surveyId: string,
  cursor: string | undefined,
): AppThunk<Promise<string | undefined>> {
  return (_dispatch, getState, { sentResponseService }) =>
    sentResponseService.downloadPage(selectAccount(getState()), surveyId, cursor);
}

export function clearDownloadedData(accountId: string): AppThunk {
  return (_dispatch, _getState, { storageService }) => storageService.clearDownloadedData(accountId);
}

export function openPublicSurvey(baseUrl: string, code: string): AppThunk<Promise<SurveyKey>> {
  return (_dispatch, _getState, { publicSurveyService }) => publicSurveyService.openSurvey(baseUrl, code);
}
