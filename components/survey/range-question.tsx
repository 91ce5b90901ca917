import { getRangeScale, hasAppearance } from "@cairnfield/form-engine";
import { getScalarText } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDeviceServices } from "@/contexts/services-context";
import { ClearAnswerButton } from "./clear-answer-button";
import type { QuestionInputProps } from "./question-input-props";
import { RangeSlider } from "./range-slider";
import { RatingStars } from "./rating-stars";

const MAX_STAR_COUNT = 10;

export function RangeQuestion(props: QuestionInputProps): ReactNode {
  const { question, value, onChange } = props;
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const scale = getRangeScale(question);
  const number = parseFloat(getScalarText(value));
  const Control =
    hasAppearance(question, "rating") && scale.valueCount <= MAX_STAR_COUNT ? RatingStars : RangeSlider;

  function selectIndex(index: number): void {
    if (scale.getValue(index) === number) return;
    haptics.playFeedback("selection");
    onChange(scale.getValue(index));
  }

  return (
    <>
      <Control
        {...props}
        scale={scale}
        value={Number.isNaN(number) ? undefined : number}
        formatValue={(displayedValue) => t("units.number", { value: displayedValue })}
        onSelectIndex={selectIndex}
      />
      <ClearAnswerButton {...props} />
    </>
  );
}
