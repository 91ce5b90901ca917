import type { Question, QuestionType } from "./schema.ts";

export function isSelectType(type: QuestionType): boolean {
  return type === "select_one" || type === "select_multiple";
}

export const NUMERIC_TYPES: readonly QuestionType[] = ["integer", "decimal", "range"];

export const ATTACHMENT_KINDS = ["photo", "audio", "signature"] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export function isAttachmentType(type: QuestionType): type is AttachmentKind {
  return type === "photo" || type === "audio" || type === "signature";
}

/** Whether a question of this type holds a value of its own. A repeat holds rows instead. */
export function isValueType(type: QuestionType): boolean {
  return type !== "note" && type !== "group" && type !== "repeat";
}

/** Whether an expression can give the answer. An attachment's id is useless without its file. */
export function isComputableType(type: QuestionType): boolean {
  return isValueType(type) && !isAttachmentType(type);
}

const INTERCHANGEABLE_TYPES: (readonly QuestionType[])[] = [NUMERIC_TYPES, ["text", "barcode"]];

/** Whether an answer to a question of one type can be an answer to a question of the other. */
export function areTypesInterchangeable(first: QuestionType, second: QuestionType): boolean {
  return (
    first === second || INTERCHANGEABLE_TYPES.some((types) => types.includes(first) && types.includes(second))
  );
}

/** `appearance` is a space-separated list, such as "quick minimal". */
export function hasAppearance(question: Question, appearance: string): boolean {
  return question.appearance?.split(/\s+/).includes(appearance) ?? false;
}
