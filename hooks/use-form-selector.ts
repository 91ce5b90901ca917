import type { ValidationError } from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import { useTranslation } from "react-i18next";
import { useCompiledSurvey } from "@/contexts/survey-context";
import type { FormTextContext } from "@/lib/i18n/form-text";
import { selectWorkingResponse } from "@/store/form-slice";
import { useAppSelector } from "./use-store";

export interface FormView extends FormTextContext {
  isSubmitAttempted: boolean;
}

/** Before a refused Submit, an unanswered question shows no error. */
export function isErrorVisible({ isSubmitAttempted }: FormView, error: ValidationError): boolean {
  return isSubmitAttempted || error.code !== "required";
}

/** Derives a small value from the open form. The caller re-renders only when the value's content changes. */
export function useFormSelector<Value>(selectValue: (form: FormView) => Value): Value {
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  return useAppSelector((state) => {
    const { formState, language } = selectWorkingResponse(state);
    return selectValue({ t, survey, formState, language, isSubmitAttempted: state.form.isSubmitAttempted });
  }, isEqual);
}
