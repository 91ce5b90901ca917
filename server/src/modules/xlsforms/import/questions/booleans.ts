/** Reads `yes`, `TRUE`, `true()` and `1`, and their opposites. Undefined for anything else. */
export function parseBoolean(cell: string): boolean | undefined {
  if (/^(?:yes|y|true|true\s*\(\s*\)|1)$/i.test(cell)) return true;
  return /^(?:no|n|false|false\s*\(\s*\)|0)$/i.test(cell) ? false : undefined;
}

/** Whether the cell is empty or says no. */
export function isUnset(cell: string): boolean {
  return cell === "" || parseBoolean(cell) === false;
}
