import { Button, FocusTrap } from "@mantine/core";
import { useState, type ReactNode } from "react";
import {
  IoAdd,
  IoCloudOfflineOutline,
  IoLayersOutline,
  IoPersonOutline,
  IoTrashOutline,
} from "react-icons/io5";
import type { Dataset } from "~/api/datasets";
import { QUESTION_TYPES } from "~/features/survey/question-types";
import { AnswerConditionForm } from "./answer-condition-form";
import { listFilterQuestions, type FilterQuestion } from "./answer-conditions";
import { FilterPopover } from "./filter-popover";
import { MAX_CONDITION_COUNT, type FilterState } from "./filter-state";
import { AuthorForm, VersionForm } from "./metadata-forms";
import { ActionList, type ActionOption } from "./option-lists";
import { useResponseFilter } from "./use-response-filter";

type Subject = "author" | "version" | FilterQuestion;

function describeQuestion({ repeatLabel, isInLatestVersion }: FilterQuestion): string | undefined {
  if (!isInLatestVersion) return "Only in earlier versions";
  return repeatLabel && `In ${repeatLabel}`;
}

/** First the list of what can be filtered, then the form of the one that was chosen. */
function NewFilterSteps({ dataset, onDone }: { dataset: Dataset; onDone: () => void }): ReactNode {
  const { state, updateFilter } = useResponseFilter();
  const [subject, setSubject] = useState<Subject>();
  const { answers = [] } = state;

  function applyChanges(changes: FilterState): void {
    updateFilter(changes);
    onDone();
  }

  function renderForm(chosenSubject: Subject): ReactNode {
    if (chosenSubject === "author") return <AuthorForm onDone={onDone} />;
    if (chosenSubject === "version") return <VersionForm dataset={dataset} onDone={onDone} />;
    return (
      <AnswerConditionForm
        question={chosenSubject}
        onApply={(condition) => applyChanges({ answers: [...answers, condition] })}
      />
    );
  }

  // The focused option is unmounted, so the form takes the focus.
  if (subject) {
    return (
      <FocusTrap>
        <div tabIndex={-1}>{renderForm(subject)}</div>
      </FocusTrap>
    );
  }

  // A question's name cannot start with a colon, so these values are distinct from the questions'.
  const options: ActionOption[] = [
    { value: ":author", label: "Submitted by", icon: IoPersonOutline, onSelect: () => setSubject("author") },
    {
      value: ":version",
      label: "Survey version",
      icon: IoLayersOutline,
      onSelect: () => setSubject("version"),
    },
    {
      value: ":files",
      label: "Files still to arrive",
      icon: IoCloudOfflineOutline,
      onSelect: () => applyChanges({ hasMissingFiles: true }),
    },
    {
      value: ":deleted",
      label: "Deleted responses",
      icon: IoTrashOutline,
      onSelect: () => applyChanges({ isDeleted: true }),
    },
    ...(answers.length < MAX_CONDITION_COUNT ? listFilterQuestions(dataset) : []).map((question) => ({
      value: question.name,
      label: question.label,
      description: describeQuestion(question),
      icon: QUESTION_TYPES[question.type].icon,
      onSelect: () => setSubject(question),
    })),
  ];
  return <ActionList label="Filters and questions" options={options} />;
}

export function AddFilter({ dataset }: { dataset: Dataset }): ReactNode {
  return (
    <FilterPopover
      renderTarget={(toggle) => (
        <Button
          variant="subtle"
          color="neutral"
          px="xs"
          fw={500}
          leftSection={<IoAdd size={18} aria-hidden />}
          onClick={toggle}
        >
          Add filter
        </Button>
      )}
    >
      {(close) => <NewFilterSteps dataset={dataset} onDone={close} />}
    </FilterPopover>
  );
}
