import type { SurveyDefinition } from "@cairnfield/form-engine";
import { getText, isTextMissing, listTextEntries, type TextEntry } from "@cairnfield/form-engine/authoring";
import { Checkbox, Group, Modal, TextInput } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { IoCheckmarkCircleOutline, IoLanguageOutline, IoSearchOutline } from "react-icons/io5";
import { StateMessage } from "~/components/state-message";
import { useSearchParameter } from "~/components/use-search-parameter";
import { LanguageBar } from "./language-bar";
import { TRANSLATE_PARAMETER } from "./translation-path";
import { TranslationTable } from "./translation-table";
import classes from "./translations.module.css";

interface TranslationDialogProps {
  definition: SurveyDefinition;
  onChange: (definition: SurveyDefinition) => void;
  onClose: () => void;
}

interface RowFilter {
  languages: string[];
  query: string;
  showsMissingOnly: boolean;
}

function filterEntries(
  definition: SurveyDefinition,
  entries: TextEntry[],
  { languages, query, showsMissingOnly }: RowFilter,
): TextEntry[] {
  const searchText = query.trim().toLowerCase();
  return entries.filter(
    (entry) =>
      (!showsMissingOnly || languages.some((language) => isTextMissing(definition, entry, language))) &&
      languages.some((language) => getText(definition, entry, language).toLowerCase().includes(searchText)),
  );
}

/** The rows change with the filter and the survey's structure but not with its texts, so typing never removes one. */
function useStableRows(
  definition: SurveyDefinition,
  filter: RowFilter,
): { entries: TextEntry[]; rows: TextEntry[] } {
  const { questions, choiceLists } = definition;
  const key = JSON.stringify([
    filter,
    questions.map(({ id }) => id),
    choiceLists.map(({ items }) => items.length),
  ]);

  function buildRows(): { key: string; entries: TextEntry[]; rows: TextEntry[] } {
    const entries = listTextEntries(definition);
    return { key, entries, rows: filterEntries(definition, entries, filter) };
  }
  const [snapshot, setSnapshot] = useState(buildRows);
  if (snapshot.key !== key) setSnapshot(buildRows());
  return snapshot;
}

export function TranslationDialog({ definition, onChange, onClose }: TranslationDialogProps): ReactNode {
  const [linkedLanguage] = useSearchParameter(TRANSLATE_PARAMETER);
  const [chosenLanguage, setChosenLanguage] = useState(linkedLanguage);
  const [query, setQuery] = useState("");
  const [showsMissingOnly, setShowsMissingOnly] = useState(linkedLanguage !== null);
  const otherLanguages = definition.languages.filter((language) => language !== definition.defaultLang);
  const targetLanguage = otherLanguages.find((language) => language === chosenLanguage) ?? otherLanguages[0];
  const languages = [definition.defaultLang, targetLanguage ?? []].flat();
  const { entries, rows } = useStableRows(definition, { languages, query, showsMissingOnly });

  function renderRows(): ReactNode {
    if (rows.length > 0)
      return (
        <TranslationTable definition={definition} entries={rows} languages={languages} onChange={onChange} />
      );
    if (query.trim() !== "")
      return (
        <StateMessage
          icon={IoSearchOutline}
          tone="neutral"
          title="No text matches"
          message="Check the spelling, or try fewer letters."
        />
      );
    if (entries.length === 0)
      return (
        <StateMessage
          icon={IoLanguageOutline}
          title="Nothing to translate yet"
          message="Add some questions first."
        />
      );
    return (
      <StateMessage
        icon={IoCheckmarkCircleOutline}
        tone="success"
        title="Everything is translated"
        message="No text is missing in these two languages."
      />
    );
  }

  return (
    <Modal
      opened
      size={1040}
      xOffset={8}
      title="Languages"
      classNames={{ body: classes.body }}
      onClose={onClose}
    >
      <LanguageBar
        definition={definition}
        entries={entries}
        selectedLanguage={targetLanguage}
        onSelect={setChosenLanguage}
        onChange={onChange}
      />
      {targetLanguage === undefined ? (
        <StateMessage
          icon={IoLanguageOutline}
          title="This survey has one language"
          message="Add another to translate it side by side. People choose their language as they fill it in."
        />
      ) : (
        <>
          <Group justify="space-between" gap="sm">
            <TextInput
              aria-label="Search the texts"
              placeholder="Search the texts"
              leftSection={<IoSearchOutline aria-hidden />}
              value={query}
              onChange={(event) => setQuery(event.target.value)}
            />
            <Checkbox
              label="Only what is missing"
              checked={showsMissingOnly}
              onChange={(event) => setShowsMissingOnly(event.target.checked)}
            />
          </Group>
          {renderRows()}
        </>
      )}
    </Modal>
  );
}
