import type { Dataset } from "../../datasets/dataset.ts";
import type { PlaceholderDescription, TemplateKind } from "../schemas.ts";
import { COMMON_FIELDS } from "./common-fields.ts";
import type { Field } from "./fields.ts";
import { listResponseFields } from "./response-fields.ts";
import { listSummaryFields } from "./summary-fields.ts";

/** The fields that a template can use outside every loop. */
export function listFields(dataset: Dataset, kind: TemplateKind): Field[] {
  const fields = kind === "response" ? listResponseFields(dataset.rootTable) : listSummaryFields(dataset);
  return [...COMMON_FIELDS, ...fields];
}

/** Each loop is followed by its fields. Fields that several loops share are described once. */
export function describePlaceholders(dataset: Dataset, kind: TemplateKind): PlaceholderDescription[] {
  const describedFields = new Set<Field>();

  function describeFields(fields: Field[], loopName: string | null): PlaceholderDescription[] {
    return fields.flatMap((field) => {
      if (field.isUnlisted || describedFields.has(field)) return [];
      describedFields.add(field);
      const { name, label, type } = field;
      return [
        { name, label, type, loopName },
        ...(type === "loop" ? describeFields(field.fields, name) : []),
      ];
    });
  }

  return describeFields(listFields(dataset, kind), null);
}
