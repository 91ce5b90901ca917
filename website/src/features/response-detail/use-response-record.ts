import { compileSurvey } from "@cairnfield/form-engine";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import type { SurveyResponse } from "~/api/responses";
import { getVersionDefinitionQuery } from "~/api/versions";
import { createFormI18n } from "~/features/web-form/form-i18n";
import { buildResponseRecord, type ResponseRecord } from "./response-record";

const { t } = createFormI18n("en");

interface RecordState {
  /** Undefined until both the response and its version have loaded. */
  record: ResponseRecord | undefined;
  /** The query whose loading or error state stands in for an undefined `record`. */
  pendingQuery: UseQueryResult;
}

export function useResponseRecord(
  responseQuery: UseQueryResult<SurveyResponse>,
  language?: string,
): RecordState {
  const response = responseQuery.data;
  const definitionQuery = useQuery({
    ...getVersionDefinitionQuery(response?.surveyId ?? "", response?.surveyVersion ?? 0),
    enabled: response !== undefined,
  });
  const definition = definitionQuery.data;
  const survey = useMemo(() => definition && compileSurvey(definition), [definition]);
  const record = useMemo(
    () => survey && response && buildResponseRecord(t, survey, response, language),
    [survey, response, language],
  );
  return { record, pendingQuery: response ? definitionQuery : responseQuery };
}
