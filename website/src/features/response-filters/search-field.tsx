import { TextInput } from "@mantine/core";
import { useDebouncedCallback } from "@mantine/hooks";
import { useState, type ReactNode } from "react";
import { IoSearchOutline } from "react-icons/io5";
import { MAX_FILTER_TEXT_LENGTH, SEARCH_DEBOUNCE_MS } from "./filter-state";
import { useResponseFilter } from "./use-response-filter";

export function SearchField(): ReactNode {
  const { state, updateFilter } = useResponseFilter();
  // The address lags behind the keystrokes, so the field holds its own text while it has the focus.
  const [typedText, setTypedText] = useState<string>();
  const applySearch = useDebouncedCallback((search: string) => updateFilter({ search }), SEARCH_DEBOUNCE_MS);
  return (
    <TextInput
      type="search"
      aria-label="Search answers"
      placeholder="Search answers"
      leftSection={<IoSearchOutline size={16} aria-hidden />}
      flex={{ base: "1 1 10rem", xs: "0 0 11rem" }}
      maxLength={MAX_FILTER_TEXT_LENGTH}
      value={typedText ?? state.search ?? ""}
      onChange={({ target }) => {
        setTypedText(target.value);
        applySearch(target.value);
      }}
      onBlur={() => {
        applySearch.flush();
        setTypedText(undefined);
      }}
    />
  );
}
