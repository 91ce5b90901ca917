import { Text, UnstyledButton } from "@mantine/core";
import { useId, type ReactNode } from "react";
import { IconTile } from "~/components/icon-tile";
import type { QuestionKind } from "./edits/question-kinds";
import { KIND_CATEGORIES, KIND_DESCRIPTIONS, QUESTION_KINDS } from "./question-text";
import classes from "./type-grid.module.css";

export function TypeGrid({ onChoose }: { onChoose: (kind: QuestionKind) => void }): ReactNode {
  const idPrefix = useId();
  return (
    <div className={classes.grid}>
      {KIND_CATEGORIES.map(({ label, kinds }) => (
        <div key={label} role="group" aria-label={label} className={classes.category}>
          <Text size="xs" fw={600} c="dimmed" tt="uppercase" px={8} py={4} aria-hidden>
            {label}
          </Text>
          {kinds.map((kind) => (
            <UnstyledButton
              key={kind}
              className={classes.option}
              aria-label={QUESTION_KINDS[kind].label}
              aria-describedby={`${idPrefix}-${kind}`}
              onClick={() => onChoose(kind)}
            >
              <IconTile icon={QUESTION_KINDS[kind].icon} size={34} />
              <span>
                <Text component="span" display="block" size="sm" fw={500}>
                  {QUESTION_KINDS[kind].label}
                </Text>
                <Text component="span" display="block" size="xs" c="dimmed" id={`${idPrefix}-${kind}`}>
                  {KIND_DESCRIPTIONS[kind]}
                </Text>
              </span>
            </UnstyledButton>
          ))}
        </div>
      ))}
    </div>
  );
}
