import { geopointSchema, type Answers, type Geopoint } from "../answers/schema.ts";
import type { CompiledSurvey } from "../survey/compiled-survey.ts";
import { getOwnValue } from "../utils/collections.ts";

/** A response's geometry: its first answered geopoint outside every repeat, in form order. */
export function findFirstGeopoint(survey: CompiledSurvey, answers: Answers): Geopoint | undefined {
  for (const { name, definition } of survey.rootQuestions) {
    if (definition.type !== "geopoint") continue;
    const geopoint = geopointSchema.safeParse(getOwnValue(answers, name)).data;
    if (geopoint) return geopoint;
  }
  return undefined;
}
