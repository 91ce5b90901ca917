import { TextInput, type TextInputProps } from "@mantine/core";
import type { ReactNode } from "react";
import { IoSearchOutline } from "react-icons/io5";

interface MemberSearchFieldProps extends TextInputProps {
  onSearch: (searchText: string) => void;
}

export function MemberSearchField({ onSearch, ...inputProps }: MemberSearchFieldProps): ReactNode {
  return (
    <TextInput
      aria-label="Search members"
      placeholder="Search members"
      leftSection={<IoSearchOutline size={16} aria-hidden />}
      onChange={(event) => onSearch(event.target.value)}
      // Enter would otherwise submit a surrounding form.
      onKeyDown={(event) => {
        if (event.key === "Enter") event.preventDefault();
      }}
      {...inputProps}
    />
  );
}
