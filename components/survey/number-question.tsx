import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { TextField } from "@/components/ui/text-field";
import { getScalarText } from "@/lib/i18n/form-text";
import type { QuestionInputProps } from "./question-input-props";

// The iOS number pads have no minus sign. Android's `numeric` has a sign and a separator.
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

/** Passes on the text as typed; the engine parses it. */
export function NumberQuestion({
  question,
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const placeholder = t(question.type === "integer" ? "form.integerPlaceholder" : "form.decimalPlaceholder");
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={isReadOnly ? undefined : placeholder}
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      enterKeyHint="done"
      value={getScalarText(value)}
      onChangeText={onChange}
      hasError={hasError}
      readOnly={isReadOnly}
    />
  );
}
