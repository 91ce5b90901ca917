import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";
import {
  getResponseCountQuery,
  getRowPageQuery,
  type RowPage,
  type RowPageRequest,
} from "~/api/response-table";
import { useSurvey } from "~/features/survey/survey-layout";
import { FIRST_PAGE, getPageLinks, getStartIndex, type PageLinks, type PagePosition } from "./page-positions";

export interface RowPages {
  query: UseQueryResult<RowPage>;
  /** Counting a large survey is slow, so it can arrive after the rows. */
  rowCount: number | undefined;
  startIndex: number;
  links: PageLinks | undefined;
  /** Changes whenever the rows are to be read from the top. */
  pageKey: string;
  /** Keeps the current page on screen until the other has arrived. */
  showPage: (position: PagePosition, onShown?: (page: RowPage) => void) => void;
}

/** Pages through the rows, and returns to the first page when the filter or the order changes. */
export function useRowPages(request: RowPageRequest): RowPages {
  const { id } = useSurvey();
  const queryClient = useQueryClient();
  const listKey = JSON.stringify([request.filter, request.order]);
  const [current, setCurrent] = useState({ listKey, position: FIRST_PAGE });
  const position = current.listKey === listKey ? current.position : FIRST_PAGE;
  const query = useQuery({
    ...getRowPageQuery(id, { ...request, ...position.request }),
    placeholderData: keepPreviousData,
  });
  const { data: rowCount } = useQuery({
    ...getResponseCountQuery(id, request.filter),
    meta: { isBackground: true },
  });
  const { mutate: fetchPage } = useMutation({
    mutationFn: (target: PagePosition) =>
      queryClient.query(getRowPageQuery(id, { ...request, ...target.request })),
    meta: { keepsQueries: true },
  });

  const page = query.isPlaceholderData ? undefined : query.data;
  const isPageEmptied = page?.rows.length === 0 && position !== FIRST_PAGE;
  if (current.listKey !== listKey || isPageEmptied) setCurrent({ listKey, position: FIRST_PAGE });
  const startIndex = page ? getStartIndex(position, page, rowCount) : position.edgeIndex;

  return {
    query,
    rowCount,
    startIndex,
    links: page && getPageLinks(page, startIndex, rowCount),
    pageKey: JSON.stringify([listKey, position]),
    showPage: (target, onShown) =>
      fetchPage(target, {
        onSuccess: (targetPage) => {
          setCurrent({ listKey, position: target });
          onShown?.(targetPage);
        },
      }),
  };
}
