import { Group } from "@mantine/core";
import type { ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { ActiveFilters } from "./active-filters";
import { AddFilter } from "./add-filter";
import { FilterChip } from "./filter-chip";
import { PeriodFilter } from "./period-filter";
import { SearchField } from "./search-field";
import { useResponseFilter } from "./use-response-filter";

interface FilterBarProps {
  dataset: Dataset;
  /** Without the field, a search that was typed on another tab shows as a chip. */
  hasSearch?: boolean;
  /** At the right of the filters. */
  children?: ReactNode;
}

export function FilterBar({ dataset, hasSearch = false, children }: FilterBarProps): ReactNode {
  const { state, updateFilter } = useResponseFilter();
  return (
    <Group role="search" aria-label="Filters" gap={8}>
      {hasSearch && <SearchField />}
      <PeriodFilter />
      {!hasSearch && state.search !== undefined && (
        <FilterChip
          subject="Search"
          value={state.search}
          onRemove={() => updateFilter({ search: undefined })}
        />
      )}
      <ActiveFilters dataset={dataset} />
      <AddFilter dataset={dataset} />
      <Group gap={8} ml="auto">
        {children}
      </Group>
    </Group>
  );
}
