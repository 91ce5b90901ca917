import { getRangeScale, hasAppearance } from "@cairnfield/form-engine";
import { Group, Text } from "@mantine/core";
import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoStar, IoStarOutline } from "react-icons/io5";
import { ClearAnswerButton } from "./clear-answer-button";
import type { QuestionInputProps } from "./question-input-props";
import classes from "./questions.module.css";

const MAX_STAR_COUNT = 10;

interface ScaleProps extends QuestionInputProps {
  selectedIndex: number | undefined;
}

function RatingStars({
  question,
  selectedIndex = -1,
  isReadOnly,
  ariaProps,
  validityProps,
  onChange,
}: ScaleProps): ReactNode {
  const { t } = useTranslation();
  const groupName = useId();
  const { valueCount, getValue } = getRangeScale(question);
  return (
    <Group gap={4} role="radiogroup" {...ariaProps} {...validityProps}>
      {Array.from({ length: valueCount }, (_, index) => (
        <label key={index} className={classes.star} data-filled={index <= selectedIndex || undefined}>
          <input
            type="radio"
            name={groupName}
            aria-label={t("form.rating", { value: getValue(index), maxValue: getValue(valueCount - 1) })}
            checked={index === selectedIndex}
            disabled={isReadOnly}
            onChange={() => onChange(getValue(index))}
          />
          {index <= selectedIndex ? (
            <IoStar size="2.25em" aria-hidden />
          ) : (
            <IoStarOutline size="2.25em" aria-hidden />
          )}
        </label>
      ))}
    </Group>
  );
}

function RangeSlider({
  question,
  selectedIndex,
  isReadOnly,
  ariaProps,
  validityProps,
  onChange,
}: ScaleProps): ReactNode {
  const { t } = useTranslation();
  const { valueCount, getValue } = getRangeScale(question);
  const formatValue = (index: number): string => t("units.number", { value: getValue(index) });
  const isAnswered = selectedIndex !== undefined;
  const valueText = isAnswered ? formatValue(selectedIndex) : t("form.notAnswered");
  return (
    <div className={classes.slider} data-answered={isAnswered || undefined}>
      <div className={classes.sliderValue} aria-hidden>
        {valueText}
      </div>
      <input
        {...ariaProps}
        type="range"
        max={valueCount - 1}
        aria-invalid={validityProps["aria-invalid"]}
        aria-valuetext={valueText}
        disabled={isReadOnly}
        value={selectedIndex ?? 0}
        onChange={(event) => onChange(getValue(event.target.valueAsNumber))}
        // Choosing the first value does not move the thumb, and so fires no change event.
        onClick={(event) => onChange(getValue(event.currentTarget.valueAsNumber))}
        onKeyDown={({ key }) => {
          if (!isAnswered && ["Home", "ArrowLeft", "ArrowDown", " "].includes(key)) onChange(getValue(0));
        }}
      />
      <Group justify="space-between" aria-hidden>
        <Text size="sm" c="dimmed">
          {formatValue(0)}
        </Text>
        <Text size="sm" c="dimmed">
          {formatValue(valueCount - 1)}
        </Text>
      </Group>
    </div>
  );
}

export function RangeQuestion(props: QuestionInputProps): ReactNode {
  const { question, value } = props;
  const scale = getRangeScale(question);
  const Scale =
    hasAppearance(question, "rating") && scale.valueCount <= MAX_STAR_COUNT ? RatingStars : RangeSlider;
  return (
    <>
      <Scale
        {...props}
        selectedIndex={value === undefined ? undefined : scale.findNearestIndex(Number(value))}
      />
      <ClearAnswerButton {...props} />
    </>
  );
}
