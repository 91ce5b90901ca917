import {
  geopointSchema,
  getAnswerText,
  getQuestion,
  getQuestionState,
  isAttachmentType,
  listRepeatRowIds,
  type AnswerValue,
  type QuestionPath,
} from "@cairnfield/form-engine";
import { formatCalendarDate, formatClockTime, splitDatetime } from "./date-text.ts";
import type { FormTextContext } from "./form-view.ts";
import { formatPosition } from "./location-text.ts";

/** The text of a scalar answer, and "" for any other. */
export function getScalarText(value: AnswerValue | undefined): string {
  return value === undefined || typeof value === "object" ? "" : String(value);
}

/** An answer as the user reads it, such as choices by their labels. "" when there is none. */
export function formatAnswer(
  { t, survey, formState, language }: FormTextContext,
  path: QuestionPath,
): string {
  const { type } = getQuestion(survey, path.name);
  const { value } = getQuestionState(formState, path);
  const text = getScalarText(value).trim();
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  if (isAttachmentType(type)) return text && t(`media.${type}.added`);

  switch (type) {
    case "select_one":
    case "select_multiple":
      return getAnswerText(survey, formState, path, language);
    case "repeat": {
      const rowCount = listRepeatRowIds(formState, path).length;
      return rowCount > 0 ? t("repeat.rowCount", { count: rowCount }) : "";
    }
    case "geopoint": {
      const geopoint = geopointSchema.safeParse(value).data;
      return geopoint ? formatPosition(geopoint) : "";
    }
    case "date":
      return formatCalendarDate(t, text);
    case "time":
      return formatClockTime(t, text);
    case "datetime": {
      const { date, time } = splitDatetime(text);
      return text && `${formatCalendarDate(t, date)}, ${formatClockTime(t, time)}`;
    }
    default:
      return text;
  }
}
