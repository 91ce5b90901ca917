import type { SurveyDefinition } from "@cairnfield/form-engine";

export type TextDirection = "ltr" | "rtl";

// Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms.
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const RIGHT_TO_LEFT_MARK = "\u200F";
const SAMPLED_QUESTION_COUNT = 100;

/** Judged by the labels, because a language can have any name and some are written in either direction. */
export function getLanguageDirection({ questions }: SurveyDefinition, language: string): TextDirection {
  const labels = questions
    .slice(0, SAMPLED_QUESTION_COUNT)
    .flatMap((question) => question.labels[language] || []);
  const rightToLeftLabels = labels.filter((label) => RIGHT_TO_LEFT_CHARACTER.test(label));
  return rightToLeftLabels.length > labels.length / 2 ? "rtl" : "ltr";
}

/**
 * The prefix that gives `text` its reading order. Both platforms take the order from the first letter, which
 * is wrong for an Arabic label that starts with "GPS". An untranslated English label needs no prefix.
 */
export function getDirectionMark(text: string, direction: TextDirection): string {
  return direction === "rtl" && RIGHT_TO_LEFT_CHARACTER.test(text) ? RIGHT_TO_LEFT_MARK : "";
}
