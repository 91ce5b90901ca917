import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormButton } from "../controls/form-button";
import type { QuestionInputProps } from "./question-input-props";

export function ClearAnswerButton({ question, value, isReadOnly, onChange }: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  if (value === undefined || isReadOnly || question.required) return null;
  return (
    <FormButton variant="subtle" color="neutral" fz="sm" ms="auto" onClick={() => onChange(undefined)}>
      {t("form.clearAnswer")}
    </FormButton>
  );
}
