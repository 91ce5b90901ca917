import type { CompiledSurvey } from "@cairnfield/form-engine";
import { createContext, use } from "react";

/** The compiled survey of the open form. Its answers are in the store. */
export const SurveyContext = createContext<CompiledSurvey | null>(null);

export function useCompiledSurvey(): CompiledSurvey {
  const survey = use(SurveyContext);
  if (!survey) throw new Error("useCompiledSurvey was called outside SurveyContext");
  return survey;
}
