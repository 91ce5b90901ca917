import isEqual from "fast-deep-equal";

export type MergeSide = "local" | "remote";

/** A JSON value that both sides changed differently. An undefined value was deleted. */
export interface MergeConflict {
  path: string[];
  local: unknown;
  remote: unknown;
}

export interface Versions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

export type ConflictResolver = (conflict: MergeConflict) => MergeSide;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function getProperty(value: unknown, key: string): unknown {
  return isRecord(value) && Object.hasOwn(value, key) ? value[key] : undefined;
}

/** A three-way merge of JSON. Objects merge by key; an array or a primitive is taken whole from one side. */
export function mergeValues(versions: Versions<unknown>, path: string[], resolve: ConflictResolver): unknown {
  const { base, local, remote } = versions;
  if (isEqual(local, base) || isEqual(local, remote)) return remote;
  if (isEqual(remote, base)) return local;
  if (!isRecord(local) || !isRecord(remote)) return versions[resolve({ path, local, remote })];

  const keys = new Set([...Object.keys(remote), ...Object.keys(local)]);
  const entries = Array.from(keys, (key) => {
    const properties = {
      base: getProperty(base, key),
      local: getProperty(local, key),
      remote: getProperty(remote, key),
    };
    return [key, mergeValues(properties, [...path, key], resolve)] as const;
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
