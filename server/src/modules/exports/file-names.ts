import anyAscii from "any-ascii";

const MAX_BASE_NAME_LENGTH = 40;
const MAX_TITLE_LENGTH = 50;
const FALLBACK_NAME = "survey";
// Windows has no file with one of these names, whatever its extension.
export const WINDOWS_DEVICE_NAMES = ["con", "prn", "aux", "nul"].concat(
  ["com", "lpt"].flatMap((device) => Array.from({ length: 10 }, (_, index) => `${device}${index}`)),
);
// Includes the bidirectional overrides, which can disguise an extension.
const UNSAFE_CHARACTER_PATTERN = /[\s\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|%]+/gu;

/** See `ExportContext.baseName`. */
export function getBaseName(title: string): string {
  const words =
    anyAscii(title)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  const isUsable = /^[a-z]/.test(words.join("_")) && !WINDOWS_DEVICE_NAMES.includes(words.join("_"));
  const name = (isUsable ? words : [FALLBACK_NAME, ...words]).join("_");
  return name.slice(0, MAX_BASE_NAME_LENGTH).replace(/_$/, "");
}

/** `TITLE YYYY-MM-DD.EXTENSION`, in the title's own script, and legal on every file system. */
export function getDownloadName(title: string, createdAt: Date, extension: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTER_PATTERN, " ").replace(/^[ .]+/, "");
  const shortTitle = Array.from(safeTitle).slice(0, MAX_TITLE_LENGTH).join("").trim();
  return `${shortTitle || FALLBACK_NAME} ${createdAt.toISOString().slice(0, 10)}${extension}`;
}

/** Keeps at most `maxLength` code units, and never half of a surrogate pair. */
function truncateUtf16(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}

/** Returns `preferredName`, cut to `maxLength` and numbered until it is unused in any case, and records it. */
export function allocateCaseInsensitiveName(
  preferredName: string,
  usedLowercaseNames: Set<string>,
  maxLength: number,
): string {
  let name = truncateUtf16(preferredName, maxLength);
  for (let number = 2; usedLowercaseNames.has(name.toLowerCase()); number++) {
    const suffix = `_${number}`;
    name = truncateUtf16(preferredName, maxLength - suffix.length) + suffix;
  }
  usedLowercaseNames.add(name.toLowerCase());
  return name;
}
