import { sumResponseCounts, type CountsByStatus } from "@/lib/services/response-counts";
import { selectAccount } from "@/store/auth-slice";
import { useCountResponsesQuery } from "@/store/local-data-api";
import { useAppSelector } from "./use-store";

/** The counts of one survey, or of all surveys when `surveyId` is undefined. */
export function useResponseCounts(surveyId?: string): CountsByStatus {
  const account = useAppSelector(selectAccount);
  const { data: counts = [] } = useCountResponsesQuery(account.id);
  return sumResponseCounts(counts, surveyId);
}
