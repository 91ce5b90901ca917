import type { Question } from "@cairnfield/form-engine";

export function hasAppearance(question: Question, appearance: string): boolean {
  return question.appearance?.split(/\s+/).includes(appearance) ?? false;
}
