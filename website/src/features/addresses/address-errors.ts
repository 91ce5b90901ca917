import { describeFileError, findRefusal } from "~/api/refusal-text";

export function describeAddressFileError(error: unknown): string {
  const refusal = findRefusal(error);
  switch (refusal?.reason) {
    case "header_missing":
      return "No header row was found. It needs the columns lat and lon (or x and y), and label, address or street.";
    case "no_addresses":
      return "The file has a header row but no addresses.";
    case "duplicate_column":
      return `The header row has the column "${refusal.columnName}" twice. Remove one of them.`;
    case "xy_columns_missing":
      return `${refusal.projectionName} needs the columns x and y, which the file lacks. For lat and lon, choose “Latitude and longitude”.`;
    case "xy_in_degrees":
      return `The columns x and y look like degrees, not ${refusal.projectionName}. Choose “Latitude and longitude”.`;
    case "address_missing":
      return `Row ${refusal.rowNumber} has no address.`;
    case "address_too_long":
      return `Row ${refusal.rowNumber}: the address is over ${refusal.maxLength} characters.`;
    case "invalid_coordinate":
      return refusal.text === ""
        ? `Row ${refusal.rowNumber}: the column ${refusal.columnName} is empty.`
        : `Row ${refusal.rowNumber}: "${refusal.text}" in the column ${refusal.columnName} is not a number. Write it as a decimal, with no thousands separator.`;
    case "ambiguous_coordinate":
      return `Row ${refusal.rowNumber}: "${refusal.text}" in the column ${refusal.columnName} can be read two ways. Use a decimal point and no thousands separator.`;
    case "split_position":
      return `Row ${refusal.rowNumber}: "${refusal.text}" can be read two ways. Write the position with decimal points.`;
    case "degrees_out_of_range":
      return `Row ${refusal.rowNumber}: ${refusal.position.join(", ")} is not a longitude and latitude. Check that the columns are not swapped, or choose “x and y in a projection”.`;
    case "address_outside_area":
      return `Row ${refusal.rowNumber}: ${refusal.position.join(", ")} is outside the area of ${refusal.projectionName}. Check the projection, and that x and y are not swapped.`;
    case "extra_cell":
      return `Row ${refusal.rowNumber} has more columns than the header, from "${refusal.text}" on. Put quotes around a value that contains a comma.`;
    default:
      return describeFileError(error);
  }
}
