/** A header's meaning: its standard XLSForm name, and a text column's language as the author wrote it. */
export interface HeaderMeaning {
  field?: string;
  language?: string;
  /** An ordinary word, such as "value", that has this meaning only when no other column has. */
  isFallback?: boolean;
}

export interface SheetFormat {
  /** The header is the first row that has all of these, or any known field when this is empty. */
  requiredFields: string[];
  fieldsByKey: Map<string, string>;
}

const TEXT_FIELDS = ["label", "hint", "constraint_message", "required_message"];
/** The survey columns whose loss would change the data. */
export const DATA_FIELDS = [
  "required",
  "relevant",
  "constraint",
  "calculation",
  "trigger",
  "default",
  "choice_filter",
  "repeat_count",
  "read_only",
  "parameters",
];
const FALLBACK_KEYS = ["caption", "command", "count", "tag", "value"];
/** As in `bind::jr:constraintMsg::English`. */
const MAX_FIELD_SEGMENT_COUNT = 3;

/** Ignores letter case, character width, spacing, invisible characters, and whether words are joined by "_" or "-". */
export function toLookupKey(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s_\-\p{Cf}]/gu, "");
}

function defineFormat(requiredFields: string[], aliasesByField: Record<string, string[]>): SheetFormat {
  const entries = Object.entries(aliasesByField).flatMap(([field, aliases]) =>
    [field, ...aliases].map((header): [string, string] => [toLookupKey(header), field]),
  );
  return { requiredFields, fieldsByKey: new Map(entries) };
}

export const SURVEY_FORMAT = defineFormat(["type", "name"], {
  type: ["command"],
  name: ["tag", "value"],
  label: ["caption"],
  hint: [],
  appearance: ["body:appearance", "control:appearance"],
  required: ["bind:required"],
  required_message: ["requiredMsg", "jr:requiredMsg", "bind:jr:requiredMsg"],
  relevant: ["relevance", "bind:relevant"],
  constraint: ["bind:constraint"],
  constraint_message: ["constraining_message", "constraintMsg", "jr:constraintMsg", "bind:jr:constraintMsg"],
  default: [],
  calculation: ["calculate", "bind:calculate"],
  trigger: [],
  read_only: ["bind:readonly"],
  choice_filter: [],
  repeat_count: ["count", "jr:count", "body:jr:count", "control:jr:count"],
  parameters: [],
  disabled: [],
  save_to: ["bind:entities:saveto"],
  "bind:esri:fieldLength": [],
  "bind:esri:fieldType": [],
  "body:esri:inputMask": [],
  "body:esri:visible": [],
});

const CHOICE_ALIASES = { name: ["value"], label: ["caption"] };
export const CHOICES_FORMAT = defineFormat(["list_name", "name"], { list_name: [], ...CHOICE_ALIASES });
export const CHOICE_FILE_FORMAT = defineFormat([], CHOICE_ALIASES);
/** For `pulldata()`, to which no header has a meaning. */
export const DATA_FILE_FORMAT = defineFormat([], {});

export const SETTINGS_FORMAT = defineFormat([], {
  form_title: ["title", "set_form_title"],
  form_id: ["id", "id_string", "set_form_id"],
  version: [],
  default_language: [],
  languages: [],
  instance_name: [],
  quick_capture: [],
  public_key: [],
  style: [],
  allow_choice_duplicates: [],
  clean_text_values: [],
  namespaces: [],
});

/** Reads `label::English (en)`, `Label : en` and `constraint message` alike. An unknown header has no field. */
export function parseHeader(header: string, { fieldsByKey }: SheetFormat): HeaderMeaning {
  const segments = header.split(/[:：]+/).map((segment) => segment.trim());
  for (let count = Math.min(segments.length, MAX_FIELD_SEGMENT_COUNT); count > 0; count--) {
    const key = toLookupKey(segments.slice(0, count).join(":"));
    const field = fieldsByKey.get(key);
    const language = segments.slice(count).join(":");
    if (field === undefined || (language !== "" && !TEXT_FIELDS.includes(field))) continue;
    return { field, language: language || undefined, isFallback: FALLBACK_KEYS.includes(key) };
  }
  return {};
}

export function isTextField(field: string | undefined): boolean {
  return TEXT_FIELDS.includes(field ?? "");
}

export function isMediaHeader(header: string): boolean {
  return /^(?:media\s*:+\s*)?(?:big-image|image|audio|video)\s*(?::|$)/i.test(header);
}
