import { surveyDefinitionSchema, type Question, type SurveyDefinition } from "@cairnfield/form-engine";
import { getOutline, linkQuestions } from "~/features/designer/edits/outline";
import { buildChoice, buildSurvey } from "./survey-builder";

/**
 * Builds a survey from lines such as "  age:integer", where two spaces are one level and the type defaults to
 * text. A question's id and English label are its name.
 */
export function buildIndentedSurvey(
  lines: string[],
  fieldsByName: Record<string, Partial<Question>> = {},
): SurveyDefinition {
  const entries = lines.map((line) => {
    const [name = "", typeName = "text"] = line.trim().split(":");
    const type = surveyDefinitionSchema.shape.questions.element.shape.type.parse(typeName);
    const choiceListId = type.startsWith("select_") ? name : undefined;
    const question = {
      id: name,
      name,
      type,
      order: 0,
      labels: { en: name },
      choiceListId,
      ...fieldsByName[name],
    };
    return { question, depth: line.search(/\S/) / 2 };
  });
  const questions = linkQuestions(entries);
  const listIds = questions.filter(({ id, choiceListId }) => choiceListId === id).map(({ id }) => id);
  return buildSurvey(questions, Object.fromEntries(listIds.map((id) => [id, [buildChoice("yes", "Yes")]])));
}

/** The questions' names in order, indented by two spaces for each level. */
export function listIndentedNames(definition: SurveyDefinition): string[] {
  return getOutline(definition).nodes.map(({ question, depth }) => "  ".repeat(depth) + question.name);
}
