import { buildChoiceList, buildDefinition } from "./survey-builder";

export const ROAD_DEFECTS = buildDefinition({
  title: "Road defects",
  responseTitle: "${street}",
  quickCaptureFieldId: "defect_type",
  questions: [
    {
      name: "location",
      type: "geopoint",
      required: true,
      labels: { en: "Where is the defect?" },
      hints: { en: "Stay on the pavement, and move the point on the map if you need to." },
    },
    {
      name: "defect_type",
      type: "select_one",
      choiceListId: "defect_type",
      required: true,
      labels: { en: "What kind of defect is it?" },
    },
    {
      name: "pothole",
      type: "group",
      appearance: "field-list",
      relevant: "${defect_type} = 'pothole'",
      labels: {},
    },
    {
      name: "depth",
      type: "integer",
      parentGroupId: "pothole",
      constraint: ". > 0 and . <= 500",
      labels: { en: "Depth at the deepest point (mm)" },
      constraintMsg: { en: "Depth must be from 1 to 500 mm." },
    },
    {
      name: "repair_days",
      type: "calculate",
      parentGroupId: "pothole",
      relevant: "${depth} > 0",
      calculation: "if(${depth} >= 40, 2, 28)",
      labels: { en: "Days allowed for repair" },
    },
    { name: "report", type: "group", appearance: "field-list", labels: {} },
    {
      name: "street",
      type: "text",
      parentGroupId: "report",
      labels: { en: "Street or landmark" },
      hints: { en: "For example, the nearest house number." },
    },
    { name: "defect_photo", type: "photo", parentGroupId: "report", labels: { en: "Photo of the defect" } },
    {
      name: "remarks",
      type: "text",
      parentGroupId: "report",
      appearance: "multiline",
      labels: { en: "Notes for the repair team" },
    },
  ],
  choiceLists: [
    buildChoiceList("defect_type", {
      pothole: { en: "Pothole" },
      crack: { en: "Crack" },
      drain: { en: "Blocked drain" },
      sign: { en: "Damaged sign" },
      debris: { en: "Debris" },
      marking: { en: "Faded marking" },
    }),
  ],
});
