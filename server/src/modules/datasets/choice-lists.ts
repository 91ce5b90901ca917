import { getGenericText, getQuestion, type Choice, type CompiledSurvey } from "@cairnfield/form-engine";
import type { DatasetChoice } from "./dataset.ts";

/** A value has several labels when a cascade repeats it under different parents. */
type LabelsByValue = ReadonlyMap<string, string[]>;

const NO_LABELS: LabelsByValue = new Map();

/** Keyed by a version's list and then by language, so that its questions and all requests share one map. */
const labelMapCache = new WeakMap<readonly Choice[], Map<string, LabelsByValue>>();

function buildLabelsByValue(
  survey: CompiledSurvey,
  choices: readonly Choice[],
  language: string,
): LabelsByValue {
  const labelsByValue = new Map<string, string[]>();
  for (const { value, labels } of choices) {
    const label = getGenericText(survey, labels, language) || value;
    const earlierLabels = labelsByValue.get(value);
    if (!earlierLabels) labelsByValue.set(value, [label]);
    else if (!earlierLabels.includes(label)) earlierLabels.push(label);
  }
  return labelsByValue;
}

export function getLabelsByValue(
  survey: CompiledSurvey,
  questionName: string,
  language: string,
): LabelsByValue {
  const { choiceListId } = getQuestion(survey, questionName);
  const choices = choiceListId === undefined ? undefined : survey.choiceListsById.get(choiceListId)?.rows;
  if (!choices) return NO_LABELS;
  const labelMapsByLanguage = labelMapCache.get(choices) ?? new Map<string, LabelsByValue>();
  const labelsByValue = labelMapsByLanguage.get(language) ?? buildLabelsByValue(survey, choices, language);
  labelMapCache.set(choices, labelMapsByLanguage.set(language, labelsByValue));
  return labelsByValue;
}

/** `surveys` is newest first. */
export function mergeChoices(
  surveys: CompiledSurvey[],
  questionName: string,
  language: string,
): DatasetChoice[] {
  const choicesByValue = new Map<string, DatasetChoice>();
  for (const survey of surveys) {
    for (const [value, labels] of getLabelsByValue(survey, questionName, language)) {
      if (!choicesByValue.has(value)) choicesByValue.set(value, { value, label: labels.join(" / ") });
    }
  }
  return [...choicesByValue.values()];
}
