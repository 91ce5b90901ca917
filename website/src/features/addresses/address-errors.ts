import { describeFileError, type DetailRule } from "~/api/refusal-text";

const ADDRESS_FILE_RULES: DetailRule[] = [
  [
    /expected a header row/,
    "No header row was found. It needs the columns lat and lon (or x and y), and label, address or street.",
  ],
  [/^file has a header row but no addresses/, "The file has a header row but no addresses."],
  [/^header: column (".*") appears twice/s, "The header row has the column $1 twice. Remove one of them."],
  [
    /^header: (.+) needs the columns x and y/,
    "$1 needs the columns x and y, which the file lacks. For lat and lon, choose “Latitude and longitude”.",
  ],
  [/^row (\d+): address has 0 characters/, "Row $1 has no address."],
  [
    /^row (\d+): address has \d+ characters, expected 1 to (\d+)/,
    "Row $1: the address is over $2 characters.",
  ],
  [/^row (\d+): (\w+) "" is not a decimal/, "Row $1: the column $2 is empty."],
  [
    /^row (\d+): (\w+) (".*") is not a decimal/s,
    "Row $1: $3 in the column $2 is not a number. Write it as a decimal, with no thousands separator.",
  ],
  [
    /^row (\d+): (\w+) (".*") is ambiguous/s,
    "Row $1: $3 in the column $2 can be read two ways. Use a decimal point and no thousands separator.",
  ],
  [
    /^row (\d+): longitude (\S+), latitude (\S+) are outside/,
    "Row $1: $2, $3 is not a longitude and latitude. Check that the columns are not swapped, or choose “x and y in a projection”.",
  ],
  [
    /^row (\d+): (x .+) is outside the area of (.+)/,
    "Row $1: $2 is outside the area of $3. Check the projection, and that x and y are not swapped.",
  ],
  [
    /^row (\d+): (".*") is beyond the header's/s,
    "Row $1 has more columns than the header, from $2 on. Put quotes around a value that contains a comma.",
  ],
];

export function describeAddressFileError(error: unknown): string {
  return describeFileError(error, ADDRESS_FILE_RULES);
}
