import { Combobox, Group, Loader, Text, TextInput, useCombobox } from "@mantine/core";
import { useDebouncedValue } from "@mantine/hooks";
import { useQueries, useQuery } from "@tanstack/react-query";
import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { IoSearchOutline } from "react-icons/io5";
import { describeError } from "~/api/error-text";
import {
  formatProjectionCode,
  getProjectionQuery,
  getProjectionSearchQuery,
  WEB_MERCATOR_WKID,
  WGS84_WKID,
  type Projection,
} from "~/api/projections";

const SEARCH_DELAY_MS = 250;
const SUGGESTED_WKIDS = [WEB_MERCATOR_WKID, WGS84_WKID];

interface ProjectionSelectProps {
  label: string;
  description?: string;
  error?: ReactNode;
  /** A WKID. */
  value: number | null;
  onChange: (wkid: number) => void;
}

interface ProjectionSearch {
  projections: Projection[];
  isSearching: boolean;
  emptyText: string;
}

function useProjectionSearch(searchText: string): ProjectionSearch {
  const [debouncedText] = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const search = useQuery({ ...getProjectionSearchQuery(debouncedText), enabled: debouncedText !== "" });
  const suggestions = useQueries({ queries: SUGGESTED_WKIDS.map(getProjectionQuery) });
  if (searchText === "") {
    const projections = suggestions.flatMap(({ data }) => data ?? []);
    return { projections, isSearching: false, emptyText: "Type a name, a place or a code." };
  }
  if (searchText !== debouncedText || search.isPending) {
    return { projections: [], isSearching: true, emptyText: "Searching…" };
  }
  const emptyText = search.isError
    ? describeError(search.error)
    : "No projection matches. Try a country, or an EPSG code or Esri WKID.";
  return { projections: search.data ?? [], isSearching: false, emptyText };
}

function ProjectionOption({ projection }: { projection: Projection }): ReactNode {
  return (
    <Combobox.Option value={String(projection.wkid)}>
      <Group justify="space-between" gap="sm" wrap="nowrap" align="baseline">
        <Text size="sm" fw={500}>
          {projection.name}
        </Text>
        <Text size="xs" flex="none">
          {formatProjectionCode(projection)}
        </Text>
      </Group>
      <Text size="xs" lineClamp={1} opacity={0.85}>
        {[projection.units, projection.areaOfUse?.name].filter(Boolean).join(" · ")}
      </Text>
    </Combobox.Option>
  );
}

export function ProjectionSelect({ value, onChange, ...fieldProps }: ProjectionSelectProps): ReactNode {
  // Null while the field shows the chosen projection.
  const [typedText, setTypedText] = useState<string | null>(null);
  const combobox = useCombobox({ onDropdownClose: () => combobox.resetSelectedOption() });
  const { projections, isSearching, emptyText } = useProjectionSearch(typedText?.trim() ?? "");
  const { data: chosen } = useQuery({ ...getProjectionQuery(value ?? 0), enabled: value !== null });
  const chosenText = chosen ? `${chosen.name} (${formatProjectionCode(chosen)})` : String(value ?? "");
  const inputRef = useRef<HTMLInputElement>(null);
  const isTyping = typedText !== null;

  // The name can arrive after the focus. Unless it is selected again, typing would append to it.
  useLayoutEffect(() => {
    if (!isTyping && document.activeElement === inputRef.current) inputRef.current?.select();
  }, [chosenText, isTyping]);

  function endSearch(): void {
    setTypedText(null);
    combobox.closeDropdown();
  }

  return (
    <Combobox
      store={combobox}
      shadow="md"
      onOptionSubmit={(wkid) => {
        onChange(Number(wkid));
        endSearch();
      }}
    >
      <Combobox.Target withExpandedAttribute>
        <TextInput
          {...fieldProps}
          ref={inputRef}
          role="combobox"
          placeholder="Such as British National Grid, Texas or 27700"
          maxLength={200}
          leftSection={isSearching ? <Loader size={16} /> : <IoSearchOutline size={16} aria-hidden />}
          value={typedText ?? chosenText}
          onChange={(event) => {
            setTypedText(event.target.value);
            combobox.resetSelectedOption();
            combobox.openDropdown();
          }}
          onKeyDown={(event) => {
            // Enter would otherwise submit the form with the projection that was chosen before the search.
            if (event.key === "Enter" && isTyping) event.preventDefault();
          }}
          onFocus={(event) => event.target.select()}
          onClick={() => combobox.openDropdown()}
          onBlur={endSearch}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        <Combobox.Options aria-label="Projections" mah={280} style={{ overflowY: "auto" }}>
          {projections.map((projection) => (
            <ProjectionOption key={projection.wkid} projection={projection} />
          ))}
        </Combobox.Options>
        {projections.length === 0 && <Combobox.Empty role="status">{emptyText}</Combobox.Empty>}
      </Combobox.Dropdown>
    </Combobox>
  );
}
