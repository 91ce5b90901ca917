import { Checkbox, Stack, Text, TextInput, UnstyledButton } from "@mantine/core";
import { useState, type ReactNode } from "react";
import type { IconType } from "react-icons";
import { IoSearchOutline } from "react-icons/io5";
import { MAX_FILTER_TEXT_LENGTH } from "./filter-state";
import classes from "./filters.module.css";

const MAX_SHOWN_OPTION_COUNT = 100;
const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface Option {
  value: string;
  label: string;
  description?: string | undefined;
}

interface OptionListProps<Item> {
  label: string;
  options: Item[];
  /** For a caller that loads the options which match. */
  onSearch?: ((search: string) => void) | undefined;
  renderOption: (option: Item) => ReactNode;
}

/** Renders only the first options that match its search field, so the list can be of any length. */
function OptionList<Item extends Option>(props: OptionListProps<Item>): ReactNode {
  const { label, options, onSearch, renderOption } = props;
  const [isSearchable] = useState(options.length >= MIN_SEARCHABLE_OPTION_COUNT);
  const [search, setSearch] = useState("");
  const lowercaseSearch = search.trim().toLowerCase();
  const matches = options.filter((option) =>
    [option.label, option.value, option.description].join("\n").toLowerCase().includes(lowercaseSearch),
  );
  return (
    <Stack gap={6}>
      {isSearchable && (
        <TextInput
          aria-label={`Search ${label.toLowerCase()}`}
          placeholder={`Search ${label.toLowerCase()}`}
          leftSection={<IoSearchOutline size={16} aria-hidden />}
          maxLength={MAX_FILTER_TEXT_LENGTH}
          value={search}
          onChange={({ target }) => {
            setSearch(target.value);
            onSearch?.(target.value);
          }}
        />
      )}
      <div role="group" aria-label={label} className={classes.list}>
        {matches.slice(0, MAX_SHOWN_OPTION_COUNT).map(renderOption)}
        <Text role="status" size="xs" c="dimmed" px={8}>
          {matches.length === 0 && "Nothing matches. Check the spelling."}
          {matches.length >= MAX_SHOWN_OPTION_COUNT && "Search to find the others."}
        </Text>
      </div>
    </Stack>
  );
}

function OptionText({ label, description }: Option): ReactNode {
  return (
    <span>
      <Text span inherit dir="auto" lineClamp={2}>
        {label}
      </Text>
      {description !== undefined && (
        <Text span display="block" size="xs" c="dimmed">
          {description}
        </Text>
      )}
    </span>
  );
}

export interface ActionOption extends Option {
  icon: IconType;
  onSelect: () => void;
}

export function ActionList({ label, options }: { label: string; options: ActionOption[] }): ReactNode {
  return (
    <OptionList
      label={label}
      options={options}
      renderOption={({ icon: Icon, onSelect, ...option }) => (
        <UnstyledButton key={option.value} className={classes.option} onClick={onSelect}>
          <Icon size={18} aria-hidden />
          <OptionText {...option} />
        </UnstyledButton>
      )}
    />
  );
}

interface ChecklistProps extends Omit<OptionListProps<Option>, "renderOption"> {
  selectedValues: string[];
  maxSelectedCount: number;
  onChange: (selectedValues: string[]) => void;
}

export function Checklist({
  selectedValues,
  maxSelectedCount,
  onChange,
  ...list
}: ChecklistProps): ReactNode {
  const isFull = selectedValues.length >= maxSelectedCount;

  function renderOption(option: Option): ReactNode {
    const { value } = option;
    const isSelected = selectedValues.includes(value);
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    return (
      <label key={value} className={classes.option}>
        <Checkbox
          size="xs"
          checked={isSelected}
          disabled={isFull && !isSelected}
          onChange={() => onChange(isSelected ? otherValues : [...selectedValues, value])}
        />
        <OptionText {...option} />
      </label>
    );
  }

  return (
    <>
      <OptionList {...list} renderOption={renderOption} />
      {isFull && (
        <Text role="status" size="xs" c="dimmed">
          You can choose up to {maxSelectedCount}.
        </Text>
      )}
    </>
  );
}
