import { MAX_QUESTION_NAME_LENGTH, NAME_PATTERN_SOURCE } from "@cairnfield/form-engine/authoring";
import { allocateUniqueName } from "../../../datasets/unique-names.ts";
import { quoteExcerpt, type IssueLog } from "../issue-log.ts";
import type { Table } from "../sheets/table.ts";
import { getBlockName, type OutlineEntry } from "./outline.ts";

const NAME_PATTERN = new RegExp(`^${NAME_PATTERN_SOURCE}$`, "u");
/** Leaves room for a numeric suffix. */
const MAX_BASE_NAME_LENGTH = MAX_QUESTION_NAME_LENGTH - 16;

function isValidName(name: string): boolean {
  return NAME_PATTERN.test(name) && name.length <= MAX_QUESTION_NAME_LENGTH && name !== "__proto__";
}

function toValidName(text: string): string {
  const name = text
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/\p{Cf}/gu, "")
    .replace(/[^\p{L}\p{M}\p{N}_.-]+/gu, "_");
  return isValidName(name) ? name : `_${name}`;
}

/** A group's or a note's name is in no response. */
export function hasAnswer(entry: OutlineEntry): boolean {
  const { rowType } = entry;
  return getBlockName(entry) !== "group" && !(rowType.kind === "plain" && rowType.type === "note");
}

function getPreferredName(entry: OutlineEntry, usedNames: Set<string>): string {
  const { sourceName, parent, rowType } = entry;
  if (sourceName === "") return getBlockName(entry) ?? (rowType.kind === "plain" ? rowType.type : "question");
  const name = toValidName(sourceName);
  // The group's name, unlike a number, stays the same when a later version adds another use of the name.
  const isQualified = usedNames.has(name) && parent?.sourceName && parent.sourceName !== sourceName;
  return isQualified ? toValidName(`${name}_${parent.sourceName}`) : name;
}

/** The unique name of each entry. Of those that share a name, the first that has an answer keeps it. */
export class QuestionNames {
  private readonly namesByEntry = new Map<OutlineEntry, string>();

  constructor(entries: OutlineEntry[], survey: Table, log: IssueLog) {
    const usedNames = new Set<string>();
    const ownersByName = new Map<string, OutlineEntry>();
    for (const entry of [...entries.filter(hasAnswer), ...entries.filter((entry) => !hasAnswer(entry))]) {
      if (!isValidName(entry.sourceName) || ownersByName.has(entry.sourceName)) continue;
      ownersByName.set(entry.sourceName, entry);
      this.namesByEntry.set(entry, allocateUniqueName(entry.sourceName, usedNames));
    }
    for (const entry of entries) {
      if (this.namesByEntry.has(entry)) continue;
      const name = allocateUniqueName(getPreferredName(entry, usedNames), usedNames);
      this.namesByEntry.set(entry, name);
      if (entry.sourceName === "" && !hasAnswer(entry)) continue;
      const cause = describeRenameCause(entry.sourceName, ownersByName.get(entry.sourceName));
      log.addWarning(
        survey.getLocation(entry.row, "name"),
        `${cause}, so this row is named ${quoteExcerpt(name)}.`,
      );
    }
  }

  getName(entry: OutlineEntry): string {
    return this.namesByEntry.get(entry) ?? entry.sourceName;
  }
}

function describeRenameCause(sourceName: string, owner: OutlineEntry | undefined): string {
  if (owner) return `Row ${owner.row.rowNumber} also has the name ${quoteExcerpt(sourceName)}`;
  return sourceName === "" ? "The name is missing" : `${quoteExcerpt(sourceName)} is not a valid name`;
}
