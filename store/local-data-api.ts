import { miniSerializeError, type SerializedError } from "@reduxjs/toolkit";
import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { startOfDay } from "date-fns";
import type { UnsentWork } from "@/lib/db/repositories/account-repository";
import type {
  ResponseCount,
  ResponseCursor,
  ResponseFilter,
  ResponseSummary,
} from "@/lib/db/repositories/response-repository";
import type { PublicSurvey, Survey } from "@/lib/db/repositories/survey-repository";
import type { SurveyVersionKey } from "@/lib/db/repositories/survey-version-repository";
import type { AppServices } from "@/lib/services/app-services";
import type { RemoteFile } from "@/lib/services/attachment-service";
import type { AppThunk } from "./store";

const RESPONSE_PAGE_SIZE = 50;
const RECENT_RESPONSE_COUNT = 5;

type LocalQuery = (services: AppServices) => Promise<unknown>;

const runLocalQuery: BaseQueryFn<LocalQuery, unknown, SerializedError> = async (query, api) => {
  // `api.extra` is untyped, so the services are reached through a thunk.
  const thunk: AppThunk<Promise<unknown>> = (_dispatch, _getState, services) => query(services);
  try {
    return { data: (await api.dispatch<Promise<unknown>>(thunk)) ?? null };
  } catch (error) {
    return { error: miniSerializeError(error) };
  }
};

/** Cached reads of SQLite. A service event invalidates a tag, and every mounted screen reads again. */
export const localDataApi = createApi({
  reducerPath: "localData",
  baseQuery: runLocalQuery,
  tagTypes: ["Surveys", "Responses"],
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    listSurveys: build.query<Survey[], string>({
      query: (accountId) => (services) => services.surveyRepository.listSurveys(accountId),
      providesTags: ["Surveys"],
    }),
    countResponses: build.query<ResponseCount[], string>({
      query: (accountId) => (services) => services.responseRepository.countResponsesByStatus(accountId),
      providesTags: ["Responses"],
    }),
    countSentToday: build.query<number, string>({
      query:
        (accountId) =>
        ({ responseRepository, device }) =>
          responseRepository.countResponsesSentSince(accountId, startOfDay(device.clock.getCurrentTime())),
      providesTags: ["Responses"],
    }),
    listResponses: build.infiniteQuery<ResponseSummary[], ResponseFilter, ResponseCursor | null>({
      query:
        ({ queryArg, pageParam }) =>
        (services) =>
          services.responseRepository.listSummaries(queryArg, RESPONSE_PAGE_SIZE, pageParam ?? undefined),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page[RESPONSE_PAGE_SIZE - 1],
      },
      providesTags: ["Responses"],
    }),
    listRecentResponses: build.query<ResponseSummary[], ResponseFilter>({
      query: (filter) => (services) =>
        services.responseRepository.listSummaries(filter, RECENT_RESPONSE_COUNT),
      providesTags: ["Responses"],
    }),
    findResponse: build.query<ResponseSummary | null, string>({
      query: (responseId) => (services) => services.responseRepository.findSummaryById(responseId),
      providesTags: ["Responses"],
    }),
    findEdit: build.query<ResponseSummary | null, { accountId: string; remoteId: string }>({
      query:
        ({ accountId, remoteId }) =>
        async ({ sentResponseRepository, responseRepository }) => {
          const editId = await sentResponseRepository.findEditId(accountId, remoteId);
          return editId && responseRepository.findSummaryById(editId);
        },
      providesTags: ["Responses"],
    }),
    downloadAttachment: build.query<string, RemoteFile>({
      query: (remoteFile) => (services) => services.attachmentService.downloadAttachment(remoteFile),
    }),
    listPublicSurveys: build.query<PublicSurvey[], undefined>({
      query: () => (services) => services.surveyRepository.listPublicSurveys(),
      providesTags: ["Surveys"],
    }),
    measureDownloadedData: build.query<number, string>({
      query: (accountId) => (services) => services.storageService.measureDownloadedData(accountId),
      // Not "Responses": this reads every answer, which is too slow to repeat during a sync run.
      providesTags: ["Surveys"],
    }),
    listQuestionLabels: build.query<string[], SurveyVersionKey & { questionNames: string[] }>({
      query:
        ({ questionNames, ...key }) =>
        (services) =>
          services.surveyService.listQuestionLabels(key, questionNames),
    }),
    listUnsentWork: build.query<UnsentWork[], undefined>({
      query: () => (services) => services.accountRepository.listUnsentWork(),
      providesTags: ["Responses"],
    }),
  }),
});

export const {
  useListSurveysQuery,
  useCountResponsesQuery,
  useCountSentTodayQuery,
  useListResponsesInfiniteQuery,
  useListRecentResponsesQuery,
  useFindResponseQuery,
  useFindEditQuery,
  useDownloadAttachmentQuery,
  useListPublicSurveysQuery,
  useMeasureDownloadedDataQuery,
  useListQuestionLabelsQuery,
  useListUnsentWorkQuery,
} = localDataApi;
