import { Checkbox } from "@mantine/core";
import { useState, type ReactNode } from "react";
import type { Schemas } from "~/api/client";
import type { DatasetQuestion } from "~/api/datasets";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { ColorQuestionSelect } from "~/features/response-map/color-question-select";
import { ResponseMap } from "~/features/response-map/response-map";
import { getRowTitle } from "./response-row";
import classes from "./responses.module.css";
import type { OpenResponse } from "./use-open-response";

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
          <ColorQuestionSelect
            questions={colorQuestions}
            selectedQuestion={colorQuestion}
            onChange={onColorChange}
          />
        )}
      </ResponseMap>
    </div>
  );
}
