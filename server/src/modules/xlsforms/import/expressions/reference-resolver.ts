import { getOrCreateValue, groupItems } from "@cairnfield/form-engine/authoring";
import { quoteExcerpt } from "../issue-log.ts";
import { hasAnswer, type QuestionNames } from "../questions/names.ts";
import type { OutlineEntry } from "../questions/outline.ts";
import { findSimilarWord } from "../similar-words.ts";

/** Each suggestion compares every name, so their count is limited to keep the import linear. */
const MAX_SUGGESTION_COUNT = 50;

/** An entry's descendants. Undefined stands for the whole form. */
type Scope = OutlineEntry | undefined;

type Resolution =
  | { name: string; cause?: undefined; isAmbiguous?: undefined }
  | { name?: undefined; cause: string; isAmbiguous?: boolean };

/** Keeps the candidates that meet `isPreferred`, unless none does. */
function filterPreferred(
  candidates: OutlineEntry[],
  isPreferred: (entry: OutlineEntry) => boolean,
): OutlineEntry[] {
  const preferred = candidates.filter(isPreferred);
  return preferred.length > 0 ? preferred : candidates;
}

function hasAncestorNames({ parent }: OutlineEntry, ancestorNames: string[]): boolean {
  if (ancestorNames.length === 0) return true;
  return (
    parent !== undefined &&
    parent.sourceName === ancestorNames.at(-1) &&
    hasAncestorNames(parent, ancestorNames.slice(0, -1))
  );
}

/** Finds the question that a reference means, also when several rows have its name. */
export class ReferenceResolver {
  private readonly entriesByName: Map<string, OutlineEntry[]>;
  /** Only for the names that several rows have. */
  private readonly scopedEntriesByName = new Map<string, Map<Scope, OutlineEntry[]>>();
  private readonly resolutionsByScope = new Map<Scope, Map<string, Resolution>>();
  private suggestionCount = 0;

  constructor(
    entries: OutlineEntry[],
    private readonly names: QuestionNames,
  ) {
    this.entriesByName = groupItems(entries, ({ sourceName }) => sourceName);
  }

  /** `path` is relative to `reader`, as in `../contact/name`. From there the nearest match outwards is meant. */
  resolvePath(path: string, reader: Scope): Resolution {
    const segments = path.split("/").filter((segment) => segment !== "." && segment !== "current()");
    let scope = reader;
    for (const segment of segments) if (segment === "..") scope = scope?.parent;
    const ancestorNames = segments.slice(segments.lastIndexOf("..") + 1, -1);
    return this.getResolution(segments.at(-1) ?? "", scope, ancestorNames);
  }

  resolveName(sourceName: string, reader: Scope): Resolution {
    return this.getResolution(sourceName, reader?.parent, []);
  }

  private getResolution(sourceName: string, scope: Scope, ancestorNames: string[]): Resolution {
    const resolutionsByPath = getOrCreateValue(this.resolutionsByScope, scope, () => new Map());
    return getOrCreateValue(resolutionsByPath, JSON.stringify([...ancestorNames, sourceName]), () =>
      this.resolveReference(sourceName, scope, ancestorNames),
    );
  }

  private resolveReference(sourceName: string, scope: Scope, ancestorNames: string[]): Resolution {
    const entries = this.entriesByName.get(sourceName) ?? [];
    const [entry, otherEntry] =
      entries.length > 1 ? this.findNearest(sourceName, scope, ancestorNames) : entries;
    if (!entry) return { cause: this.describeUnknownName(sourceName) };
    if (!otherEntry) return { name: this.names.getName(entry) };
    const rowNumbers = `${entry.row.rowNumber} and ${otherEntry.row.rowNumber}`;
    return {
      cause: `refers to ${quoteExcerpt(sourceName)}, but rows ${rowNumbers} both have that name. Rename one.`,
      isAmbiguous: true,
    };
  }

  private findNearest(sourceName: string, startScope: Scope, ancestorNames: string[]): OutlineEntry[] {
    const entriesByScope = getOrCreateValue(this.scopedEntriesByName, sourceName, () =>
      this.indexByScope(sourceName),
    );
    for (let scope = startScope; ; scope = scope.parent) {
      const scopeEntries = entriesByScope.get(scope) ?? [];
      const matches = scopeEntries.filter((entry) => hasAncestorNames(entry, ancestorNames));
      if (matches.length > 0) return filterPreferred(matches, ({ parent }) => parent === scope);
      if (!scope) return scopeEntries;
    }
  }

  private indexByScope(sourceName: string): Map<Scope, OutlineEntry[]> {
    const entriesByScope = new Map<Scope, OutlineEntry[]>();
    for (const entry of filterPreferred(this.entriesByName.get(sourceName) ?? [], hasAnswer)) {
      for (let child: Scope = entry; child; child = child.parent) {
        getOrCreateValue(entriesByScope, child.parent, () => []).push(entry);
      }
    }
    return entriesByScope;
  }

  private describeUnknownName(sourceName: string): string {
    const cause = `refers to ${quoteExcerpt(sourceName)}, which is not a question in the form.`;
    if (this.suggestionCount === MAX_SUGGESTION_COUNT) return cause;
    this.suggestionCount += 1;
    const similarName = findSimilarWord(sourceName, this.entriesByName.keys());
    return similarName ? `${cause} Did you mean ${quoteExcerpt(similarName)}?` : cause;
  }
}
