import anyAscii from "any-ascii";
import { allocateCaseInsensitiveName, WINDOWS_DEVICE_NAMES } from "../file-names.ts";

export interface NameRules {
  maxLength: number;
  /** Replaces what the format refuses. The result is not empty. */
  sanitizeName: (name: string) => string;
  /** In lower case. */
  reservedNames: string[];
}

/** GeoPackage, SQLite and ArcGIS keep these prefixes for their own tables. */
const RESERVED_TABLE_PREFIX_PATTERN = /^(?=gpkg|sqlite_|rtree_|gdb_|sde_|delta_)/i;

const GEODATABASE_KEYWORDS = (
  "add alter and as asc between by column create date delete desc drop exists for from group in " +
  "insert into is like not null or order select set table update values where objectid"
).split(" ");

/** Keeps the letters and digits of every script, and starts with a letter. */
function convertToIdentifier(name: string): string {
  return name
    .replace(/[\u{10000}-\u{10FFFF}]/gu, anyAscii)
    .replace(/[^\p{L}\p{M}\p{N}]/gu, "_")
    .replace(/^(?!\p{L})/u, "x");
}

function convertToTableIdentifier(name: string): string {
  return convertToIdentifier(name).replace(RESERVED_TABLE_PREFIX_PATTERN, "x_");
}

export const FILE_NAME_RULES: NameRules = {
  maxLength: 64,
  sanitizeName: (name) => convertToTableIdentifier(anyAscii(name)),
  reservedNames: WINDOWS_DEVICE_NAMES,
};

export const SHAPEFILE_FIELD_NAME_RULES: NameRules = {
  maxLength: 10,
  sanitizeName: (name) => convertToIdentifier(anyAscii(name)),
  // ArcGIS shows the row number and the geometry under these names.
  reservedNames: ["fid", "oid", "shape"],
};

export const GEODATABASE_TABLE_NAME_RULES: NameRules = {
  maxLength: 128,
  sanitizeName: convertToTableIdentifier,
  reservedNames: GEODATABASE_KEYWORDS,
};

export const GEODATABASE_FIELD_NAME_RULES: NameRules = {
  maxLength: 64,
  sanitizeName: convertToIdentifier,
  reservedNames: [...GEODATABASE_KEYWORDS, "shape", "shape_length", "shape_area"],
};

export const GEOPACKAGE_TABLE_NAME_RULES: NameRules = {
  maxLength: Infinity,
  sanitizeName: convertToTableIdentifier,
  reservedNames: ["ogr_empty_table"],
};

export const GEOPACKAGE_FIELD_NAME_RULES: NameRules = {
  maxLength: Infinity,
  sanitizeName: (name) => name,
  reservedNames: ["fid", "geom", "rowid", "_rowid_"],
};

/** Trims the longest word first, so `household_income` is `hous_incom` and differs from `house_size`. */
function abbreviateName(name: string, maxLength: number): string {
  let words = name.split("_");
  for (let excessLength = name.length - maxLength; excessLength > 0; excessLength--) {
    const longestWord = words.reduce((longest, word) => (word.length > longest.length ? word : longest));
    if (longestWord.length <= 1) break;
    words = words.with(words.indexOf(longestWord), longestWord.slice(0, -1));
  }
  return words.join("_").slice(0, maxLength);
}

/** Allocates names that are unique when case is ignored. A name depends only on those allocated before it. */
export class NameAllocator {
  private readonly usedNames = new Set<string>();

  constructor(private readonly rules: NameRules) {}

  allocateName(preferredName: string): string {
    const { maxLength, sanitizeName, reservedNames } = this.rules;
    const abbreviation = abbreviateName(sanitizeName(preferredName), maxLength);
    const stem = reservedNames.includes(abbreviation.toLowerCase()) ? `${abbreviation}_` : abbreviation;
    return allocateCaseInsensitiveName(stem, this.usedNames, maxLength);
  }
}
