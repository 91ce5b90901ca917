import { Select } from "@mantine/core";
import type { ReactNode } from "react";
import { IoColorPaletteOutline } from "react-icons/io5";
import type { DatasetQuestion } from "~/api/datasets";
import classes from "./color-question-select.module.css";

const MAX_SHOWN_QUESTION_COUNT = 100;

interface ColorQuestionSelectProps {
  questions: DatasetQuestion[];
  selectedQuestion: DatasetQuestion | undefined;
  onChange: (questionName: string | null) => void;
}

export function ColorQuestionSelect({
  questions,
  selectedQuestion,
  onChange,
}: ColorQuestionSelectProps): ReactNode {
  return (
    <Select
      aria-label="Colour by"
      classNames={{ root: classes.root, wrapper: classes.wrapper, input: classes.input }}
      size="xs"
      leftSection={
        <>
          <span className={classes.caption} aria-hidden>
            Colour by
          </span>
          <IoColorPaletteOutline className={classes.icon} size={16} aria-hidden />
        </>
      }
      leftSectionPointerEvents="none"
      searchable={questions.length > MAX_SHOWN_QUESTION_COUNT}
      limit={MAX_SHOWN_QUESTION_COUNT}
      comboboxProps={{ shadow: "md" }}
      data={questions.map(({ name, label }) => ({ value: name, label }))}
      value={selectedQuestion?.name ?? null}
      onChange={onChange}
    />
  );
}
