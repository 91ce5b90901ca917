// JSON texts that take the most time and memory for their size.

const ELEMENTS_PER_GROUP = 5_000;

/** Arrays and objects this long are within their own limits, so only a limit on the whole body applies. */
function buildGroups(sizeBytes: number, buildGroup: (groupIndex: number) => string): string {
  const groups: string[] = [];
  let remainingBytes = sizeBytes - "[]".length;
  for (let group = buildGroup(0); group.length < remainingBytes; group = buildGroup(groups.length)) {
    groups.push(group);
    remainingBytes -= group.length + ",".length;
  }
  return `[${groups.join()}]`;
}

/** An array of arrays of `element`, of at most `sizeBytes`. */
export function buildRepeatedElements(element: string, sizeBytes: number): string {
  const group = `[${Array<string>(ELEMENTS_PER_GROUP).fill(element).join()}]`;
  return buildGroups(sizeBytes, () => group);
}

/** An array of objects in which no key repeats, of at most `sizeBytes`. */
export function buildDistinctKeys(sizeBytes: number): string {
  return buildGroups(sizeBytes, (groupIndex) => {
    const entries = Array.from(
      { length: ELEMENTS_PER_GROUP },
      (_, index) => `"k${(groupIndex * ELEMENTS_PER_GROUP + index).toString(36)}":0`,
    );
    return `{${entries.join()}}`;
  });
}

export function buildNestedArrays(sizeBytes: number): string {
  return "[".repeat(sizeBytes / 2) + "]".repeat(sizeBytes / 2);
}
