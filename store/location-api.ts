import { findQuickCaptureName } from "@cairnfield/form-engine";
import { startOfDay } from "date-fns";
import type { ChoiceCount } from "@/lib/db/repositories/quick-capture-repository";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { SurveyVersionKey } from "@/lib/db/repositories/survey-version-repository";
import type { Bounds } from "@/lib/geo/web-mercator";
import type { AreaEstimate } from "@/lib/services/offline-area-service";
import type { QuickCaptureSetup } from "@/lib/services/quick-capture-service";
import { localDataApi } from "./local-data-api";

interface LocationFeatures {
  hasGeopoint: boolean;
  hasQuickCapture: boolean;
}

export const {
  useGetLocationFeaturesQuery,
  useFindQuickCaptureSetupQuery,
  useCountTodayByChoiceQuery,
  useEstimateAreaQuery,
} = localDataApi.injectEndpoints({
  endpoints: (build) => ({
    getLocationFeatures: build.query<LocationFeatures, SurveyVersionKey>({
      query:
        (key) =>
        async ({ surveyService }): Promise<LocationFeatures> => {
          const survey = await surveyService.loadCompiledSurvey(key);
          return {
            hasGeopoint: survey.definition.questions.some(({ type }) => type === "geopoint"),
            hasQuickCapture: findQuickCaptureName(survey) !== undefined,
          };
        },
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
