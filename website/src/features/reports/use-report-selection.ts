import { useLocation, useNavigate } from "react-router";
import { z } from "zod";

const selectionSchema = z.object({ responseIds: z.array(z.uuid()).min(1) });

/** The table's selected rows. They travel as the history entry's state, being too many for an address. */
export type ReportSelection = z.output<typeof selectionSchema>;

interface ReportSelectionControls {
  /** Undefined unless the Reports tab was opened from a selection. */
  selection: ReportSelection | undefined;
  clearSelection: () => void;
}

export function useReportSelection(): ReportSelectionControls {
  const location = useLocation();
  const navigate = useNavigate();
  return {
    selection: selectionSchema.safeParse(location.state).data,
    clearSelection: () => void navigate({ search: location.search }, { replace: true }),
  };
}
