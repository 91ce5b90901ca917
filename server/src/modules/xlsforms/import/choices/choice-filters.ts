import type { ChoiceList } from "@cairnfield/form-engine";
import {
  getOrCreateValue,
  listTokens,
  quoteText,
  replaceTokens,
  type Token,
} from "@cairnfield/form-engine/authoring";
import { quoteExcerpt } from "../issue-log.ts";
import type { Table } from "../sheets/table.ts";

interface ListWords {
  propertyNames: Set<string>;
  choiceValues: Set<string>;
  propertyValues: Set<string>;
}

const wordsByList = new WeakMap<ChoiceList, ListWords>();

function isBareWord({ kind }: Token, nextToken: Token | undefined): boolean {
  return kind === "name" && nextToken?.text !== "(";
}

export function listFilterWords(survey: Table): Set<string> {
  const words = survey.rows.flatMap((row) =>
    listTokens(survey.getCell(row, "choice_filter")).filter((token, index, tokens) =>
      isBareWord(token, tokens[index + 1]),
    ),
  );
  return new Set(words.map(({ text }) => text));
}

function collectListWords({ items }: ChoiceList): ListWords {
  return {
    propertyNames: new Set(["name", ...items.flatMap(({ properties = {} }) => Object.keys(properties))]),
    choiceValues: new Set(items.map(({ value }) => value)),
    propertyValues: new Set(items.flatMap(({ properties = {} }) => Object.values(properties))),
  };
}

/** Collected once for each list, which thousands of questions can share. */
export function getListWords(list: ChoiceList): ListWords {
  return getOrCreateValue(wordsByList, list, () => collectListWords(list));
}

/** Reads `colour = red` as `colour = 'red'` when `red` is no column of the list, but one of its values. */
export function quoteBareValues(
  filter: string,
  list: ChoiceList,
  addWarning: (message: string) => void,
): string {
  const { propertyNames, choiceValues, propertyValues } = getListWords(list);
  return replaceTokens(filter, (token, index, tokens) => {
    const isValue = choiceValues.has(token.text) || propertyValues.has(token.text);
    if (!isValue || propertyNames.has(token.text) || !isBareWord(token, tokens[index + 1])) return undefined;
    addWarning(
      `The choices have no column ${quoteExcerpt(token.text)}, so it is read as the text ${quoteText(token.text)}.`,
    );
    return quoteText(token.text);
  });
}
