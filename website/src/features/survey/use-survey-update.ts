import { useMutation } from "@tanstack/react-query";
import type { Schemas } from "~/api/client";
import { updateSurvey } from "~/api/surveys";
import { useSurvey } from "./survey-layout";

interface SurveyUpdater {
  /** The update in flight, so that a control can show its new value at once. */
  pendingUpdate: Schemas["SurveyUpdate"] | undefined;
  applyUpdate: (update: Schemas["SurveyUpdate"]) => void;
}

/** Changes a setting of the current route's survey. Updates of one survey are sent in order. */
export function useSurveyUpdate(): SurveyUpdater {
  const { id } = useSurvey();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (update: Schemas["SurveyUpdate"]) => updateSurvey(id, update),
    scope: { id },
  });
  return { pendingUpdate: isPending ? variables : undefined, applyUpdate: mutate };
}
