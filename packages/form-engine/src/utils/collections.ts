/** Ignores inherited properties, so that `constructor` is an ordinary key. */
export function getOwnValue<Value>(
  record: Readonly<Record<string, Value>> | undefined,
  key: string,
): Value | undefined {
  return record !== undefined && Object.hasOwn(record, key) ? record[key] : undefined;
}

interface KeyValueStore<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

export function getOrCreateValue<Key, Value>(
  store: KeyValueStore<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  const storedValue = store.get(key);
  if (storedValue !== undefined) return storedValue;
  const value = createValue();
  store.set(key, value);
  return value;
}

/** The last item wins when several share a key. */
export function indexItems<Item>(items: readonly Item[], getKey: (item: Item) => string): Map<string, Item> {
  const itemsByKey = new Map<string, Item>();
  items.forEach((item) => itemsByKey.set(getKey(item), item));
  return itemsByKey;
}

export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) group.push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}

/** Returns each item whose key an earlier item already has. */
export function listDuplicates<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  if (new Set(items.map(getKey)).size === items.length) return [];
  const seenKeys = new Set<string>();
  return items.filter((item) => {
    const key = getKey(item);
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}
