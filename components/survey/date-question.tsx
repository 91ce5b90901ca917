import { getScalarText, splitDatetime } from "@cairnfield/form-text";
import { formatISO } from "date-fns";
import type { ReactNode } from "react";
import { useDeviceServices } from "@/contexts/services-context";
import { ClearAnswerButton } from "./clear-answer-button";
import { DateTimeField } from "./date-time-field";
import type { QuestionInputProps } from "./question-input-props";

/** `date` and `time`. */
export function DateQuestion(props: QuestionInputProps): ReactNode {
  const { clock } = useDeviceServices();
  const mode = props.question.type === "time" ? "time" : "date";

  return (
    <>
      <DateTimeField
        {...props}
        mode={mode}
        value={getScalarText(props.value)}
        onUseCurrent={() => props.onChange(splitDatetime(formatISO(clock.getCurrentTime()))[mode])}
      />
      <ClearAnswerButton {...props} />
    </>
  );
}
