import { describeBlockingNote, formatAnswer } from "@cairnfield/form-text";
import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoCalculatorOutline, IoHandLeft, IoInformationCircleOutline } from "react-icons/io5";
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

export function NoteCard({ path }: QuestionProps): ReactNode {
  const { label, hint } = useQuestionTexts(path);
  return (
    <Group className={controls.card} gap="sm" p="md" align="flex-start" wrap="nowrap">
      <IconTile icon={IoInformationCircleOutline} tone="info" />
      <Text component="div" miw={0} pt={5}>
        <RichText segments={label} />
        {hint.length > 0 && (
          <Text size="sm" c="dimmed">
            <RichText segments={hint} />
          </Text>
        )}
      </Text>
    </Group>
  );
}

/** A note that stops the response for as long as it is shown. */
export function BlockingNoteCard({ path }: QuestionProps): ReactNode {
  const { label, hint } = useQuestionTexts(path);
  const message = useFormSelector((form) => describeBlockingNote(form, path));
  // A refused Submit focuses its first error, and the others must not interrupt that announcement.
  const isSilent = useFormSelector((form) => form.isSubmitAttempted);
  return (
    <div role={isSilent ? undefined : "alert"} className={classes.blockingNote}>
      <Group gap="sm" wrap="nowrap">
        <span className={classes.blockingIcon}>
          <IoHandLeft size={20} aria-hidden />
        </span>
        <Text component="bdi" fz={17} fw={600} lh={1.3} c="var(--cf-error)">
          {message}
        </Text>
      </Group>
      {label.length > 0 && (
        <Text>
          <RichText segments={label} />
        </Text>
      )}
      {hint.length > 0 && (
        <Text size="sm">
          <RichText segments={hint} />
        </Text>
      )}
    </div>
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
          <IoCalculatorOutline size={20} aria-hidden />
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
