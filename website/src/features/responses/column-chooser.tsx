import { Button, Stack } from "@mantine/core";
import type { ReactNode } from "react";
import { IoOptionsOutline } from "react-icons/io5";
import { FilterPopover } from "~/features/response-filters/filter-popover";
import { Checklist } from "~/features/response-filters/option-lists";
import { MAX_COLUMN_COUNT } from "./table-columns";
import type { TableColumns } from "./use-table-columns";

function ColumnList({ optionalColumns, shownColumns, setShownNames }: TableColumns): ReactNode {
  return (
    <Stack gap="xs">
      <Checklist
        label="Columns"
        options={optionalColumns.map(({ name, label, question }) => ({
          value: name,
          label,
          description: question?.isInLatestVersion === false ? "Only in earlier versions" : undefined,
        }))}
        selectedValues={shownColumns.map(({ name }) => name)}
        maxSelectedCount={MAX_COLUMN_COUNT}
        onChange={setShownNames}
      />
      <Button variant="default" onClick={() => setShownNames(null)}>
        Reset columns
      </Button>
    </Stack>
  );
}

export function ColumnChooser({ columns }: { columns: TableColumns }): ReactNode {
  return (
    <FilterPopover
      renderTarget={(toggle) => (
        <Button
          variant="subtle"
          color="neutral"
          size="xs"
          px="xs"
          leftSection={<IoOptionsOutline size={16} aria-hidden />}
          onClick={toggle}
        >
          Columns
        </Button>
      )}
    >
      {() => <ColumnList {...columns} />}
    </FilterPopover>
  );
}
