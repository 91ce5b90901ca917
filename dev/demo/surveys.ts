import { PARK_FEEDBACK } from "./park-feedback";
import { ROAD_DEFECTS } from "./road-defects";
import { STREET_TREE_INVENTORY } from "./street-tree-inventory";
import { WATER_POINT_INSPECTION } from "./water-point-inspection";

/** Each is shared with `DEMO_FIELD_WORKER`. */
export const DEMO_SURVEYS = [
  { definition: STREET_TREE_INVENTORY, settings: { allowEdit: true } },
  { definition: WATER_POINT_INSPECTION, settings: {} },
  { definition: ROAD_DEFECTS, settings: {} },
  { definition: PARK_FEEDBACK, settings: { access: "public" } },
] as const;
