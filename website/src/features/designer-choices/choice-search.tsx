import type { Choice } from "@cairnfield/form-engine";
import { TextInput } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { IoSearchOutline } from "react-icons/io5";

/** The first match after `startIndex`, going round to the start of the list. */
function findMatchIndex(choices: readonly Choice[], search: string, startIndex: number): number | undefined {
  const query = search.trim().toLowerCase();
  if (query === "") return undefined;
  const isMatch = ({ value, labels }: Choice): boolean =>
    [value, ...Object.values(labels)].some((text) => text.toLowerCase().includes(query));
  const laterIndex = choices.findIndex((choice, index) => index > startIndex && isMatch(choice));
  const index = laterIndex < 0 ? choices.findIndex(isMatch) : laterIndex;
  return index < 0 ? undefined : index;
}

interface ChoiceSearchProps {
  choices: readonly Choice[];
  matchIndex: number | undefined;
  onMatch: (index: number | undefined) => void;
}

export function ChoiceSearch({ choices, matchIndex, onMatch }: ChoiceSearchProps): ReactNode {
  const [search, setSearch] = useState("");
  return (
    <TextInput
      type="search"
      mb={6}
      aria-label="Find a choice"
      placeholder="Find a choice (Enter for the next)"
      leftSection={<IoSearchOutline size={16} aria-hidden />}
      value={search}
      error={search.trim() !== "" && matchIndex === undefined && "No choice matches."}
      onChange={({ currentTarget }) => {
        setSearch(currentTarget.value);
        onMatch(findMatchIndex(choices, currentTarget.value, -1));
      }}
      onKeyDown={({ key }) => {
        if (key === "Enter") onMatch(findMatchIndex(choices, search, matchIndex ?? -1));
      }}
    />
  );
}
