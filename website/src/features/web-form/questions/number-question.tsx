import { getScalarText, toggleSign } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import controls from "../controls/controls.module.css";
import type { QuestionInputProps } from "./question-input-props";
import classes from "./questions.module.css";

/** Passes on the text as typed; the engine parses it. The iOS number pads have no minus sign, hence the key. */
export function NumberQuestion({
  question,
  value,
  isReadOnly,
  ariaProps,
  validityProps,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const isInteger = question.type === "integer";
  const text = getScalarText(value);
  return (
    <div className={controls.fieldFrame}>
      <input
        {...ariaProps}
        {...validityProps}
        className={controls.field}
        inputMode={isInteger ? "numeric" : "decimal"}
        autoComplete="off"
        placeholder={
          isReadOnly ? undefined : t(isInteger ? "form.integerPlaceholder" : "form.decimalPlaceholder")
        }
        readOnly={isReadOnly}
        value={text}
        onChange={(event) => onChange(event.target.value)}
      />
      {!isReadOnly && (
        <button
          type="button"
          className={classes.signKey}
          aria-label={t("form.signKey")}
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => onChange(toggleSign(text))}
        >
          {t("form.signSymbol")}
        </button>
      )}
    </div>
  );
}
