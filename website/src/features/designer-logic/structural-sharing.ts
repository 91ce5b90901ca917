/** Returns `items` itself when `mapItem` changes none of them. */
export function mapItems<Item>(items: Item[], mapItem: (item: Item) => Item): Item[] {
  const mappedItems = items.map(mapItem);
  return mappedItems.some((item, index) => item !== items[index]) ? mappedItems : items;
}

/** Returns `target` itself when `key` already holds `value`. */
export function setField<Target, Key extends keyof Target>(
  target: Target,
  key: Key,
  value: Target[Key],
): Target {
  return target[key] === value ? target : { ...target, [key]: value };
}
