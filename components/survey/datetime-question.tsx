import { getScalarText, splitDatetime } from "@cairnfield/form-text";
import { formatISO, isValid, parseISO } from "date-fns";
import type { ReactNode } from "react";
import { useDeviceServices } from "@/contexts/services-context";
import { ClearAnswerButton } from "./clear-answer-button";
import { DateTimeField } from "./date-time-field";
import type { QuestionInputProps } from "./question-input-props";

/** Android has no combined picker, so the date and the time each have a field. */
export function DatetimeQuestion(props: QuestionInputProps): ReactNode {
  const { clock } = useDeviceServices();
  const datetime = getScalarText(props.value);
  const parts = splitDatetime(datetime);

  /** The other part of an unanswered question starts as the current date or time. */
  function changePart(changedPart: Partial<typeof parts>): void {
    const baseDatetime = isValid(parseISO(datetime)) ? datetime : formatISO(clock.getCurrentTime());
    const { date, time } = { ...splitDatetime(baseDatetime), ...changedPart };
    props.onChange(formatISO(parseISO(`${date}T${time}`)));
  }

  return (
    <>
      <DateTimeField {...props} mode="date" value={parts.date} onChange={(date) => changePart({ date })} />
      <DateTimeField
        {...props}
        mode="time"
        value={parts.time}
        onChange={(time) => changePart({ time })}
        onUseCurrent={() => props.onChange(formatISO(clock.getCurrentTime()))}
      />
      <ClearAnswerButton {...props} />
    </>
  );
}
