import { formatAnswer } from "@cairnfield/form-text";
import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoAlertCircleOutline, IoCalculatorOutline, IoInformationCircleOutline } from "react-icons/io5";
import { IconTile } from "~/components/icon-tile";
import controls from "../controls/controls.module.css";
import { FieldError } from "../controls/field-error";
import { RichText } from "../controls/rich-text";
import { useFormSelector, useQuestionTexts } from "../state/form-context";
import type { QuestionProps } from "./input-question";
import classes from "./questions.module.css";
import { useQuestionError } from "./use-question-error";

const MAX_FIGURE_LENGTH = 12;

export function GroupHeading({ path }: QuestionProps): ReactNode {
  const { label, hint } = useQuestionTexts(path);
  return (
    <>
      {label.length > 0 && (
        <h2 className={classes.groupLabel}>
          <RichText segments={label} />
        </h2>
      )}
      {hint.length > 0 && (
        <div className={classes.hint}>
          <RichText segments={hint} />
        </div>
      )}
    </>
  );
}

export function NoteCard({ question, path }: QuestionProps): ReactNode {
  const { label, hint } = useQuestionTexts(path);
  const error = useQuestionError(path);
  return (
    <>
      <Group className={controls.card} gap="sm" p="md" align="flex-start" wrap="nowrap">
        {question.blocking ? (
          <IconTile icon={IoAlertCircleOutline} tone="error" />
        ) : (
          <IconTile icon={IoInformationCircleOutline} tone="info" />
        )}
        <Text component="div" miw={0} pt={5}>
          <RichText segments={label} />
          {hint.length > 0 && (
            <Text size="sm" c="dimmed">
              <RichText segments={hint} />
            </Text>
          )}
        </Text>
      </Group>
      {error && <FieldError isSilent={error.isSilent}>{error.message}</FieldError>}
    </>
  );
}

export function CalculationCard({ path }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const { label, hint } = useQuestionTexts(path);
  const result = useFormSelector((form) => formatAnswer(form, path));
  const error = useQuestionError(path);
  return (
    <>
      <div role="status" className={classes.calculation}>
        <span className={classes.calculationIcon}>
          <IoCalculatorOutline size={22} aria-hidden />
        </span>
        <Text component="div" flex="1 1 7em" miw={0}>
          <Text fw={600} lh={1.3}>
            <RichText segments={label} />
          </Text>
          <Text size="sm" c="dimmed">
            {hint.length > 0 ? (
              <RichText segments={hint} />
            ) : (
              t(result ? "form.calculated" : "form.notCalculated")
            )}
          </Text>
        </Text>
        <Text
          component="bdi"
          fz={result.length > MAX_FIGURE_LENGTH ? 18 : 28}
          fw={800}
          c="var(--cf-primary)"
          miw={0}
        >
          {result || t("repeat.emptyCell")}
        </Text>
      </div>
      {error && <FieldError isSilent={error.isSilent}>{error.message}</FieldError>}
    </>
  );
}
