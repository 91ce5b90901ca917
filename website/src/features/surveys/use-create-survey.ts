import type { SurveyDefinition } from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import { useRef } from "react";
import { v4 as createUuid } from "uuid";
import { createSurvey } from "~/api/surveys";

/** A repeated definition is sent with the same id, so that a retry after a lost reply creates no second survey. */
export function useCreateSurvey(): (definition: SurveyDefinition) => Promise<{ id: string }> {
  const lastCreation = useRef<{ id: string; definition: SurveyDefinition }>(undefined);
  return (definition) => {
    if (!lastCreation.current || !isEqual(lastCreation.current.definition, definition))
      lastCreation.current = { id: createUuid(), definition };
    return createSurvey(lastCreation.current);
  };
}
