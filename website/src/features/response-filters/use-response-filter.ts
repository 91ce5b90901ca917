import { useMemo } from "react";
import { useSearchParams } from "react-router";
import type { ResponseFilter } from "~/api/datasets";
import { FILTER_PARAMETER } from "./filter-parameter";
import {
  buildResponseFilter,
  parseFilterState,
  serializeFilterState,
  type FilterState,
} from "./filter-state";

interface ResponseFilterControls {
  /** For the API. Its identity changes only when the state does. */
  filter: ResponseFilter;
  state: FilterState;
  isFiltered: boolean;
  /** Replaces the given properties. Undefined removes one. */
  updateFilter: (changes: FilterState) => void;
  clearFilter: () => void;
}

/** The filter of the Overview and Responses tabs, which is kept in the address. */
export function useResponseFilter(): ResponseFilterControls {
  const [searchParams, setSearchParams] = useSearchParams();
  const parameter = searchParams.get(FILTER_PARAMETER);
  const state = useMemo(() => parseFilterState(parameter), [parameter]);
  const filter = useMemo(() => buildResponseFilter(state, new Date()), [state]);

  function setState(nextState: FilterState): void {
    const nextParams = new URLSearchParams(searchParams);
    const nextParameter = serializeFilterState(nextState);
    if (nextParameter === undefined) nextParams.delete(FILTER_PARAMETER);
    else nextParams.set(FILTER_PARAMETER, nextParameter);
    setSearchParams(nextParams, { replace: true });
  }

  return {
    filter,
    state,
    isFiltered: serializeFilterState({ ...state, dateField: undefined }) !== undefined,
    updateFilter: (changes) => setState({ ...state, ...changes }),
    clearFilter: () => setState({}),
  };
}
