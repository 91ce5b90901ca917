import { buildWorkbook } from "./workbooks.ts";

export const SPECIES_CSV = Buffer.from("name,label\noak,Oak\nelm,Elm");

/** A form whose one question, in row 2, is `species`. */
export function buildSpeciesWorkbook(type = "text", bookType: "xlsx" | "xls" = "xlsx"): Buffer {
  const survey = [
    ["type", "name", "label"],
    [type, "species", "Species"],
  ];
  return buildWorkbook({ survey, settings: [["form_title"], ["Street trees"]] }, bookType);
}
