import { startOfDay } from "date-fns";
import type { ChoiceCount } from "@/lib/db/repositories/quick-capture-repository";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { SurveyVersionKey } from "@/lib/db/repositories/survey-version-repository";
import type { Bounds } from "@/lib/geo/web-mercator";
import type { AreaEstimate } from "@/lib/services/offline-area-service";
import type { QuickCaptureSetup } from "@/lib/services/quick-capture-service";
import { localDataApi } from "./local-data-api";

export const {
  useHasGeopointQuery,
  useHasQuickCaptureQuery,
  useFindQuickCaptureSetupQuery,
  useCountTodayByChoiceQuery,
  useEstimateAreaQuery,
} = localDataApi.injectEndpoints({
  endpoints: (build) => ({
    hasGeopoint: build.query<boolean, SurveyVersionKey>({
      query:
        (key) =>
        async ({ surveyService }) => {
          const { definition } = await surveyService.loadCompiledSurvey(key);
          return definition.questions.some(({ type }) => type === "geopoint");
        },
    }),
    hasQuickCapture: build.query<boolean, SurveyVersionKey>({
      query: (key) => (services) => services.surveyVersionRepository.hasQuickCapture(key),
    }),
    findQuickCaptureSetup: build.query<QuickCaptureSetup | null, SurveyKey>({
      query: (key) => (services) => services.quickCaptureService.findSetup(key),
      providesTags: ["Surveys"],
    }),
    estimateArea: build.query<AreaEstimate, SurveyKey & { bounds: Bounds }>({
      query:
        ({ bounds, ...key }) =>
        (services) =>
          services.offlineAreaService.estimateArea(key, bounds),
      providesTags: ["Surveys"],
    }),
    countTodayByChoice: build.query<ChoiceCount[], SurveyKey & { questionName: string }>({
      query:
        ({ questionName, ...key }) =>
        ({ quickCaptureRepository, device }) =>
          quickCaptureRepository.countByChoice(key, questionName, startOfDay(device.clock.getCurrentTime())),
      providesTags: ["Responses"],
    }),
  }),
});
