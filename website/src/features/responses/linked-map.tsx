import { Checkbox, Select } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { IoColorPaletteOutline } from "react-icons/io5";
import type { Schemas } from "~/api/client";
import type { DatasetQuestion } from "~/api/datasets";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { ResponseMap } from "~/features/response-map/response-map";
import { getRowTitle } from "./response-row";
import classes from "./responses.module.css";
import type { OpenResponse } from "./use-open-response";

const MAX_SHOWN_QUESTION_COUNT = 100;

interface LinkedMapProps {
  colorQuestions: DatasetQuestion[];
  colorQuestion: DatasetQuestion | undefined;
  openResponse: OpenResponse;
  onColorChange: (questionName: string | null) => void;
}

/** The map above the table. It marks the open response, and its view can be a filter. */
export function LinkedMap({
  colorQuestions,
  colorQuestion,
  openResponse,
  onColorChange,
}: LinkedMapProps): ReactNode {
  const { filter, updateFilter } = useResponseFilter();
  const [visibleArea, setVisibleArea] = useState<Schemas["BoundingBox"]>();
  const { row } = openResponse;

  function followArea(area: Schemas["BoundingBox"], hasMoved: boolean): void {
    setVisibleArea(area);
    if (filter.area && hasMoved) updateFilter({ area });
  }

  return (
    <div className={classes.map}>
      <ResponseMap
        filter={filter}
        colorQuestion={colorQuestion}
        selection={row?.position ? { ...row.position, label: getRowTitle(row) } : undefined}
        onSelect={openResponse.setId}
        onAreaChange={followArea}
      >
        <label className={classes.mapControl}>
          <Checkbox
            size="xs"
            disabled={!visibleArea}
            checked={filter.area !== undefined}
            onChange={({ target }) => updateFilter({ area: target.checked ? visibleArea : undefined })}
          />
          Filter by map area
        </label>
        {colorQuestions.length > 1 && (
          <Select
            aria-label="Colour by"
            classNames={{ input: classes.colorSelect }}
            size="xs"
            maw={{ xs: 220 }}
            flex="1 1 9rem"
            leftSection={<IoColorPaletteOutline size={16} aria-hidden />}
            searchable={colorQuestions.length > MAX_SHOWN_QUESTION_COUNT}
            limit={MAX_SHOWN_QUESTION_COUNT}
            comboboxProps={{ width: 260, position: "bottom-start", shadow: "md" }}
            data={colorQuestions.map(({ name, label }) => ({ value: name, label }))}
            value={colorQuestion?.name}
            onChange={onColorChange}
          />
        )}
      </ResponseMap>
    </div>
  );
}
