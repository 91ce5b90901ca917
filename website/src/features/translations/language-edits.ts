import type { LocalizedText, SurveyDefinition } from "@cairnfield/form-engine";
import { findTexts, QUESTION_TEXT_FIELDS, type TextEntry } from "@cairnfield/form-engine/authoring";
import { produce } from "immer";

function mapTexts(
  definition: SurveyDefinition,
  convertTexts: (texts: LocalizedText) => LocalizedText,
): SurveyDefinition {
  const questions = definition.questions.map((question) => {
    const converted = { ...question };
    for (const field of QUESTION_TEXT_FIELDS) {
      const texts = question[field];
      if (texts) converted[field] = convertTexts(texts);
    }
    return converted;
  });
  const choiceLists = definition.choiceLists.map((list) => ({
    ...list,
    items: list.items.map((choice) => ({ ...choice, labels: convertTexts(choice.labels) })),
  }));
  return { ...definition, questions, choiceLists };
}

export function addLanguage(definition: SurveyDefinition, language: string): SurveyDefinition {
  return { ...definition, languages: [...definition.languages, language] };
}

/** `language` must not be the default. */
export function removeLanguage(definition: SurveyDefinition, language: string): SurveyDefinition {
  return {
    ...mapTexts(definition, (texts) =>
      Object.fromEntries(Object.entries(texts).filter(([key]) => key !== language)),
    ),
    languages: definition.languages.filter((other) => other !== language),
  };
}

/** Other languages fall back to the default, so its gaps are filled from the previous default. */
export function setDefaultLanguage(definition: SurveyDefinition, language: string): SurveyDefinition {
  function fillMissingText(texts: LocalizedText): LocalizedText {
    const previousText = texts[definition.defaultLang];
    return texts[language]?.trim() || !previousText ? texts : { ...texts, [language]: previousText };
  }
  return { ...mapTexts(definition, fillMissingText), defaultLang: language };
}

export function setText(
  definition: SurveyDefinition,
  entry: TextEntry,
  language: string,
  text: string,
): SurveyDefinition {
  return produce(definition, (draft) => {
    const texts = findTexts(draft, entry);
    if (texts) texts[language] = text;
  });
}
