import type { Schemas } from "@/dev/fake-server/messages";

/** The tile at level 17 that holds the town centre. */
const TOWN_TILE = "17/64049/42858";

export function findLayer({ layers }: Schemas["SurveyMap"], layerTitle: string) {
  return layers.find(({ title }) => title === layerTitle);
}

export function getTilePath(surveyMap: Schemas["SurveyMap"], layerTitle: string, address = TOWN_TILE) {
  return `/layers/${findLayer(surveyMap, layerTitle).id}/tiles/${address}`;
}
