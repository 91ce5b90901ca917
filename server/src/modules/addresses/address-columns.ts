import { createInvalidFileError } from "../../imports/errors.ts";
import { getWords } from "./search-words.ts";

/** Each role's column names, in order of preference, without case, spaces or punctuation. */
const COLUMN_NAMES = {
  lat: ["lat", "latitude"],
  lon: ["lon", "lng", "long", "longitude"],
  x: ["x", "easting", "pointx", "xcoord", "xcoordinate"],
  y: ["y", "northing", "pointy", "ycoord", "ycoordinate"],
  label: ["label", "fulladdress", "displayname"],
  name: ["name", "building", "buildingname", "housename"],
  unit: ["unit", "flat", "apartment"],
  number: ["number", "housenumber", "streetnumber", "buildingnumber", "addrhousenumber", "houseno", "no"],
  street: [
    "address",
    "streetaddress",
    "address1",
    "addressline1",
    "street",
    "streetname",
    "road",
    "addrstreet",
  ],
  district: ["district", "suburb", "locality", "address2", "addressline2"],
  city: ["city", "town", "village", "municipality", "addrcity"],
  region: ["region", "state", "province"],
  postcode: ["postcode", "postalcode", "zip", "zipcode", "addrpostcode"],
};

type ColumnRole = keyof typeof COLUMN_NAMES;

const LABEL_PART_ROLES = [
  "name",
  "unit",
  "number",
  "street",
  "district",
  "city",
  "region",
  "postcode",
] as const;

export const HEADER_DESCRIPTION = "the columns lat and lon (or x and y), and label, address or street";

/** Ignores a unit in brackets too, as in "Latitude (°)". */
function normalizeColumnName(columnName: string): string {
  return getWords(columnName.replace(/\s[([][^([]*$/, "")).join("");
}

/** Finds what each column of an address file holds. */
export class AddressColumns {
  private readonly indexByRole = new Map<string, number>();
  private readonly names: string[];

  constructor(private readonly columnNames: string[]) {
    this.names = columnNames.map(normalizeColumnName);
    for (const [role, candidates] of Object.entries(COLUMN_NAMES)) {
      const name = candidates.find((candidate) => this.names.includes(candidate));
      if (name) this.indexByRole.set(role, this.names.indexOf(name));
    }
  }

  hasColumns(...roles: ColumnRole[]): boolean {
    return roles.every((role) => this.indexByRole.has(role));
  }

  isComplete(): boolean {
    const hasPosition = this.hasColumns("lat", "lon") || this.hasColumns("x", "y");
    return hasPosition && (this.hasColumns("label") || this.hasColumns("street") || this.hasColumns("name"));
  }

  assertNoDuplicates(): void {
    for (const index of this.indexByRole.values()) {
      if (this.names.lastIndexOf(this.names[index] ?? "") !== index) {
        const columnName = this.columnNames[index] ?? "";
        throw createInvalidFileError(`header: column "${columnName}" appears twice`, {
          reason: "duplicate_column",
          columnName,
        });
      }
    }
  }

  /** -1 when the file has no such column. */
  getIndex(role: ColumnRole): number {
    return this.indexByRole.get(role) ?? -1;
  }

  /** Empty when the file has no such column. */
  getCell(cells: string[], role: ColumnRole): string {
    return cells[this.getIndex(role)] ?? "";
  }

  getLabel(cells: string[]): string {
    const label = this.getCell(cells, "label") || this.joinLabelParts(cells);
    return label
      .normalize("NFC")
      .replaceAll(/[\s\p{Cc}]+/gu, " ")
      .trim();
  }

  private joinLabelParts(cells: string[]): string {
    const [name, unit, numberCell, street = "", ...areas] = LABEL_PART_ROLES.map((role) =>
      this.getCell(cells, role),
    );
    // Data tools write 12 as 12.0 in a column that has gaps.
    const number = numberCell?.replace(/^(\d+)[.,]0$/, "$1");
    // An "address" column may already hold the number, or everything.
    const streetLine = !number || street.startsWith(`${number} `) ? street : `${number} ${street}`.trim();
    const areasInStreet = street.slice(street.includes(",") ? street.indexOf(",") : street.length);
    return [name, unit, streetLine, ...areas.filter((area) => !areasInStreet.includes(area))]
      .filter(Boolean)
      .join(", ");
  }
}
