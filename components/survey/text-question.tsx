import { hasAppearance } from "@cairnfield/form-engine";
import { getScalarText } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AnswerField } from "./answer-field";
import type { QuestionInputProps } from "./question-input-props";

export function TextQuestion({
  question,
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AnswerField
      label={label}
      placeholder={isReadOnly ? undefined : t("form.textPlaceholder")}
      value={getScalarText(value)}
      onChangeText={onChange}
      hasError={hasError}
      readOnly={isReadOnly}
      inputMode={hasAppearance(question, "numbers") ? "tel" : "text"}
      multiline={hasAppearance(question, "multiline")}
    />
  );
}
