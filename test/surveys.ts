import {
  buildChoiceList,
  YES_NO_CHOICES,
  type QuestionOutline,
  type SurveyOutline,
} from "@/dev/demo/survey-builder";

const SITE_NAME: QuestionOutline = {
  name: "site_name",
  type: "text",
  required: true,
  labels: { en: "Site name" },
};
export const REMARKS: QuestionOutline = { name: "remarks", type: "text", labels: { en: "Remarks" } };

export function groupOnOnePage(questions: QuestionOutline[]): QuestionOutline[] {
  return [
    { name: "page", type: "group", appearance: "field-list", labels: {} },
    ...questions.map((question) => ({ ...question, parentGroupId: "page" })),
  ];
}

export const ONE_QUESTION_SURVEY: SurveyOutline = { questions: [SITE_NAME] };

export const TWO_PAGE_SURVEY: SurveyOutline = { questions: [SITE_NAME, REMARKS] };

export const SKIP_LOGIC_SURVEY: SurveyOutline = {
  choiceLists: [YES_NO_CHOICES],
  questions: groupOnOnePage([
    { name: "is_damaged", type: "select_one", choiceListId: "yes_no", labels: { en: "Is it damaged?" } },
    {
      name: "damage",
      type: "text",
      relevant: "${is_damaged} = 'yes'",
      labels: { en: "Describe the damage" },
    },
  ]),
};

export const AREA_SURVEY: SurveyOutline = {
  questions: groupOnOnePage([
    { name: "length", type: "decimal", labels: { en: "Length" } },
    { name: "width", type: "decimal", labels: { en: "Width" } },
    { name: "area", type: "calculate", calculation: "${length} * ${width}", labels: { en: "Area" } },
  ]),
};

export const AGE_SURVEY: SurveyOutline = {
  questions: [
    {
      name: "age",
      type: "integer",
      labels: { en: "Age" },
      constraint: ". < 120",
      constraintMsg: { en: "Age must be less than 120." },
    },
    REMARKS,
  ],
};

export const AGE_CHECK: QuestionOutline = {
  name: "age_check",
  type: "note",
  blocking: true,
  relevant: "${years_here} > ${age}",
  labels: {
    en: "Nobody can have lived here for longer than their age of **${age}**. Go back and correct one of the two.",
  },
};

export const AGE_QUESTIONS: QuestionOutline[] = [
  { name: "age", type: "integer", defaultValue: "30", labels: { en: "Age" } },
  { name: "years_here", type: "integer", labels: { en: "Years at this address" } },
];

export const BLOCKING_NOTE_SURVEY: SurveyOutline = {
  questions: [...groupOnOnePage(AGE_QUESTIONS), AGE_CHECK, REMARKS],
};

export const BILINGUAL_SURVEY: SurveyOutline = {
  languages: ["en", "es"],
  questions: groupOnOnePage([{ ...SITE_NAME, labels: { en: "Site name", es: "Nombre del sitio" } }, REMARKS]),
};

export const ARABIC_SURVEY: SurveyOutline = {
  languages: ["ar"],
  defaultLang: "ar",
  choiceLists: [buildChoiceList("yes_no", { yes: { ar: "نعم" }, no: { ar: "لا" } })],
  questions: groupOnOnePage([
    { name: "site_name", type: "text", required: true, labels: { ar: "ما اسم الموقع؟" } },
    { name: "has_gps", type: "select_one", choiceListId: "yes_no", labels: { ar: "GPS متوفر في الموقع؟" } },
  ]),
};

export const MEDIA_SURVEY: SurveyOutline = {
  questions: groupOnOnePage([
    { name: "site_photo", type: "photo", labels: { en: "Site photo" } },
    { name: "voice_note", type: "audio", labels: { en: "Voice note" } },
    { name: "signature", type: "signature", labels: { en: "Signature" } },
  ]),
};

export const SITE_MEDIA_SURVEY: SurveyOutline = {
  questions: [{ ...SITE_NAME, required: false }, ...MEDIA_SURVEY.questions],
};

export const BARCODE_SURVEY: SurveyOutline = {
  questions: [{ name: "tag", type: "barcode", labels: { en: "Tag" } }],
};

export const REPEAT_TABLE_SURVEY: SurveyOutline = {
  questions: [
    { name: "stems", type: "repeat", appearance: "table", labels: { en: "Stems" } },
    {
      name: "diameter",
      type: "integer",
      parentRepeatId: "stems",
      required: true,
      labels: { en: "Diameter" },
    },
  ],
};

const SITE_LOCATION: QuestionOutline = {
  name: "site_location",
  type: "geopoint",
  required: true,
  labels: { en: "Site location" },
};
const DEFECT_TYPE: QuestionOutline = {
  name: "defect",
  type: "select_one",
  choiceListId: "defects",
  required: true,
  labels: { en: "Defect" },
};

export const LOCATION_SURVEY: SurveyOutline = { questions: [SITE_LOCATION] };

/** Has no geopoint question, so a capture's fix is only its geometry. */
export const QUICK_CAPTURE_SURVEY: SurveyOutline = {
  quickCaptureFieldId: "defect",
  choiceLists: [buildChoiceList("defects", { pothole: { en: "Pothole" }, crack: { en: "Crack" } })],
  questions: groupOnOnePage([DEFECT_TYPE, { ...SITE_NAME, required: false }]),
};

export function buildLocatedCaptureSurvey(geopointOverrides: Partial<QuestionOutline> = {}): SurveyOutline {
  return { ...QUICK_CAPTURE_SURVEY, questions: [DEFECT_TYPE, { ...SITE_LOCATION, ...geopointOverrides }] };
}
