import { listPages, type FormPage } from "@cairnfield/form-engine";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { selectWorkingResponse } from "@/store/form-slice";
import { useAppSelector } from "./use-store";

interface FormPages {
  pages: readonly FormPage[];
  pageIndex: number;
}

/** The visible pages of the open form and the index of the current one. */
export function useFormPages(): FormPages {
  const survey = useCompiledSurvey();
  const pages = useAppSelector((state) => listPages(survey, selectWorkingResponse(state).formState));
  const pageName = useAppSelector((state) => selectWorkingResponse(state).pageName);
  const matchingIndex = pages.findIndex((page) => page.name === pageName);
  return { pages, pageIndex: Math.max(matchingIndex, 0) };
}
