import { getScalarText } from "@cairnfield/form-text";
import { Group } from "@mantine/core";
import { format, formatISO, isValid, parseISO } from "date-fns";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import controls from "../controls/controls.module.css";
import { FieldError } from "../controls/field-error";
import { FormButton } from "../controls/form-button";
import { ClearAnswerButton } from "./clear-answer-button";
import type { QuestionInputProps } from "./question-input-props";

// `max` keeps the year to four digits.
const DATE_FIELD = { type: "date", pattern: "yyyy-MM-dd", max: "9999-12-31" };
const TIME_FIELD = { type: "time", pattern: "HH:mm", max: undefined };
const DATETIME_FIELD = { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm", max: "9999-12-31T23:59" };

/** `date`, `time` and `datetime`, on the browser's own pickers. A datetime gains the device's offset. */
export function DateQuestion(props: QuestionInputProps): ReactNode {
  const { question, value, isReadOnly, ariaProps, validityProps, onChange } = props;
  const { t } = useTranslation();
  const [isIncomplete, setIsIncomplete] = useState(false);
  const isDatetime = question.type === "datetime";
  const { type, pattern, max } = isDatetime
    ? DATETIME_FIELD
    : question.type === "date"
      ? DATE_FIELD
      : TIME_FIELD;
  const text = getScalarText(value);

  function changeText(newText: string): void {
    const instant = parseISO(newText);
    setIsIncomplete(false);
    onChange(isDatetime && isValid(instant) ? formatISO(instant) : newText || undefined);
  }

  return (
    <>
      <Group gap="xs">
        <input
          {...ariaProps}
          {...validityProps}
          className={controls.field}
          style={{ flex: isDatetime ? "100 1 15rem" : "100 1 10rem" }}
          type={type}
          max={max}
          readOnly={isReadOnly}
          value={isDatetime ? text.slice(0, DATETIME_FIELD.max.length) : text}
          onChange={(event) => changeText(event.target.value)}
          onBlur={(event) => setIsIncomplete(event.target.validity.badInput)}
        />
        {!isReadOnly && (
          <FormButton isLarge px="md" flex="1 0 auto" onClick={() => changeText(format(new Date(), pattern))}>
            {t(question.type === "date" ? "form.today" : "form.now")}
          </FormButton>
        )}
      </Group>
      {isIncomplete && <FieldError>{t("web.incompleteDate")}</FieldError>}
      <ClearAnswerButton {...props} />
    </>
  );
}
