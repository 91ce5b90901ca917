import { hasAppearance } from "@cairnfield/form-engine";
import { getScalarText } from "@cairnfield/form-text";
import type { ChangeEvent, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import controls from "../controls/controls.module.css";
import type { QuestionInputProps } from "./question-input-props";

export function TextQuestion({
  question,
  value,
  isReadOnly,
  ariaProps,
  validityProps,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const text = getScalarText(value);
  const fieldProps = {
    ...ariaProps,
    ...validityProps,
    className: controls.field,
    dir: text === "" ? undefined : "auto",
    placeholder: isReadOnly ? undefined : t("form.textPlaceholder"),
    readOnly: isReadOnly,
    value: text,
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) => onChange(event.target.value),
  };
  if (hasAppearance(question, "multiline")) return <textarea {...fieldProps} rows={4} data-multiline />;
  return (
    <input
      {...fieldProps}
      inputMode={hasAppearance(question, "numbers") ? "numeric" : "text"}
      autoComplete="off"
    />
  );
}
