/** Returns `preferredName`, or else the first of `NAME_2`, `NAME_3`, … that is unused, and records it. */
export function allocateUniqueName(preferredName: string, usedNames: Set<string>): string {
  let name = preferredName;
  for (let suffix = 2; usedNames.has(name); suffix++) name = `${preferredName}_${suffix}`;
  usedNames.add(name);
  return name;
}
