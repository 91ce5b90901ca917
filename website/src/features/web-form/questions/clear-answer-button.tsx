import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormButton } from "../controls/form-button";
import type { QuestionInputProps } from "./question-input-props";

interface ClearAnswerButtonProps extends QuestionInputProps {
  /** With no other choice to change to, even a required answer can be cleared. */
  hasOneChoice?: boolean;
}

export function ClearAnswerButton({
  question,
  value,
  isReadOnly,
  onChange,
  hasOneChoice,
}: ClearAnswerButtonProps): ReactNode {
  const { t } = useTranslation();
  if (value === undefined || isReadOnly || (question.required && !hasOneChoice)) return null;
  return (
    <FormButton variant="subtle" color="neutral" fz="sm" ms="auto" onClick={() => onChange(undefined)}>
      {t("form.clearAnswer")}
    </FormButton>
  );
}
