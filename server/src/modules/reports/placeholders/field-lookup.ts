import { distance } from "fastest-levenshtein";
import type { Field, LoopField } from "./fields.ts";
import { foldCase } from "./syntax.ts";

const MAX_EDITS_PER_CHARACTER = 0.34;

/** The fields that one loop, or the template itself, adds. */
export class FieldScope {
  private readonly fieldsByName = new Map<string, Field>();
  private readonly fieldsByFoldedName = new Map<string, Field[]>();

  constructor(
    readonly fields: Field[],
    readonly parent?: FieldScope,
  ) {
    for (const field of fields) {
      const foldedName = foldCase(field.name);
      this.fieldsByName.set(field.name, field);
      this.fieldsByFoldedName.set(foldedName, [...(this.fieldsByFoldedName.get(foldedName) ?? []), field]);
    }
  }

  /** The innermost field of that name. Case is ignored, unless that leaves a choice of fields. */
  findField(name: string): Field | undefined {
    return this.findExactField(name) ?? this.findFoldedField(foldCase(name));
  }

  /** The field in scope whose name, or failing that label, is closest to `name`, if any is close. */
  suggestField(name: string): Field | undefined {
    const fields = this.listFields();
    // A template that was written for a question's plain name may need a variant, such as "location:map".
    const variant = fields.find((field) => `${foldCase(field.name)}:`.startsWith(`${foldCase(name)}:`));
    return (
      variant ??
      findClosest(name, fields, (field) => field.name) ??
      findClosest(name, fields, (field) => field.label)
    );
  }

  /** The loop in scope that leads to a field of that name. */
  findLoopContaining(name: string): LoopField | undefined {
    const foldedName = foldCase(name);
    const hasField = (field: Field): field is LoopField =>
      field.type === "loop" &&
      field.fields.some((child) => foldCase(child.name) === foldedName || hasField(child));
    return this.listFields().find(hasField);
  }

  private listFields(): Field[] {
    return [...this.fields, ...(this.parent?.listFields() ?? [])];
  }

  private findExactField(name: string): Field | undefined {
    return this.fieldsByName.get(name) ?? this.parent?.findExactField(name);
  }

  private findFoldedField(foldedName: string): Field | undefined {
    const fields = this.fieldsByFoldedName.get(foldedName);
    if (!fields) return this.parent?.findFoldedField(foldedName);
    return fields.length === 1 ? fields[0] : undefined;
  }
}

function getComparisonKey(text: string): string {
  return foldCase(text).replace(/[^\p{L}\p{N}]/gu, "");
}

/** Compares letters and digits only, in any case. */
export function findClosest<Item>(
  text: string,
  items: Item[],
  getText: (item: Item) => string,
): Item | undefined {
  const key = getComparisonKey(text);
  let closestItem: Item | undefined;
  let closestDistance = Math.ceil(key.length * MAX_EDITS_PER_CHARACTER) + 1;
  for (const item of items) {
    const itemDistance = distance(key, getComparisonKey(getText(item)));
    if (itemDistance < closestDistance) [closestItem, closestDistance] = [item, itemDistance];
  }
  return closestItem;
}
