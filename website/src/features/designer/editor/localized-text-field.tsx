import type { DefinitionIssue, LocalizedText, SurveyDefinition } from "@cairnfield/form-engine";
import { Group, Textarea, Title } from "@mantine/core";
import { useId, type ReactNode } from "react";
import { FieldMessage } from "~/components/field-message";
import { IssueMessages } from "~/features/designer-logic/field-parts";
import { getEnglishLanguageName } from "~/text/language-names";
import { FieldAnchor } from "./editor-parts";
import classes from "./editor.module.css";

const MAX_VISIBLE_LINE_COUNT = 8;
/** A longer name, such as an imported "English (en)", needs a wider column. */
const MAX_SHORT_NAME_LENGTH = 8;
/** One line is as tall as the other inputs. */
const INPUT_STYLES = { input: { paddingBlock: "0.4375rem", lineHeight: "1.25rem" } };

interface LocalizedTextFieldProps {
  definition: SurveyDefinition;
  field: DefinitionIssue["field"];
  title: string;
  /** For the default language. */
  placeholder: string;
  value: LocalizedText | undefined;
  issues: DefinitionIssue[];
  /** At the right of the title. */
  action?: ReactNode;
  /** Receives undefined when every language is empty. */
  onChange: (texts: LocalizedText | undefined) => void;
}

/** One input for each language, the default first. Each is named as in "Label in English". */
export function LocalizedTextField(props: LocalizedTextFieldProps): ReactNode {
  const { definition, field, title, value = {} } = props;
  const { defaultLang } = definition;
  const idPrefix = useId();
  const languages = [defaultLang, ...definition.languages.filter((language) => language !== defaultLang)];
  const hasLongName = languages.some(
    (language) => getEnglishLanguageName(language).length > MAX_SHORT_NAME_LENGTH,
  );
  const hasDefaultText = Boolean(value[defaultLang]?.trim());

  function setText(language: string, text: string): void {
    const entries = Object.entries({ ...value, [language]: text }).filter(
      ([, entryText]) => entryText !== "",
    );
    props.onChange(entries.length > 0 ? Object.fromEntries(entries) : undefined);
  }

  return (
    <FieldAnchor fields={[field]}>
      <Group justify="space-between" gap="xs" mih={24}>
        <Title order={3}>{title}</Title>
        {props.action}
      </Group>
      {languages.map((language, index) => {
        const languageName = getEnglishLanguageName(language);
        return (
          <div
            key={language}
            className={languages.length > 1 ? classes.row : undefined}
            data-wide-label={hasLongName || undefined}
          >
            {languages.length > 1 && (
              <label className={classes.rowLabel} htmlFor={`${idPrefix}-${index}`}>
                {languageName}
              </label>
            )}
            <Textarea
              id={`${idPrefix}-${index}`}
              aria-label={`${title} in ${languageName}`}
              autosize
              maxRows={MAX_VISIBLE_LINE_COUNT}
              dir="auto"
              styles={INPUT_STYLES}
              placeholder={language === defaultLang ? props.placeholder : "Add a translation"}
              value={value[language] ?? ""}
              onChange={(event) => setText(language, event.target.value)}
            />
            {hasDefaultText && !value[language]?.trim() && (
              <FieldMessage tone="warning">
                Not translated. {languageName} readers will see the {getEnglishLanguageName(defaultLang)}{" "}
                text.
              </FieldMessage>
            )}
          </div>
        );
      })}
      <IssueMessages definition={definition} issues={props.issues.filter((issue) => issue.field === field)} />
    </FieldAnchor>
  );
}
