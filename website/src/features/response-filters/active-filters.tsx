import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { getAuthorsQuery } from "~/api/response-table";
import { useSurvey } from "~/features/survey/survey-layout";
import { ANONYMOUS_AUTHOR_NAME } from "~/text/fallback-names";
import { formatCount } from "~/text/quantities";
import { AnswerConditionForm } from "./answer-condition-form";
import {
  describeCondition,
  joinAlternatives,
  listConditionValues,
  listFilterQuestions,
  type FilterQuestion,
} from "./answer-conditions";
import { FilterChip } from "./filter-chip";
import type { AnswerCondition } from "./filter-state";
import { AuthorForm, VersionForm } from "./metadata-forms";
import { useChoices } from "./use-choices";
import { useResponseFilter } from "./use-response-filter";

function AuthorChip({ userIds, onRemove }: { userIds: (string | null)[]; onRemove: () => void }): ReactNode {
  const { data: authors } = useQuery(getAuthorsQuery(useSurvey().id));
  const names = userIds.map((userId) =>
    userId === null ? ANONYMOUS_AUTHOR_NAME : authors?.members.find(({ id }) => id === userId)?.displayName,
  );
  const hasEveryName = names.every((name) => name !== undefined);
  return (
    <FilterChip
      subject="Submitted by"
      value={hasEveryName ? joinAlternatives(names) : formatCount(userIds.length, "member")}
      onRemove={onRemove}
      renderForm={(close) => <AuthorForm onDone={close} />}
    />
  );
}

interface ConditionChipProps {
  question: FilterQuestion;
  condition: AnswerCondition;
  onChange: (condition: AnswerCondition) => void;
  onRemove: () => void;
}

function ConditionChip({ question, condition, onChange, onRemove }: ConditionChipProps): ReactNode {
  const { choices } = useChoices(question, "", listConditionValues(condition));
  return (
    <FilterChip
      {...describeCondition({ ...question, choices }, condition)}
      onRemove={onRemove}
      renderForm={(close) => (
        <AnswerConditionForm
          question={question}
          initialCondition={condition}
          onApply={(changedCondition) => {
            onChange(changedCondition);
            close();
          }}
        />
      )}
    />
  );
}

function ConditionChips({ dataset }: { dataset: Dataset }): ReactNode {
  const { state, updateFilter } = useResponseFilter();
  const { answers = [] } = state;
  const questions = listFilterQuestions(dataset);
  return answers.map((condition, index) => {
    const question = questions.find(({ name }) => name === condition.questionName);
    const onRemove = (): void => updateFilter({ answers: answers.toSpliced(index, 1) });
    return question ? (
      <ConditionChip
        key={`${index}:${question.name}`}
        question={question}
        condition={condition}
        onChange={(changedCondition) => updateFilter({ answers: answers.with(index, changedCondition) })}
        onRemove={onRemove}
      />
    ) : (
      <FilterChip key={index} subject="Unknown question" value={condition.questionName} onRemove={onRemove} />
    );
  });
}

/** A chip for each filter but the period and the search, which have their own controls. */
export function ActiveFilters({ dataset }: { dataset: Dataset }): ReactNode {
  const { state, updateFilter } = useResponseFilter();
  const { isDeleted, userIds, versions, hasMissingFiles, area } = state;
  return (
    <>
      {isDeleted && (
        <FilterChip subject="Only" value="deleted" onRemove={() => updateFilter({ isDeleted: undefined })} />
      )}
      {userIds && <AuthorChip userIds={userIds} onRemove={() => updateFilter({ userIds: undefined })} />}
      {versions && (
        <FilterChip
          subject="Version"
          value={joinAlternatives(versions.map(String))}
          onRemove={() => updateFilter({ versions: undefined })}
          renderForm={(close) => <VersionForm dataset={dataset} onDone={close} />}
        />
      )}
      <ConditionChips dataset={dataset} />
      {hasMissingFiles && (
        <FilterChip
          subject="Files"
          value="still to arrive"
          onRemove={() => updateFilter({ hasMissingFiles: undefined })}
        />
      )}
      {area && (
        <FilterChip subject="In the" value="map area" onRemove={() => updateFilter({ area: undefined })} />
      )}
    </>
  );
}
