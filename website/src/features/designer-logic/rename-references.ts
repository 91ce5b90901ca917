import type { ChoiceList, LocalizedText, Question, SurveyDefinition } from "@cairnfield/form-engine";
import {
  formatReference,
  getReferenceName,
  QUESTION_TEXT_FIELDS,
  replaceTokens,
} from "@cairnfield/form-engine/authoring";
import { mapExpressions } from "./expression-fields";
import { mapItems, setField } from "./structural-sharing";

const TEXT_REFERENCE_PATTERN = /\$\{([^{}]+)\}/g;

interface Rename {
  oldName: string;
  newName: string;
}

/** Updates the expressions and texts that refer to `oldName`. The question's own `name` is the caller's. */
export function renameReferences(
  definition: SurveyDefinition,
  oldName: string,
  newName: string,
): SurveyDefinition {
  const rename = { oldName, newName };
  const renamed = mapExpressions(definition, ({ source }) => renameInExpression(source, rename));
  const questions = mapItems(renamed.questions, (question) => renameInQuestion(question, rename));
  const choiceLists = mapItems(renamed.choiceLists, (list) => renameInChoiceList(list, rename));
  return setField(setField(renamed, "questions", questions), "choiceLists", choiceLists);
}

function renameInExpression(source: string, rename: Rename): string {
  const { oldName, newName } = rename;
  if (!source.includes(oldName)) return source;
  const openCalls: { name: string | undefined; argumentIndex: number }[] = [];
  return replaceTokens(source, (token, index, tokens) => {
    const call = openCalls.at(-1);
    if (token.text === "(") openCalls.push({ name: tokens[index - 1]?.text, argumentIndex: 0 });
    if (token.text === ")") openCalls.pop();
    if (token.text === "," && call) call.argumentIndex += 1;

    if (token.kind === "string") {
      // These arguments name a question, also when they are quoted.
      const isQuestionArgument =
        call?.name === "indexed-repeat" || (call?.name === "jr:choice-name" && call.argumentIndex === 1);
      return isQuestionArgument ? renameInText(token.text, rename) : undefined;
    }
    if (getReferenceName(token) !== oldName) return undefined;
    return token.kind === "path" ? token.text.slice(0, -oldName.length) + newName : formatReference(newName);
  });
}

function renameInText(text: string, { oldName, newName }: Rename): string {
  return text.replace(TEXT_REFERENCE_PATTERN, (reference, name: string) =>
    name.trim() === oldName ? formatReference(newName) : reference,
  );
}

function renameInTexts(texts: LocalizedText, rename: Rename): LocalizedText {
  return Object.entries(texts).reduce(
    (result, [language, text]) =>
      text.includes("${") ? setField(result, language, renameInText(text, rename)) : result,
    texts,
  );
}

function renameInQuestion(question: Question, rename: Rename): Question {
  return QUESTION_TEXT_FIELDS.reduce((result, field) => {
    const texts = question[field];
    return texts ? setField(result, field, renameInTexts(texts, rename)) : result;
  }, question);
}

function renameInChoiceList(list: ChoiceList, rename: Rename): ChoiceList {
  const items = mapItems(list.items, (choice) =>
    setField(choice, "labels", renameInTexts(choice.labels, rename)),
  );
  return setField(list, "items", items);
}
