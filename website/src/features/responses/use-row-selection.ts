import { useState } from "react";
import type { ResponseFilter } from "~/api/datasets";

export interface RowSelection {
  ids: string[];
  setSelected: (responseIds: string[], isSelected: boolean) => void;
  clear: () => void;
}

/** Lasts across pages. A new filter clears it, so that no action reaches a row that is filtered out. */
export function useRowSelection(filter: ResponseFilter): RowSelection {
  const [ids, setIds] = useState<string[]>([]);
  const [selectionFilter, setSelectionFilter] = useState(filter);
  if (selectionFilter !== filter) {
    setSelectionFilter(filter);
    setIds([]);
  }
  return {
    ids,
    setSelected: (responseIds, isSelected) =>
      setIds((selectedIds) => {
        const otherIds = selectedIds.filter((id) => !responseIds.includes(id));
        return isSelected ? [...otherIds, ...responseIds] : otherIds;
      }),
    clear: () => setIds([]),
  };
}
