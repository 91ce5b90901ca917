import type { DefinitionIssue, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { Divider, Group, Select, Stack, Title } from "@mantine/core";
import { useMemo, useState, type ReactNode } from "react";
import { IoClipboardOutline, IoLanguageOutline } from "react-icons/io5";
import { FieldMessage } from "~/components/field-message";
import { Pill } from "~/components/pill";
import { InlineButton, IssueMessages } from "~/features/designer-logic/field-parts";
import { getChoices } from "~/features/designer-logic/question-lookup";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatNumber } from "~/text/quantities";
import { CascadeEditor } from "./cascade-editor";
import { parseCascade } from "./cascades";
import { ChoiceTable } from "./choice-table";
import { ImportDialog } from "./import-dialog";
import { ReuseListButton, SharedListNotice } from "./list-sharing";
import { useChoiceActions } from "./use-choice-actions";

interface ChoiceEditorProps {
  definition: SurveyDefinition;
  question: Question;
  /** The issues of `question` and of its list. */
  issues: readonly DefinitionIssue[];
  publishedDefinition?: SurveyDefinition;
  onChange: (definition: SurveyDefinition) => void;
}

export function ChoiceEditor(props: ChoiceEditorProps): ReactNode {
  return <ChoiceFields key={props.question.id} {...props} />;
}

function ChoiceFields({
  definition,
  question,
  issues,
  publishedDefinition,
  onChange,
}: ChoiceEditorProps): ReactNode {
  const { languages, defaultLang } = definition;
  const scope = useMemo(
    () => ({ definition, question, publishedDefinition }),
    [definition, question, publishedDefinition],
  );
  const choices = getChoices(definition, question);
  const links = parseCascade(definition, question);
  const actions = useChoiceActions(scope, links ?? [], onChange);
  const [selectedLanguage, setSelectedLanguage] = useState<string | null>(null);
  const language = languages.find((code) => code === selectedLanguage) ?? defaultLang;
  // Undefined while the import dialog is closed.
  const [importText, setImportText] = useState<string>();

  const listIssues = issues.filter(({ field }) => field === "choiceListId" || field === "choiceLists");

  return (
    <Stack role="group" aria-label="Choices" gap={8}>
      <Group gap={8} mih={30}>
        <Title order={3}>Choices</Title>
        {choices.length > 0 && <Pill tone="neutral">{formatNumber(choices.length)}</Pill>}
        {languages.length > 1 && (
          <Select
            aria-label="Language of the choice labels"
            size="xs"
            w={140}
            ml="auto"
            leftSection={<IoLanguageOutline size={14} aria-hidden />}
            comboboxProps={{ keepMounted: false }}
            data={languages.map((value) => ({ value, label: getEnglishLanguageName(value) }))}
            value={language}
            onChange={setSelectedLanguage}
          />
        )}
      </Group>
      <SharedListNotice definition={definition} question={question} onChange={onChange} />
      <ChoiceTable
        definition={definition}
        choices={choices}
        language={language}
        links={links ?? []}
        actions={actions}
        onPasteLines={setImportText}
      />
      {actions.message && <FieldMessage tone={actions.message.tone}>{actions.message.text}</FieldMessage>}
      <IssueMessages definition={definition} issues={listIssues} />
      <Group gap={4} ml={22}>
        <InlineButton icon={IoClipboardOutline} onClick={() => setImportText("")}>
          Paste or import CSV
        </InlineButton>
        <ReuseListButton definition={definition} question={question} onChange={onChange} />
      </Group>
      <Divider my={4} color="var(--cf-border)" />
      <CascadeEditor
        definition={definition}
        question={question}
        links={links}
        issues={issues}
        onChange={onChange}
      />
      {importText !== undefined && (
        <ImportDialog
          scope={scope}
          initialText={importText}
          onChange={onChange}
          onClose={() => setImportText(undefined)}
        />
      )}
    </Stack>
  );
}
