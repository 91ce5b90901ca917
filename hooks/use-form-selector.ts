import type { FormView } from "@cairnfield/form-text";
import isEqual from "fast-deep-equal";
import { useTranslation } from "react-i18next";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { selectWorkingResponse } from "@/store/form-slice";
import { useAppSelector } from "./use-store";

/** Derives a small value from the open form. The caller re-renders only when the value's content changes. */
export function useFormSelector<Value>(selectValue: (form: FormView) => Value): Value {
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  return useAppSelector((state) => {
    const { formState, language } = selectWorkingResponse(state);
    return selectValue({ t, survey, formState, language, isSubmitAttempted: state.form.isSubmitAttempted });
  }, isEqual);
}
