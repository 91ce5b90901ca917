import { isAttachmentType } from "@cairnfield/form-engine";
import { formatCalendarDate, formatPosition, splitDatetime } from "@cairnfield/form-text";
import { Anchor } from "@mantine/core";
import { useState, type ReactNode } from "react";
import type { Schemas } from "~/api/client";
import { getAttachmentUrl } from "~/api/responses";
import { formatCount } from "~/text/quantities";
import classes from "./response-panel.module.css";
import type { ResponseRecord } from "./response-record";

type Change = Schemas["ResponseChange"];
type AnswerChange = Extract<Change, { kind: "answer" }>;

const INITIAL_CHANGE_COUNT = 3;
const INITIAL_TEXT_LENGTH = 80;

function formatRowPath({ rowPath }: Change): string {
  return rowPath.map(({ label, rowNumber }) => `${label}, row ${rowNumber}`).join(" › ");
}

function hasLongText(change: Change): boolean {
  return (
    change.kind === "answer" &&
    [change.from, change.to].some((value) => typeof value === "string" && value.length > INITIAL_TEXT_LENGTH)
  );
}

interface ChangeProps {
  record: ResponseRecord;
  change: AnswerChange;
  isExpanded: boolean;
}

function ChangedValue({
  record: { t, response },
  change,
  isExpanded,
  side,
}: ChangeProps & { side: "from" | "to" }): ReactNode {
  const value = change[side];
  if (value === null) return "no answer";
  if (typeof value === "object") return <b>{formatPosition(value)}</b>;
  const text = String(value);
  if (isAttachmentType(change.questionType)) {
    return (
      <Anchor href={getAttachmentUrl(response.id, text)} target="_blank" inherit underline="always">
        {side === "from" ? "the earlier file" : "a new file"}
      </Anchor>
    );
  }
  if (change.questionType === "date") return <b>{formatCalendarDate(t, text)}</b>;
  if (change.questionType === "datetime") {
    const { date, time } = splitDatetime(text);
    return <b>{`${formatCalendarDate(t, date)}, ${time}`}</b>;
  }
  const isTruncated = !isExpanded && text.length > INITIAL_TEXT_LENGTH;
  return (
    <b dir="auto">{isTruncated ? `${Array.from(text).slice(0, INITIAL_TEXT_LENGTH).join("")}…` : text}</b>
  );
}

function AnswerChangeText(props: ChangeProps): ReactNode {
  const { change } = props;
  return (
    <>
      <bdi>{[formatRowPath(change), change.label].filter(Boolean).join(" › ")}</bdi> from{" "}
      <ChangedValue {...props} side="from" /> to <ChangedValue {...props} side="to" />
    </>
  );
}

interface ChangeListProps {
  record: ResponseRecord;
  revision: Schemas["ResponseRevision"];
}

export function ChangeList({
  record,
  revision: { changes, omittedChangeCount },
}: ChangeListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (changes.length === 0) return "No answer changed";
  const shownChanges = isExpanded ? changes : changes.slice(0, INITIAL_CHANGE_COUNT);
  const isExpandable =
    changes.length > INITIAL_CHANGE_COUNT || omittedChangeCount > 0 || changes.some(hasLongText);
  return (
    <>
      <ul className={classes.changes}>
        {shownChanges.map((change, index) => (
          <li key={index}>
            {change.kind === "answer" ? (
              <AnswerChangeText record={record} change={change} isExpanded={isExpanded} />
            ) : (
              <>
                <bdi>{formatRowPath(change)}</bdi> <b>{change.kind === "row_added" ? "added" : "removed"}</b>
              </>
            )}
          </li>
        ))}
        {isExpanded && omittedChangeCount > 0 && (
          <li>And {formatCount(omittedChangeCount, "more change")}, too many to list</li>
        )}
      </ul>
      {isExpandable && (
        <Anchor
          component="button"
          inherit
          fw={600}
          py={4}
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? "Show less" : "Show more"}
        </Anchor>
      )}
    </>
  );
}
