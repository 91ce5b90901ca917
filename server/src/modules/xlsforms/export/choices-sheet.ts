import type { SurveyDefinition } from "@cairnfield/form-engine";
import { getOrCreateValue } from "@cairnfield/form-engine/authoring";
import { z } from "zod";
import { allocateUniqueName } from "../../datasets/unique-names.ts";
import { PROPERTY_PREFIX } from "../import/choices/choice-reader.ts";
import { CHOICES_FORMAT, isMediaHeader, parseHeader } from "../import/sheets/headers.ts";
import {
  assertTrimmed,
  buildSheet,
  listTextCells,
  listTextHeaders,
  type OutputRow,
  type OutputSheet,
} from "./output-sheet.ts";

/** A name with a dot would be read as a file's. */
const LIST_NAME_PATTERN = /^[^\s.$]+$/;

function isListName(id: string): boolean {
  return LIST_NAME_PATTERN.test(id) && !z.uuid().safeParse(id).success;
}

/** A list keeps a readable id. One with a generated id is named after the first question that uses it. */
export function nameChoiceLists({ choiceLists, questions }: SurveyDefinition): Map<string, string> {
  const listIds = choiceLists.map(({ id }) => id);
  const usedNames = new Set(listIds.filter(isListName));
  const questionNamesByListId = new Map(
    questions.toReversed().map(({ choiceListId, name }) => [choiceListId, name]),
  );
  return new Map(
    listIds.map((id) => {
      const questionName = questionNamesByListId.get(id) ?? "";
      return [
        id,
        isListName(id) ? id : allocateUniqueName(isListName(questionName) ? questionName : "list", usedNames),
      ];
    }),
  );
}

function getPropertyHeader(name: string): string {
  const { field, isFallback } = parseHeader(name, CHOICES_FORMAT);
  const isReserved =
    (field !== undefined && !isFallback) || isMediaHeader(name) || name.startsWith(PROPERTY_PREFIX);
  return isReserved ? PROPERTY_PREFIX + name : name;
}

export function buildChoicesSheet(
  { choiceLists, languages }: SurveyDefinition,
  listNamesById: Map<string, string>,
): OutputSheet {
  const headersByProperty = new Map<string, string>();
  const rows = choiceLists.flatMap(({ id, items }) => {
    const listName = listNamesById.get(id) ?? id;
    const description = `choice list "${listName}"`;
    return items.map(({ value, labels, properties = {} }): OutputRow => {
      const propertyCells = Object.entries(properties).map(([name, text]): [string, string] => [
        getOrCreateValue(headersByProperty, name, () => getPropertyHeader(name)),
        assertTrimmed(text, description),
      ]);
      return new Map([
        ["list_name", listName],
        ["name", assertTrimmed(value, description)],
        ...listTextCells("label", languages, labels),
        ...propertyCells,
      ]);
    });
  });
  return buildSheet(
    "choices",
    ["list_name", "name", ...listTextHeaders("label", languages)],
    [...headersByProperty.values()],
    rows,
  );
}
