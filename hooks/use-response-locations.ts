import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { ResponseLocation } from "@/lib/db/repositories/response-location-repository";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import { watchResponseLocations } from "@/store/location-thunks";
import { useAppDispatch } from "./use-store";

interface ResponseLocations {
  /** Undefined until the first read succeeds. */
  locations: ResponseLocation[] | undefined;
  hasReadFailed: boolean;
  retryRead: () => void;
}

/** A screen that is covered by another does not read again. */
export function useResponseLocations({ accountId, surveyId }: SurveyKey): ResponseLocations {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [locations, setLocations] = useState<ResponseLocation[]>();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failedAttemptIndex, setFailedAttemptIndex] = useState<number>();

  useEffect(() => {
    if (!isFocused) return undefined;
    function handleError(error: unknown): void {
      console.warn(`reading the response locations failed for surveyId ${surveyId}`, error);
      setFailedAttemptIndex(attemptIndex);
    }
    return dispatch(watchResponseLocations({ accountId, surveyId }, setLocations, handleError));
  }, [dispatch, accountId, surveyId, isFocused, attemptIndex]);

  return {
    locations,
    hasReadFailed: failedAttemptIndex === attemptIndex,
    retryRead: () => setAttemptIndex(attemptIndex + 1),
  };
}
