import { useQuery } from "@tanstack/react-query";
import { getRowPageQuery, type ResponseRow } from "~/api/response-table";
import { useSearchParameter } from "~/components/use-search-parameter";
import { useSurvey } from "~/features/survey/survey-layout";
import { RESPONSE_PARAMETER } from "./response-path";
import type { RowPages } from "./use-row-pages";

export interface OpenResponse {
  id: string | undefined;
  /** Also for a response that is not on the current page, unless it is deleted. */
  row: ResponseRow | undefined;
  /** Undefined closes it. */
  setId: (responseId: string | undefined) => void;
  openPrevious: (() => void) | undefined;
  openNext: (() => void) | undefined;
}

/** The response in the detail panel, which is kept in the address. */
export function useOpenResponse({ query, links, showPage }: RowPages): OpenResponse {
  const [parameter, updateParameter] = useSearchParameter(RESPONSE_PARAMETER);
  const id = parameter ?? undefined;
  const rows = query.data?.rows ?? [];
  const rowIndex = rows.findIndex((row) => row.id === id);
  const { data: offPageResult } = useQuery({
    ...getRowPageQuery(useSurvey().id, { filter: { responseIds: id ? [id] : [] }, columnNames: [] }),
    enabled: id !== undefined && query.isSuccess && rowIndex < 0,
  });

  function setId(responseId: string | undefined): void {
    // Only opening the panel adds to the history, so that Back closes it.
    updateParameter(() => responseId, { replace: id !== undefined });
  }

  function getNeighborOpener(step: 1 | -1): (() => void) | undefined {
    if (rowIndex < 0) return undefined;
    const neighbor = rows[rowIndex + step];
    if (neighbor) return () => setId(neighbor.id);
    const [position, edgeRowIndex] = step > 0 ? [links?.next, 0] : [links?.previous, -1];
    return position && (() => showPage(position, (page) => setId(page.rows.at(edgeRowIndex)?.id ?? id)));
  }

  return {
    id,
    row: rows[rowIndex] ?? offPageResult?.rows[0],
    setId,
    openPrevious: getNeighborOpener(-1),
    openNext: getNeighborOpener(1),
  };
}
