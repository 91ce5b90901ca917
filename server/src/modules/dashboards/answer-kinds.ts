import { isAttachmentType } from "@cairnfield/form-engine";
import type { DatasetQuestion } from "../datasets/dataset.ts";

/** How a question's answers are aggregated. Those of kind `presence` are only counted. */
export type AnswerKind = "presence" | "choice" | "choices" | "text" | "number" | "date" | "time";

export function getAnswerKind({ type, columnType }: DatasetQuestion): AnswerKind {
  if (type === "geopoint" || isAttachmentType(type)) return "presence";
  if (type === "select_one") return "choice";
  if (type === "select_multiple") return "choices";
  switch (columnType) {
    case "integer":
    case "decimal":
      return "number";
    case "date":
    case "datetime":
      return "date";
    case "time":
    case "text":
      return columnType;
  }
}
