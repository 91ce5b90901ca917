import type { ChoiceList, Question, SurveyDefinition } from "@cairnfield/form-engine";
import type { IconType } from "react-icons";
import {
  IoChatbubblesOutline,
  IoDocumentOutline,
  IoFlashOutline,
  IoHomeOutline,
  IoSearchOutline,
} from "react-icons/io5";

type TemplateQuestion = Omit<Question, "id" | "order" | "labels" | "constraintMsg"> & {
  label: string;
  constraintMessage?: string;
  /** Labels by stored value. */
  choices?: Record<string, string>;
};

export interface SurveyTemplate {
  title: string;
  description: string;
  icon: IconType;
  /** In English. A question's id, and that of its choice list, is its name. */
  questions: TemplateQuestion[];
  quickCaptureFieldId?: string;
}

const YES_NO = { yes: "Yes", no: "No" };

export const BLANK_TEMPLATE: SurveyTemplate = {
  title: "Blank survey",
  description: "Start with no questions",
  icon: IoDocumentOutline,
  questions: [],
};

// prettier-ignore
export const TEMPLATES: SurveyTemplate[] = [
  BLANK_TEMPLATE,
  {
    title: "Asset inspection",
    description: "A tag, a location, a condition and any work needed",
    icon: IoSearchOutline,
    questions: [
      { name: "asset_tag", type: "barcode", label: "Asset tag", required: true },
      { name: "location", type: "geopoint", label: "Where is it?", required: true },
      { name: "inspected_on", type: "date", label: "Date of inspection", required: true, defaultValue: "today()" },
      { name: "condition", type: "select_one", label: "What condition is it in?", required: true, choices: { good: "Good", fair: "Fair", poor: "Poor", unsafe: "Unsafe" } },
      { name: "work", type: "group", label: "Work needed", appearance: "field-list", relevant: "${condition} = 'poor' or ${condition} = 'unsafe'" },
      { name: "work_description", type: "text", label: "What needs to be done?", parentGroupId: "work", required: true, appearance: "multiline" },
      { name: "photo", type: "photo", label: "Photo of the damage", parentGroupId: "work" },
      { name: "signature", type: "signature", label: "Inspector's signature" },
    ],
  },
  {
    title: "Household survey",
    description: "Consent, then a row for each person",
    icon: IoHomeOutline,
    questions: [
      { name: "consent", type: "select_one", label: "Does the household agree to take part?", required: true, choices: YES_NO },
      { name: "interview", type: "group", label: "Interview", relevant: "${consent} = 'yes'" },
      { name: "location", type: "geopoint", label: "Where is the home?", parentGroupId: "interview" },
      { name: "people", type: "repeat", label: "Who lives here?", parentGroupId: "interview", required: true, appearance: "table" },
      { name: "first_name", type: "text", label: "First name", parentRepeatId: "people", required: true },
      { name: "age", type: "integer", label: "Age in years", parentRepeatId: "people", required: true, constraint: ". >= 0 and . < 120", constraintMessage: "Enter an age from 0 to 119." },
      { name: "household_size", type: "calculate", label: "People in the household", parentGroupId: "interview", calculation: "count(${people})" },
      { name: "services", type: "select_multiple", label: "Which of these does the home have?", parentGroupId: "interview", choices: { water: "Piped water", electricity: "Electricity", toilet: "A toilet", internet: "Internet" } },
    ],
  },
  {
    title: "Quick count",
    description: "One tap records what and where",
    icon: IoFlashOutline,
    quickCaptureFieldId: "observation",
    questions: [
      { name: "observation", type: "select_one", label: "What do you see?", required: true, choices: { litter: "Litter", graffiti: "Graffiti", dumping: "Dumped waste", damage: "Damage" } },
      { name: "location", type: "geopoint", label: "Where is it?", required: true },
      { name: "photo", type: "photo", label: "Photo" },
    ],
  },
  {
    title: "Public feedback",
    description: "One short page, for a link or a poster",
    icon: IoChatbubblesOutline,
    questions: [
      { name: "feedback", type: "group", label: "", appearance: "field-list" },
      { name: "rating", type: "range", label: "How was your visit?", parentGroupId: "feedback", required: true, appearance: "rating", range: { start: 1, end: 5, step: 1 } },
      { name: "suggestion", type: "text", label: "What could be better?", parentGroupId: "feedback", appearance: "multiline" },
      { name: "wants_reply", type: "select_one", label: "Would you like a reply?", parentGroupId: "feedback", choices: YES_NO },
      { name: "email", type: "text", label: "Your e-mail address", parentGroupId: "feedback", required: true, relevant: "${wants_reply} = 'yes'" },
    ],
  },
];

function buildQuestion(
  { label, constraintMessage, choices, ...fields }: TemplateQuestion,
  order: number,
): Question {
  return {
    ...fields,
    id: fields.name,
    order,
    labels: { en: label },
    ...(constraintMessage !== undefined && { constraintMsg: { en: constraintMessage } }),
    ...(choices && { choiceListId: fields.name }),
  };
}

function buildChoiceLists({ name, choices }: TemplateQuestion): ChoiceList[] {
  if (!choices) return [];
  return [
    { id: name, items: Object.entries(choices).map(([value, label]) => ({ value, labels: { en: label } })) },
  ];
}

export function buildDefinition(
  { questions, quickCaptureFieldId }: SurveyTemplate,
  title: string,
  language: string,
): SurveyDefinition {
  return {
    title,
    defaultLang: language,
    languages: [language],
    questions: questions.map(buildQuestion),
    choiceLists: questions.flatMap(buildChoiceLists),
    quickCaptureFieldId,
  };
}
