import type { SurveyDefinition } from "@cairnfield/form-engine";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getConversionQuery, type XlsformConversion } from "~/api/xlsforms";
import { getImportOffer } from "./conversion-text";
import { listFiles } from "./file-selection";
import { useFileSelection, type FileSelectionState } from "./use-file-selection";

export interface ConversionState extends FileSelectionState {
  query: UseQueryResult<XlsformConversion>;
  /** Defined when the chosen files have been converted and give at least one question. */
  importedDefinition: SurveyDefinition | undefined;
}

/** Converts the chosen files whenever they change. */
export function useConversion(): ConversionState {
  const fileState = useFileSelection();
  const { selection } = fileState;
  const query = useQuery({
    ...getConversionQuery(listFiles(selection)),
    enabled: selection.workbook !== undefined,
  });
  const isImportable = query.data !== undefined && getImportOffer(query.data).kind !== "none";
  return { ...fileState, query, importedDefinition: isImportable ? query.data.definition : undefined };
}
