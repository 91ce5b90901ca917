import { geopointSchema, type Answers, type Geopoint } from "../answers/schema.ts";
import type { CompiledSurvey } from "../survey/compiled-survey.ts";
import { getOwnValue } from "../utils/collections.ts";

/** A response's geometry: its first answered geopoint outside every repeat, in form order. A hidden one comes last. */
export function findFirstGeopoint(survey: CompiledSurvey, answers: Answers): Geopoint | undefined {
  const questions = survey.rootQuestions.filter(({ definition }) => definition.type === "geopoint");
  for (const { name } of questions.sort(
    (first, second) => Number(first.isHidden) - Number(second.isHidden),
  )) {
    const geopoint = geopointSchema.safeParse(getOwnValue(answers, name)).data;
    if (geopoint) return geopoint;
  }
  return undefined;
}
