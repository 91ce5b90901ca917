import { startOfToday } from "date-fns";
import { useMemo } from "react";
import type { ResponseFilter } from "~/api/datasets";
import { useSearchParameter } from "~/components/use-search-parameter";
import { FILTER_PARAMETER } from "./filter-parameter";
import {
  buildResponseFilter,
  parseFilterState,
  serializeFilterState,
  type FilterState,
} from "./filter-state";

interface ResponseFilterControls {
  /** For the API. Its identity changes only with the state or the date. */
  filter: ResponseFilter;
  state: FilterState;
  isFiltered: boolean;
  /** Replaces the given properties. Undefined removes one. */
  updateFilter: (changes: FilterState) => void;
  clearFilter: () => void;
}

/** The filter of the Overview and Responses tabs, which is kept in the address. */
export function useResponseFilter(): ResponseFilterControls {
  const [parameter, updateParameter] = useSearchParameter(FILTER_PARAMETER);
  const state = useMemo(() => parseFilterState(parameter), [parameter]);
  const todayMs = startOfToday().getTime();
  const filter = useMemo(() => buildResponseFilter(state, new Date(todayMs)), [state, todayMs]);

  return {
    filter,
    state,
    isFiltered: serializeFilterState({ ...state, dateField: undefined }) !== undefined,
    updateFilter: (changes) =>
      updateParameter((value) => serializeFilterState({ ...parseFilterState(value), ...changes }), {
        replace: true,
      }),
    clearFilter: () => updateParameter(() => undefined, { replace: true }),
  };
}
