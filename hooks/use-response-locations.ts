import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { ResponseLocation } from "@/lib/db/repositories/response-location-repository";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import { watchResponseLocations } from "@/store/location-thunks";
import { useAppDispatch } from "./use-store";

/** Undefined until the first read. A screen that is covered by another does not read again. */
export function useResponseLocations({ accountId, surveyId }: SurveyKey): ResponseLocation[] | undefined {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [locations, setLocations] = useState<ResponseLocation[]>();

  useEffect(() => {
    if (!isFocused) return undefined;
    return dispatch(watchResponseLocations({ accountId, surveyId }, setLocations));
  }, [dispatch, accountId, surveyId, isFocused]);

  return locations;
}
