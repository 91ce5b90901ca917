import { Combobox, InputBase, useCombobox } from "@mantine/core";
import { useEffect, useState, type ReactNode } from "react";
import { SearchOptionList, type SearchOption } from "./search-options";

interface SearchSelectProps {
  label: string;
  placeholder: string;
  selectedOption: SearchOption | undefined;
  /** Called only while the list is open, so that a long list costs nothing until then. */
  listOptions: (search: string) => SearchOption[];
  /** Shown when there are no options at all. */
  emptyMessage: string;
  isInvalid?: boolean;
  rightSection?: ReactNode;
  className?: string;
  onChange: (value: string) => void;
}

/** A searchable select for lists that are too long to hand to Mantine's `Select` on every render. */
export function SearchSelect({
  label,
  placeholder,
  selectedOption,
  listOptions,
  emptyMessage,
  isInvalid,
  rightSection,
  className,
  onChange,
}: SearchSelectProps): ReactNode {
  const [search, setSearch] = useState<string>();
  const combobox = useCombobox({ onDropdownClose: () => setSearch(undefined) });
  const { selectFirstOption } = combobox;
  const Icon = selectedOption?.icon;

  useEffect(() => {
    if (search) selectFirstOption();
  }, [search, selectFirstOption]);

  return (
    <Combobox
      store={combobox}
      width={300}
      position="bottom-start"
      shadow="md"
      keepMounted={false}
      onOptionSubmit={(value) => {
        if (value !== selectedOption?.value) onChange(value);
        combobox.closeDropdown();
      }}
    >
      <Combobox.Target withExpandedAttribute>
        <InputBase
          role="combobox"
          aria-label={label}
          className={className}
          styles={{ input: { textOverflow: "ellipsis" } }}
          title={selectedOption?.label}
          placeholder={placeholder}
          value={search ?? selectedOption?.label ?? ""}
          error={isInvalid}
          leftSection={Icon && <Icon size={16} aria-hidden />}
          leftSectionWidth={32}
          leftSectionPointerEvents="none"
          rightSectionWidth={rightSection ? undefined : 26}
          rightSection={rightSection ?? <Combobox.Chevron />}
          rightSectionPointerEvents={rightSection ? "all" : "none"}
          onChange={({ currentTarget }) => {
            setSearch(currentTarget.value);
            combobox.openDropdown();
          }}
          onClick={({ currentTarget }) => {
            if (search === undefined) currentTarget.select();
            combobox.openDropdown();
          }}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        {combobox.dropdownOpened && (
          <SearchOptionList
            label={`${label} options`}
            options={listOptions(search ?? "")}
            emptyMessage={search ? "Nothing matches." : emptyMessage}
          />
        )}
      </Combobox.Dropdown>
    </Combobox>
  );
}
