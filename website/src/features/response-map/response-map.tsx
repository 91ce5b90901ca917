import type { ReactNode } from "react";
import type { Schemas } from "~/api/client";
import type { DatasetQuestion, ResponseFilter } from "~/api/datasets";

export interface MapSelection {
  lat: number;
  lon: number;
  label: string;
}

interface ResponseMapProps {
  /** Its `area` is ignored, so that filtering by the map does not change the map. */
  filter: ResponseFilter;
  colorQuestion: DatasetQuestion | undefined;
  /** Ringed, labelled and brought into view. */
  selection?: MapSelection;
  onSelect: (responseId: string) => void;
  /** Called with the visible area after each move. */
  onAreaChange?: (area: Schemas["BoundingBox"]) => void;
  /** Controls to show beside the zoom buttons. */
  children?: ReactNode;
}

/** Fills its parent, which sets the height. */
export function ResponseMap({ children }: ResponseMapProps): ReactNode {
  return children;
}
