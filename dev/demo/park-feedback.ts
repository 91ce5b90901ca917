import { buildChoiceList, buildDefinition, YES_NO_CHOICES } from "./survey-builder";

const AREAS_BY_PARK = {
  millmead: {
    playground: "Playground",
    pond: "Mill pond",
    bandstand: "Bandstand and lawns",
    toilets: "Toilets",
  },
  priory: { pitches: "Sports pitches", ruins: "Priory ruins", orchard: "Community orchard" },
  beacon: { viewpoint: "Viewpoint", skate_ramp: "Skate ramp" },
  gull_point: { coast_path: "Coast path", dunes: "Dunes", car_park: "Car park" },
};

export const PARK_FEEDBACK = buildDefinition({
  title: "Park feedback",
  questions: [
    {
      name: "park",
      type: "select_one",
      choiceListId: "park",
      appearance: "quick",
      required: true,
      labels: { en: "Which park did you visit?" },
      hints: { en: "This takes about two minutes and helps us plan next year's work." },
    },
    { name: "visit", type: "group", appearance: "field-list", labels: { en: "Your visit to ${park}" } },
    {
      name: "visit_date",
      type: "date",
      parentGroupId: "visit",
      required: true,
      defaultValue: "today()",
      constraint: ". <= today()",
      labels: { en: "Day" },
      constraintMsg: { en: "Choose today or an earlier day." },
    },
    { name: "arrival_time", type: "time", parentGroupId: "visit", labels: { en: "Time you arrived" } },
    {
      name: "overall_rating",
      type: "range",
      parentGroupId: "visit",
      appearance: "rating",
      range: { start: 1, end: 5, step: 1 },
      required: true,
      labels: { en: "How was it overall?" },
    },
    {
      name: "has_problem",
      type: "select_one",
      choiceListId: "yes_no",
      appearance: "quick",
      labels: { en: "Did you see anything that needs fixing?" },
    },
    {
      name: "problem",
      type: "group",
      appearance: "field-list",
      relevant: "${has_problem} = 'yes'",
      labels: {},
    },
    {
      name: "area",
      type: "select_one",
      parentGroupId: "problem",
      choiceListId: "area",
      choiceFilter: "park = ${park}",
      appearance: "minimal",
      required: true,
      labels: { en: "Where in ${park}?" },
    },
    {
      name: "location",
      type: "geopoint",
      parentGroupId: "problem",
      labels: { en: "The exact spot" },
      hints: { en: "This helps our team to find it." },
    },
    {
      name: "problem_photo",
      type: "photo",
      parentGroupId: "problem",
      labels: { en: "A photo of it" },
      hints: { en: "Please keep people out of the picture." },
    },
    {
      name: "suggestion",
      type: "text",
      appearance: "multiline",
      labels: { en: "What would make the park better?" },
    },
  ],
  choiceLists: [
    YES_NO_CHOICES,
    buildChoiceList("park", {
      millmead: { en: "Millmead Park" },
      priory: { en: "Priory Fields" },
      beacon: { en: "Beacon Green" },
      gull_point: { en: "Gull Point Common" },
    }),
    {
      id: "area",
      items: Object.entries(AREAS_BY_PARK).flatMap(([park, areas]) =>
        Object.entries(areas).map(([value, en]) => ({ value, labels: { en }, properties: { park } })),
      ),
    },
  ],
});
