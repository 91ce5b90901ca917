import type { Question, QuestionType } from "@cairnfield/form-engine";
import { quoteExcerpt } from "../issue-log.ts";
import { toLookupKey } from "../sheets/headers.ts";
import { findSimilarWord } from "../similar-words.ts";

interface PlainType {
  kind: "plain";
  type: QuestionType;
  /** Applies where the row has no such cell. */
  preset?: Pick<Question, "defaultValue" | "calculation" | "constraint" | "appearance">;
  warning?: string;
  /** For a type that XLSForm does not show, and so has no label. */
  label?: string;
}

export interface SelectType {
  kind: "select";
  type: "select_one" | "select_multiple";
  source: "choices" | "external_choices" | "file";
  listName: string;
  hasOtherChoice: boolean;
}

/** What a `type` cell means. */
export type RowType =
  | PlainType
  | SelectType
  | { kind: "acknowledge" }
  /** `blockName` is "group", "repeat" or an unsupported one, such as "loop". */
  | { kind: "begin" | "end"; blockName: string }
  | { kind: "ignored"; warning: string }
  | { kind: "unsupported"; cause: string };

export const EMPTY_TEXT = "''";

/** The metadata types, which become calculates with no label. */
export const METADATA_PRESETS = {
  start: { defaultValue: "now()" },
  end: { calculation: "now()" },
  today: { defaultValue: "today()" },
  username: { defaultValue: "property('username')" },
  deviceid: { defaultValue: "property('deviceid')" },
} satisfies Record<string, PlainType["preset"]>;

function definePlain(type: QuestionType, preset?: PlainType["preset"], warning?: string): PlainType {
  return { kind: "plain", type, preset, warning };
}

function defineCount(maxValue: number): PlainType {
  return definePlain("integer", { constraint: `. >= 0 and . <= ${maxValue}` });
}

const TYPES_BY_NAMES: [string[], RowType][] = [
  [["text", "string"], definePlain("text")],
  [["tel"], definePlain("text", { appearance: "numbers" })],
  [["integer", "int"], definePlain("integer")],
  [["decimal"], definePlain("decimal")],
  [["range"], definePlain("range")],
  [["date"], definePlain("date")],
  [["time"], definePlain("time")],
  [["dateTime"], definePlain("datetime")],
  [["geopoint", "gps", "location"], definePlain("geopoint")],
  [["image", "photo", "picture"], definePlain("photo")],
  [["signature"], definePlain("signature")],
  [["audio"], definePlain("audio")],
  [["barcode"], definePlain("barcode")],
  [["note"], definePlain("note")],
  [["calculate", "hidden"], definePlain("calculate")],
  [["acknowledge", "trigger"], { kind: "acknowledge" }],
  [["percentage"], defineCount(100)],
  [["number of days in last month"], defineCount(31)],
  [["number of days in last six months"], defineCount(183)],
  [["number of days in last year"], defineCount(365)],
  [["start", "start time"], definePlain("calculate", METADATA_PRESETS.start)],
  [["end", "end time"], definePlain("calculate", METADATA_PRESETS.end)],
  [["today"], definePlain("calculate", METADATA_PRESETS.today)],
  [["username", "email"], definePlain("calculate", METADATA_PRESETS.username)],
  [["deviceid", "imei"], definePlain("calculate", METADATA_PRESETS.deviceid)],
  [
    ["phonenumber", "simserial", "sim id", "subscriberid"],
    definePlain(
      "calculate",
      { defaultValue: EMPTY_TEXT },
      "The app does not read the SIM card, so this stays empty.",
    ),
  ],
  [
    ["start-geopoint"],
    {
      kind: "plain",
      type: "geopoint",
      label: "Starting location",
      warning: "The app takes no location in the background, so start-geopoint is asked as a question.",
    },
  ],
  [
    ["audit"],
    { kind: "ignored", warning: "The app keeps no audit log of each answer, so the audit row is ignored." },
  ],
  [
    ["set form title", "set form id"],
    { kind: "ignored", warning: "The row is ignored: the form’s title comes from the settings sheet." },
  ],
  [["csv-external"], { kind: "ignored", warning: "pulldata() needs no csv-external row, so it is ignored." }],
];
const TYPES_BY_KEY = new Map(
  TYPES_BY_NAMES.flatMap(([names, type]) =>
    names.map((name): [string, RowType] => [toLookupKey(name), type]),
  ),
);
const PHONE_NUMBER_INPUT = definePlain("text", {
  constraint: String.raw`regex(., '\d*')`,
  appearance: "numbers",
});

const UNSUPPORTED_TYPE_PATTERN =
  /^(?:geotrace|geoshape|video|file|rank|osm|xml-external|background-audio|background-geopoint)\b/i;
const BLOCK_PATTERN = /^(begin|end)[ _-]?(group|repeat|lgroup|looped group|loop|score|rank|kobomatrix)\b/i;
const SELECT_PATTERN =
  /^select[ _-]?(?<quantity>one|1|multiple|all that apply)(?<source>[ _]from[ _]file|[ _]external)?(?: from| using)? (?<listName>.+?)(?<other> or[ _]other| or specify other)?$/i;

/** As in "add text prompt", "q text", "get start time" and "uri:deviceid". */
function removeLegacyAffixes(text: string): string {
  const typeText = text.replace(/^(?:add |q |get |uri:)/i, "");
  return /^add /i.test(text) ? typeText.replace(/ prompt(?= using|$)/i, "") : typeText;
}

function parseSelectType(text: string): RowType | undefined {
  const { quantity = "", source = "", listName, other } = SELECT_PATTERN.exec(text)?.groups ?? {};
  if (listName === undefined) return undefined;
  if (listName.startsWith("${")) {
    return {
      kind: "unsupported",
      cause: `${quoteExcerpt(text)} takes its choices from a repeat’s answers, which is not supported.`,
    };
  }
  const isFile = /file$/i.test(source) || /\.(?:csv|xml|geojson)$/i.test(listName);
  if (isFile && /\.(?:xml|geojson)$/i.test(listName)) {
    return {
      kind: "unsupported",
      cause: `${quoteExcerpt(text)} is not supported: choices can come only from a CSV file.`,
    };
  }
  return {
    kind: "select",
    type: /^(?:one|1)$/i.test(quantity) ? "select_one" : "select_multiple",
    source: isFile ? "file" : source === "" ? "choices" : "external_choices",
    listName,
    hasOtherChoice: other !== undefined,
  };
}

function describeUnknownType(text: string): string {
  if (UNSUPPORTED_TYPE_PATTERN.test(text)) return `The type ${quoteExcerpt(text)} is not supported.`;
  if (/^select[ _]?(?:one|multiple)\w*$/i.test(text))
    return `The type ${quoteExcerpt(text)} needs the name of a choice list.`;
  const [firstWord = ""] = text.toLowerCase().split(" ");
  const typeNames = ["select_one", "select_multiple", ...TYPES_BY_NAMES.flatMap(([names]) => names)];
  const similarName = findSimilarWord(firstWord, typeNames);
  return `The type ${quoteExcerpt(text)} is unknown.${similarName ? ` Did you mean ${quoteExcerpt(similarName)}?` : ""}`;
}

/** Removes invisible characters and repeated spaces. */
export function normalizeSpacing(text: string): string {
  return text
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();
}

export function parseRowType(cell: string): RowType {
  const spacedText = normalizeSpacing(cell);
  // The one type that a space tells apart from another: "phonenumber" is metadata.
  if (spacedText.toLowerCase() === "phone number") return PHONE_NUMBER_INPUT;
  const text = removeLegacyAffixes(spacedText);
  const hiddenType = /^hidden /i.test(text)
    ? TYPES_BY_KEY.get(toLookupKey(text.slice("hidden".length)))
    : undefined;
  if (hiddenType?.kind === "plain")
    return { ...hiddenType, preset: { ...hiddenType.preset, appearance: "hidden" } };
  const [, edge, blockName] = BLOCK_PATTERN.exec(text.toLowerCase()) ?? [];
  if (blockName !== undefined) {
    const isRepeat = blockName === "lgroup" || blockName === "looped group";
    return { kind: edge === "begin" ? "begin" : "end", blockName: isRepeat ? "repeat" : blockName };
  }
  return (
    TYPES_BY_KEY.get(toLookupKey(text)) ??
    parseSelectType(text) ?? { kind: "unsupported", cause: describeUnknownType(text) }
  );
}
