import {
  buildChoiceList,
  YES_NO_CHOICES,
  type QuestionOutline,
  type SurveyOutline,
} from "@/dev/demo/survey-builder";

/** A question whose English label is `label`. */
export function buildQuestion(
  name: string,
  type: QuestionOutline["type"],
  label: string,
  fields: Partial<QuestionOutline> = {},
): QuestionOutline {
  return { name, type, labels: { en: label }, ...fields };
}

export function buildPage(name: string, questions: QuestionOutline[]): QuestionOutline[] {
  const group = buildQuestion(name, "group", "", { appearance: "field-list" });
  return [group, ...questions.map((question) => ({ ...question, parentGroupId: name }))];
}

export const REMARK = buildQuestion("remark", "text", "Remark");
export const PHOTO = buildQuestion("photo", "photo", "Photo");
export const LOCATION = buildQuestion("location", "geopoint", "Where were you?");

export const CHOICE_LISTS = [
  YES_NO_CHOICES,
  buildChoiceList("visit", {
    great: { en: "Great", es: "Genial" },
    good: { en: "Good", es: "Bien" },
    fair: { en: "Fair", es: "Regular" },
    poor: { en: "Poor" },
  }),
  buildChoiceList("hazards", {
    wires: { en: "Overhead wires" },
    traffic: { en: "Heavy traffic" },
    wasps: { en: "Wasps" },
  }),
  buildChoiceList(
    "villages",
    Object.fromEntries(Array.from({ length: 500 }, (_, index) => [`v${index}`, { en: `Village ${index}` }])),
  ),
];

export const TYPED_QUESTIONS = buildPage("typed", [
  buildQuestion("intro", "note", "Measure the pit **at ground level**."),
  buildQuestion("notes", "text", "Notes", { appearance: "multiline" }),
  buildQuestion("length", "integer", "Length", { required: true }),
  buildQuestion("width", "decimal", "Width", {
    constraint: ". < 120",
    constraintMsg: { en: "Width must be less than 120." },
  }),
  buildQuestion("area", "calculate", "Area", { calculation: "${length} * ${width}" }),
  buildQuestion("day", "date", "Day"),
  buildQuestion("arrival", "time", "Arrival"),
  buildQuestion("departure", "datetime", "Departure"),
  buildQuestion("tag", "barcode", "Tag"),
]);

export const CHOSEN_QUESTIONS = buildPage("chosen", [
  buildQuestion("visit", "select_one", "How was your visit?", { choiceListId: "visit" }),
  buildQuestion("hazards", "select_multiple", "Hazards", { choiceListId: "hazards" }),
  buildQuestion("village", "select_one", "Village", { choiceListId: "villages" }),
  buildQuestion("neighbours", "select_multiple", "Neighbours", { choiceListId: "villages" }),
  buildQuestion("stars", "range", "Stars", { appearance: "rating", range: { start: 1, end: 5, step: 1 } }),
  buildQuestion("shade", "range", "Shade", { range: { start: 0, end: 100, step: 10 } }),
]);

export const MEDIA_QUESTIONS = buildPage("media", [
  PHOTO,
  buildQuestion("voice", "audio", "Voice note"),
  buildQuestion("signature", "signature", "Signature"),
]);

export const STEM_QUESTIONS = [
  buildQuestion("stems", "repeat", "Measure each stem", { appearance: "table" }),
  buildQuestion("diameter", "integer", "Diameter", { parentRepeatId: "stems", required: true }),
  buildQuestion("wounds", "repeat", "Wounds", { parentRepeatId: "stems" }),
  buildQuestion("cause", "text", "Cause", { parentRepeatId: "wounds" }),
];

export const ARABIC_FORM: SurveyOutline = {
  languages: ["en", "ar"],
  questions: buildPage("page", [
    { name: "name", type: "text", required: true, labels: { en: "Name", ar: "ما اسمك؟" } },
    { name: "has_gps", type: "select_one", choiceListId: "yes_no", labels: { en: "GPS?", ar: "GPS متوفر؟" } },
  ]),
};
