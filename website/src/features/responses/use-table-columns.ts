import { useLocalStorage } from "@mantine/hooks";
import { useMemo } from "react";
import type { Schemas } from "~/api/client";
import { useSurvey } from "~/features/survey/survey-layout";
import { findDefaultColorQuestion } from "./choice-colors";
import { listDefaultColumnNames, listOptionalColumns, type TableColumn } from "./table-columns";

export interface TableColumns {
  optionalColumns: TableColumn[];
  shownColumns: TableColumn[];
  /** Null restores the default. */
  setShownNames: (columnNames: string[] | null) => void;
}

/** The choice of columns, which this browser remembers for each survey. */
export function useTableColumns(table: Schemas["DatasetTable"]): TableColumns {
  const [storedNames, setShownNames] = useLocalStorage<string[] | null>({
    key: `cairnfield.columns.${useSurvey().id}`,
    defaultValue: null,
    getInitialValueInEffect: false,
  });
  return useMemo(() => {
    const optionalColumns = listOptionalColumns(table);
    const shownNames =
      storedNames ?? listDefaultColumnNames(optionalColumns, findDefaultColorQuestion(table.questions)?.name);
    const shownColumns = optionalColumns.filter(({ name }) => shownNames.includes(name));
    return { optionalColumns, shownColumns, setShownNames };
  }, [table, storedNames, setShownNames]);
}
