import { PARK_FEEDBACK } from "./park-feedback";
import { buildRoadDefectResponses } from "./responses/road-defects";
import { buildStreetTreeResponses } from "./responses/street-trees";
import { buildWaterPointResponses } from "./responses/water-points";
import { ROAD_DEFECTS } from "./road-defects";
import { STREET_TREE_INVENTORY } from "./street-tree-inventory";
import { WATER_POINT_INSPECTION } from "./water-point-inspection";

/** Each is shared with `DEMO_FIELD_WORKER`. */
export const DEMO_SURVEYS = [
  {
    definition: STREET_TREE_INVENTORY,
    settings: { allowEdit: true },
    buildResponses: buildStreetTreeResponses,
  },
  { definition: WATER_POINT_INSPECTION, settings: {}, buildResponses: buildWaterPointResponses },
  { definition: ROAD_DEFECTS, settings: {}, buildResponses: buildRoadDefectResponses },
  { definition: PARK_FEEDBACK, settings: { access: "public" } },
] as const;
