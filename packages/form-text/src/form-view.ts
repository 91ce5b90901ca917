import type { CompiledSurvey, FormState } from "@cairnfield/form-engine";
import type { TFunction } from "i18next";

export interface FormTextContext {
  t: TFunction;
  survey: CompiledSurvey;
  formState: FormState;
  language: string;
}

export interface FormView extends FormTextContext {
  isSubmitAttempted: boolean;
}
