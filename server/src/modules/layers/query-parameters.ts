/** Replaces a URL's parameters of the same names in any letter case, which WMS ignores. Null removes one. */
export function setQueryParameters(baseUrl: string | URL, parameters: Record<string, string | null>): URL {
  const url = new URL(baseUrl);
  const replacedNames = Object.keys(parameters).map((name) => name.toLowerCase());
  const keptEntries = [...url.searchParams].filter(([name]) => !replacedNames.includes(name.toLowerCase()));
  const query = new URLSearchParams(keptEntries);
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== null) query.append(name, value);
  }
  // WMS requires a list's commas to be literal, and ArcGIS's WMS does not read "+" as a space.
  url.search = query.toString().replaceAll("%2C", ",").replaceAll("+", "%20");
  return url;
}
