import type { SurveyDefinition } from "@cairnfield/form-engine";
import { getText, isTextMissing, type TextEntry } from "@cairnfield/form-engine/authoring";
import { Text, Textarea } from "@mantine/core";
import { useVirtualizer } from "@tanstack/react-virtual";
import { useRef, type ReactNode } from "react";
import { IoWarningOutline } from "react-icons/io5";
import { FIELD_NAMES } from "~/features/publishing/field-names";
import { getEnglishLanguageName } from "~/text/language-names";
import { setText } from "./language-edits";
import classes from "./translations.module.css";

const ESTIMATED_ROW_HEIGHT_PX = 54;
const OVERSCAN_ROW_COUNT = 6;

interface TranslationTableProps {
  definition: SurveyDefinition;
  entries: TextEntry[];
  /** The default language and the one being translated. */
  languages: string[];
  onChange: (definition: SurveyDefinition) => void;
}

function describeEntry(
  { questions, choiceLists }: SurveyDefinition,
  entry: TextEntry,
): { name: string; part: string } {
  const name = questions[entry.questionIndex]?.name ?? "";
  if (entry.field !== "choice") return { name, part: FIELD_NAMES[entry.field] };
  return { name, part: `choice ${choiceLists[entry.listIndex]?.items[entry.choiceIndex]?.value ?? ""}` };
}

function TranslationCells({
  definition,
  entry,
  languages,
  onChange,
}: Omit<TranslationTableProps, "entries"> & { entry: TextEntry }): ReactNode {
  const { name, part } = describeEntry(definition, entry);
  return (
    <>
      <div role="rowheader" className={classes.source}>
        <Text size="xs" ff="monospace" truncate>
          {name}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {part}
        </Text>
      </div>
      {languages.map((language) => {
        const isMissing = isTextMissing(definition, entry, language);
        return (
          <div key={language} role="cell">
            <Textarea
              aria-label={`${getEnglishLanguageName(language)}: ${name}, ${part}`}
              placeholder="Missing"
              dir="auto"
              autosize
              classNames={{ input: isMissing ? classes.missing : undefined }}
              rightSection={isMissing && <IoWarningOutline color="var(--cf-warning)" aria-hidden />}
              rightSectionPointerEvents="none"
              value={getText(definition, entry, language)}
              onChange={(event) => onChange(setText(definition, entry, language, event.target.value))}
            />
          </div>
        );
      })}
    </>
  );
}

export function TranslationTable({ entries, ...cellProps }: TranslationTableProps): ReactNode {
  const scrollContainer = useRef<HTMLDivElement>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- The website is built without React Compiler.
  const virtualizer = useVirtualizer({
    count: entries.length,
    getScrollElement: () => scrollContainer.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT_PX,
    overscan: OVERSCAN_ROW_COUNT,
  });

  return (
    <div
      ref={scrollContainer}
      role="table"
      aria-label="Translations"
      aria-rowcount={entries.length + 1}
      className={classes.table}
    >
      <div role="row" aria-rowindex={1} className={classes.heading}>
        <div role="columnheader" className={classes.source}>
          Text
        </div>
        {cellProps.languages.map((language) => (
          <div key={language} role="columnheader">
            {getEnglishLanguageName(language)}
          </div>
        ))}
      </div>
      <div role="rowgroup" className={classes.rows} style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ index, start }) => {
          const entry = entries[index];
          return (
            <div
              key={index}
              ref={virtualizer.measureElement}
              data-index={index}
              role="row"
              aria-rowindex={index + 2}
              className={classes.row}
              style={{ top: start }}
            >
              {entry && <TranslationCells {...cellProps} entry={entry} />}
            </div>
          );
        })}
      </div>
    </div>
  );
}
