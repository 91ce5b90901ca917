import type { DefinitionIssue, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { isSelectType } from "@cairnfield/form-engine/authoring";
import { ActionIcon, Group, Select, Stack } from "@mantine/core";
import { useMemo, useState, type ReactNode } from "react";
import { IoAdd, IoClose } from "react-icons/io5";
import { FieldMessage } from "~/components/field-message";
import { ExpressionField } from "~/features/designer-logic/expression-field";
import { ExpressionOnlyNotice } from "~/features/designer-logic/expression-only-notice";
import { InlineButton, IssueMessages, ModeHeader } from "~/features/designer-logic/field-parts";
import type { EditorMode } from "~/features/designer-logic/field-parts";
import {
  findQuestionByName,
  getChoices,
  getQuestionLabel,
  listChoiceColumns,
  listEarlierQuestions,
  listFieldIssues,
} from "~/features/designer-logic/question-lookup";
import { createQuestionOption, findQuestionOptions } from "~/features/designer-logic/search-options";
import { SearchSelect } from "~/features/designer-logic/search-select";
import { formatCount } from "~/text/quantities";
import { countOrphanedChoices, createLink, setCascade, type CascadeLink } from "./cascades";
import { setQuestionField } from "./choice-lists";

const TITLE = "Filter by the answer to";

interface CascadeEditorProps {
  definition: SurveyDefinition;
  question: Question;
  /** Undefined when the filter can be shown only as an expression. */
  links: CascadeLink[] | undefined;
  issues: readonly DefinitionIssue[];
  onChange: (definition: SurveyDefinition) => void;
}

export function CascadeEditor({
  definition,
  question,
  links,
  issues,
  onChange,
}: CascadeEditorProps): ReactNode {
  const [mode, setMode] = useState<EditorMode>(links ? "guided" : "expression");
  const [isAdding, setIsAdding] = useState(false);
  // The list says that a new column is still empty, in better words than the engine's issue.
  const filterIssues = listFieldIssues(issues, question, "choiceFilter").filter(
    ({ code }) => !links || code !== "unknown_name",
  );

  function setFilter(expression: string | undefined): void {
    onChange(setQuestionField(definition, question.id, "choiceFilter", expression));
  }

  function setLink(index: number, link: CascadeLink | undefined): void {
    setIsAdding(false);
    onChange(setCascade(definition, question, (links ?? []).toSpliced(index, 1, ...(link ? [link] : []))));
  }

  const rowLinks = links && (links.length === 0 || isAdding ? [...links, undefined] : links);
  return (
    <Stack role="group" aria-label={TITLE} gap={8}>
      <ModeHeader title={TITLE} guidedLabel="Question" mode={mode} onModeChange={setMode} />
      {mode === "expression" && (
        <ExpressionField
          definition={definition}
          question={question}
          field="choiceFilter"
          label="Choice filter"
          isLabelHidden
          description="A bare word is a column of the list."
          value={question.choiceFilter}
          issues={issues}
          onChange={setFilter}
        />
      )}
      {mode === "guided" && (
        <>
          {rowLinks?.map((link, index) => (
            <CascadeRow
              key={index}
              definition={definition}
              question={question}
              link={link}
              filterNumber={index + 1}
              onChange={(nextLink) => setLink(index, nextLink)}
            />
          ))}
          {rowLinks?.at(-1) && (
            <InlineButton icon={IoAdd} ml={-8} mr="auto" onClick={() => setIsAdding(true)}>
              Add another filter
            </InlineButton>
          )}
          {!links && (
            <ExpressionOnlyNotice
              source={question.choiceFilter ?? ""}
              guidedNoun="a filter by question"
              onClear={() => setFilter(undefined)}
            />
          )}
          <IssueMessages definition={definition} issues={filterIssues} />
        </>
      )}
    </Stack>
  );
}

interface CascadeRowProps {
  definition: SurveyDefinition;
  question: Question;
  link: CascadeLink | undefined;
  filterNumber: number;
  onChange: (link: CascadeLink | undefined) => void;
}

function CascadeRow({ definition, question, link, filterNumber, onChange }: CascadeRowProps): ReactNode {
  const choices = getChoices(definition, question);
  const parentChoices = getChoices(definition, link?.parent);
  const column = link?.column;
  const columns = useMemo(
    () => (column === undefined ? [] : [...new Set([...listChoiceColumns(choices), column])]),
    [choices, column],
  );
  const orphanCount = useMemo(
    () => (column === undefined ? 0 : countOrphanedChoices(choices, column, parentChoices)),
    [choices, column, parentChoices],
  );

  function listParents(): Question[] {
    return listEarlierQuestions(definition, question)
      .filter(({ type }) => isSelectType(type))
      .reverse();
  }

  return (
    <>
      <Group gap={6} wrap="nowrap" preventGrowOverflow={false}>
        <Stack flex={3} miw={0}>
          <SearchSelect
            label={`Filter ${filterNumber} question`}
            placeholder="Choose an earlier question"
            selectedOption={link && createQuestionOption(definition, link.parent)}
            listOptions={(search) => findQuestionOptions(definition, listParents(), search)}
            emptyMessage="Put a choice question before this one first."
            onChange={(name) => {
              const parent = findQuestionByName(definition, name);
              onChange(parent && createLink(definition, choices, parent));
            }}
          />
        </Stack>
        {link && columns.length > 1 && (
          <Select
            flex={2}
            aria-label={`Filter ${filterNumber} column`}
            comboboxProps={{ keepMounted: false }}
            data={columns.map((value) => ({ value, label: `Column: ${value}` }))}
            value={link.column}
            onChange={(value) => value && onChange({ ...link, column: value })}
          />
        )}
        {link && (
          <ActionIcon
            size={28}
            aria-label={`Remove filter ${filterNumber}`}
            onClick={() => onChange(undefined)}
          >
            <IoClose size={18} />
          </ActionIcon>
        )}
      </Group>
      {link && orphanCount > 0 && (
        <FieldMessage tone="warning">
          {formatCount(orphanCount, "choice")} will not be offered. In the list above, choose the answer to “
          {getQuestionLabel(definition, link.parent)}” that each belongs to.
        </FieldMessage>
      )}
    </>
  );
}
