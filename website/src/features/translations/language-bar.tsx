import type { SurveyDefinition } from "@cairnfield/form-engine";
import { countMissingTexts, type TextEntry } from "@cairnfield/form-engine/authoring";
import { ActionIcon, Group, Menu, Text, UnstyledButton } from "@mantine/core";
import type { ReactNode } from "react";
import { IoAdd, IoEllipsisHorizontal, IoStarOutline, IoTrashOutline } from "react-icons/io5";
import { confirmAction } from "~/components/confirmation";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatCount, formatNumber } from "~/text/quantities";
import { addLanguage, removeLanguage, setDefaultLanguage } from "./language-edits";
import { LanguageSelect } from "./language-select";
import classes from "./translations.module.css";

interface LanguageBarProps {
  definition: SurveyDefinition;
  entries: TextEntry[];
  selectedLanguage: string | undefined;
  onSelect: (language: string) => void;
  onChange: (definition: SurveyDefinition) => void;
}

function LanguageCard({
  language,
  definition,
  entries,
  selectedLanguage,
  onSelect,
  onChange,
}: LanguageBarProps & { language: string }): ReactNode {
  const name = getEnglishLanguageName(language);
  const isDefault = language === definition.defaultLang;
  const missingCount = countMissingTexts(definition, entries, language);
  const completeness = missingCount > 0 ? `${formatNumber(missingCount)} missing` : "Complete";

  function makeDefault(): void {
    const applyChange = (): void => onChange(setDefaultLanguage(definition, language));
    if (missingCount === 0) {
      applyChange();
      return;
    }
    confirmAction({
      title: `Make ${name} the default?`,
      message: `The default language needs every text, so the ${getEnglishLanguageName(definition.defaultLang)} is copied into the ${formatCount(missingCount, "text")} that ${name} lacks.`,
      confirmLabel: "Make it the default",
      onConfirm: applyChange,
    });
  }

  function confirmRemoval(): void {
    confirmAction({
      title: `Remove ${name}?`,
      message: `This removes ${formatCount(entries.length - missingCount, "translation")} from the draft. Undo in the designer brings them back.`,
      confirmLabel: "Remove language",
      onConfirm: () => onChange(removeLanguage(definition, language)),
    });
  }

  const summary = (
    <>
      <Text size="sm" fw={600}>
        {name}
      </Text>
      <Text size="xs" c={missingCount > 0 ? "var(--cf-warning)" : "dimmed"}>
        {isDefault ? `Default · ${completeness}` : completeness}
      </Text>
    </>
  );
  if (isDefault)
    return (
      <div className={classes.language}>
        <div className={classes.languageSummary}>{summary}</div>
      </div>
    );
  return (
    <div className={classes.language} data-selected={language === selectedLanguage || undefined}>
      <UnstyledButton
        className={classes.languageSummary}
        aria-pressed={language === selectedLanguage}
        onClick={() => onSelect(language)}
      >
        {summary}
      </UnstyledButton>
      <Menu>
        <Menu.Target>
          <ActionIcon aria-label={`Actions for ${name}`} mr={4}>
            <IoEllipsisHorizontal aria-hidden />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<IoStarOutline aria-hidden />} onClick={makeDefault}>
            Make default
          </Menu.Item>
          <Menu.Item
            c="var(--cf-error)"
            leftSection={<IoTrashOutline aria-hidden />}
            onClick={confirmRemoval}
          >
            Remove
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
    </div>
  );
}

export function LanguageBar(props: LanguageBarProps): ReactNode {
  const { definition, onSelect, onChange } = props;

  function handleAdd(language: string | null): void {
    if (language === null) return;
    onChange(addLanguage(definition, language));
    onSelect(language);
  }

  return (
    <Group gap="xs">
      {definition.languages.map((language) => (
        <LanguageCard key={language} {...props} language={language} />
      ))}
      <LanguageSelect
        // A new instance has no search text.
        key={definition.languages.length}
        aria-label="Add a language"
        placeholder="Add a language"
        leftSection={<IoAdd aria-hidden />}
        excludedLanguages={definition.languages}
        value={null}
        w={200}
        onChange={handleAdd}
      />
    </Group>
  );
}
