import type { Survey } from "@/lib/db/repositories/survey-repository";
import { selectAccount } from "@/store/auth-slice";
import { useListSurveysQuery } from "@/store/local-data-api";
import { useAppSelector } from "./use-store";

export function useSurvey(surveyId: string | undefined): Survey | undefined {
  const account = useAppSelector(selectAccount);
  return useListSurveysQuery(account.id).data?.find((survey) => survey.id === surveyId);
}
