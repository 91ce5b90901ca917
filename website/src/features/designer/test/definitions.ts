import { surveyDefinitionSchema, type Question, type SurveyDefinition } from "@cairnfield/form-engine";
import { getOutline, linkQuestions } from "../edits/outline";

/**
 * Builds a survey from lines such as "  age:integer", where two spaces are one level and the type defaults to
 * text. A question's id and English label are its name.
 */
export function buildSurvey(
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
  const choiceLists = questions
    .filter(({ id, choiceListId }) => choiceListId === id)
    .map(({ id }) => ({ id, items: [{ value: "yes", labels: { en: "Yes" } }] }));
  return { title: "Trees", defaultLang: "en", languages: ["en", "es"], questions, choiceLists };
}

/** The questions' names in order, indented by two spaces for each level. */
export function listIndentedNames(definition: SurveyDefinition): string[] {
  return getOutline(definition).nodes.map(({ question, depth }) => "  ".repeat(depth) + question.name);
}
