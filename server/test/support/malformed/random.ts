import { hash } from "node:crypto";

export type PickItem = <Item>(items: Item[]) => Item;

export const pickFirstItem: PickItem = (items) => items[0];

/** The same seed gives the same sequence of choices. */
export function createRandomPicker(seed: string): PickItem {
  let callCount = 0;
  return (items) => items[hash("sha256", `${seed}:${callCount++}`, "buffer").readUInt32BE() % items.length];
}
