import type { Geopoint } from "@cairnfield/form-engine";
import { formatDistance, formatPosition } from "@cairnfield/form-text";
import { Button, Text } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { formatCount } from "~/text/quantities";
import { useAnswerDisplay } from "./answer-display";
import type { AnswerEntry, RepeatEntry, TextEntry } from "./answer-entries";
import classes from "./answers.module.css";
import { FileAnswer } from "./file-answer";
import { listTableColumns, RepeatTable } from "./repeat-table";

const MAX_INLINE_TEXT_LENGTH = 80;
const INITIAL_ROW_COUNT = 10;
const MAX_COLUMN_COUNTS = { screen: 3, print: 7 };
const SOURCE_TEXTS: Record<Geopoint["source"], string> = {
  gps: "GPS",
  map: "Placed on a map",
  search: "From an address",
  manual: "Typed in",
};

function GeopointAnswer({ geopoint }: { geopoint: Geopoint }): ReactNode {
  const { t } = useAnswerDisplay();
  const { source, accuracyM } = geopoint;
  return (
    <>
      {formatPosition(geopoint)}
      <Text size="xs" c="dimmed">
        {SOURCE_TEXTS[source]}
        {accuracyM !== null && `, accurate to ${formatDistance(t, Math.max(accuracyM, 1), "metric")}`}
      </Text>
    </>
  );
}

function TextAnswer({ entry: { name, text, isCalculated } }: { entry: TextEntry }): ReactNode {
  const display = useAnswerDisplay();
  const coloredAnswer = display.medium === "screen" ? display.coloredAnswer : undefined;
  if (text === "") return <span className={classes.remark}>No answer</span>;
  return (
    <>
      {coloredAnswer?.name === name && (
        <span className={classes.dot} style={{ background: coloredAnswer.color }} />
      )}
      <bdi className={classes.text}>{text}</bdi>
      {isCalculated && <span className={classes.remark}> · calculated</span>}
    </>
  );
}

/** A table when its rows have a few short answers, and otherwise a card for each row. */
function RepeatAnswer({ entry }: { entry: RepeatEntry }): ReactNode {
  const { medium } = useAnswerDisplay();
  const [isExpanded, setIsExpanded] = useState(medium === "print");
  const rows = isExpanded ? entry.rows : entry.rows.slice(0, INITIAL_ROW_COUNT);
  const columns = listTableColumns(entry, MAX_COLUMN_COUNTS[medium]);
  return (
    <>
      {columns ? (
        <RepeatTable label={entry.label} columns={columns} rows={rows} />
      ) : (
        rows.map(({ id, entries }, index) => (
          <div key={id} className={classes.card}>
            <div className={classes.cardTitle}>
              Row {index + 1} of {entry.rows.length}
            </div>
            <AnswerList entries={entries} />
          </div>
        ))
      )}
      {rows.length < entry.rows.length && (
        <Button variant="subtle" size="compact-sm" mt={6} onClick={() => setIsExpanded(true)}>
          Show all {formatCount(entry.rows.length, "row")}
        </Button>
      )}
    </>
  );
}

function Answer({ entry }: { entry: Exclude<AnswerEntry, { kind: "heading" }> }): ReactNode {
  switch (entry.kind) {
    case "text":
      return <TextAnswer entry={entry} />;
    case "geopoint":
      return <GeopointAnswer geopoint={entry.geopoint} />;
    case "repeat":
      return <RepeatAnswer entry={entry} />;
    default:
      return <FileAnswer entry={entry} />;
  }
}

function needsFullWidth(entry: AnswerEntry): boolean {
  if (entry.kind === "text") return entry.text.length > MAX_INLINE_TEXT_LENGTH;
  return entry.kind === "repeat" || (entry.kind === "audio" && entry.file.url !== undefined);
}

export function AnswerList({ entries }: { entries: AnswerEntry[] }): ReactNode {
  return entries.map((entry) =>
    entry.kind === "heading" ? (
      <div key={entry.name} className={classes.heading}>
        <bdi>{entry.label}</bdi>
      </div>
    ) : (
      <dl
        key={entry.name}
        className={classes.entry}
        data-kind={entry.kind}
        data-full-width={needsFullWidth(entry) || undefined}
      >
        <dt>
          <bdi>{entry.label}</bdi>
        </dt>
        <dd>
          <Answer entry={entry} />
        </dd>
      </dl>
    ),
  );
}
