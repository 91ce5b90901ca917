import type { Survey, SurveyKey } from "@/lib/db/repositories/survey-repository";
import { selectAccount } from "@/store/auth-slice";
import { useListSurveysQuery } from "@/store/local-data-api";
import { useAppSelector } from "./use-store";

/** A survey of any account, an anonymous one included. */
export function useStoredSurvey({
  accountId,
  surveyId,
}: Partial<SurveyKey> & { accountId: string }): Survey | undefined {
  return useListSurveysQuery(accountId).data?.find((survey) => survey.id === surveyId);
}

/** A survey of the signed-in account. */
export function useSurvey(surveyId: string | undefined): Survey | undefined {
  return useStoredSurvey({ accountId: useAppSelector(selectAccount).id, surveyId });
}
