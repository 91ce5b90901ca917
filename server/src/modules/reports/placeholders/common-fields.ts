import { defineTextField, type Field } from "./fields.ts";
import { formatTimestamp } from "./text-formats.ts";

export const DEFAULT_MAP_WIDTH_CM = 16;

/** The fields of both kinds of template. */
export const COMMON_FIELDS: Field[] = [
  defineTextField("@survey", "The survey's title", ({ dataset }) => dataset.title),
  defineTextField("@organization", "Your organization's name", ({ organizationName }) => organizationName),
  defineTextField("@generated_at", "When the report was created", ({ generatedAt, timeZone }) =>
    formatTimestamp(generatedAt, timeZone),
  ),
  { ...defineTextField("@left_brace", "The character {", () => "{"), isUnlisted: true },
  { ...defineTextField("@right_brace", "The character }", () => "}"), isUnlisted: true },
];
