import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import type { Schemas } from "~/api/client";
import type { Dataset } from "~/api/datasets";
import { QueryState } from "~/components/query-state";
import { ExportMenu } from "~/features/exports/export-menu";
import { FilterBar } from "~/features/response-filters/filter-bar";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { findDefaultColorQuestion, listColorQuestions } from "./choice-colors";
import { ColumnChooser } from "./column-chooser";
import { DetailPane } from "./detail-pane";
import { EmptyTable } from "./empty-table";
import { LinkedMap } from "./linked-map";
import { ResponseTable } from "./response-table";
import classes from "./responses.module.css";
import { SelectionBar } from "./selection-bar";
import { TableFooter } from "./table-footer";
import { useOpenResponse } from "./use-open-response";
import { useRowPages } from "./use-row-pages";
import { useRowSelection } from "./use-row-selection";
import { useTableColumns } from "./use-table-columns";

interface ResponseBrowserProps {
  dataset: Dataset;
  /** The dataset's table of responses. */
  table: Schemas["DatasetTable"];
}

/** Links the filters, the map, the table and the detail panel. */
export function ResponseBrowser({ dataset, table }: ResponseBrowserProps): ReactNode {
  const { filter, isFiltered } = useResponseFilter();
  const [isOldestFirst, setIsOldestFirst] = useState(false);
  const [colorQuestionName, setColorQuestionName] = useState<string | null>(null);
  const colorQuestions = listColorQuestions(table.questions);
  const colorQuestion =
    colorQuestions.find(({ name }) => name === colorQuestionName) ??
    findDefaultColorQuestion(table.questions);
  const columns = useTableColumns(table);
  const pages = useRowPages({
    filter,
    order: isOldestFirst ? "oldest_first" : "newest_first",
    columnNames: columns.shownColumns.map(({ name }) => name),
    colorQuestionName: colorQuestion?.name,
  });
  const openResponse = useOpenResponse(pages);
  const selection = useRowSelection(filter);
  const hasSelection = selection.ids.length > 0;
  const hasRows = Boolean(pages.query.data?.rows.length);
  const isSurveyEmpty = !isFiltered && pages.rowCount === 0;
  const hasMap = !isSurveyEmpty && dataset.hasLocations;
  const rowsRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    rowsRef.current?.scrollTo({ top: 0 });
  }, [pages.pageKey]);

  return (
    <>
      <FilterBar dataset={dataset} hasSearch>
        <ExportMenu
          dataset={dataset}
          filter={hasSelection ? { responseIds: selection.ids, isDeleted: filter.isDeleted } : filter}
          matchingCount={hasSelection ? selection.ids.length : pages.rowCount}
        />
      </FilterBar>
      <div className={classes.card}>
        {hasMap && (
          <LinkedMap
            colorQuestions={colorQuestions}
            colorQuestion={colorQuestion}
            openResponse={openResponse}
            onColorChange={setColorQuestionName}
          />
        )}
        <div ref={rowsRef} className={classes.rows} aria-busy={pages.query.isPlaceholderData}>
          <QueryState query={pages.query}>
            {({ rows }) =>
              hasRows ? (
                <ResponseTable
                  rows={rows}
                  columns={columns.shownColumns}
                  colorQuestion={hasMap ? colorQuestion : undefined}
                  selection={selection}
                  isSelectable={!pages.query.isPlaceholderData}
                  openId={openResponse.id}
                  isOldestFirst={isOldestFirst}
                  onOpen={openResponse.setId}
                  onReverseOrder={() => setIsOldestFirst(!isOldestFirst)}
                />
              ) : (
                <EmptyTable />
              )
            }
          </QueryState>
        </div>
        <SelectionBar selection={selection} isDeletedView={filter.isDeleted === true} />
        {hasRows && (
          <TableFooter pages={pages}>
            <ColumnChooser columns={columns} />
          </TableFooter>
        )}
      </div>
      <DetailPane
        dataset={dataset}
        openResponse={openResponse}
        onDeletionChange={(responseId) => selection.setSelected([responseId], false)}
      />
    </>
  );
}
