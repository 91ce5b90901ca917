import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { getExportListQuery, type Export, type ExportKind } from "~/api/exports";
import { QueryState } from "~/components/query-state";
import { FORMAT_DESCRIPTIONS } from "./export-formats";
import { ExportRow } from "./export-row";
import classes from "./exports.module.css";

interface ExportListProps {
  surveyId: string;
  kind: ExportKind;
  emptyState: ReactNode;
  /** By default, the format's name. */
  getTitle?: (job: Export) => string;
}

function getFormatTitle({ format, includesAttachments }: Export): string {
  return FORMAT_DESCRIPTIONS[format].name + (includesAttachments ? " with attachments" : "");
}

/** A survey's recent exports with their progress. It has no horizontal padding of its own. */
export function ExportList({
  surveyId,
  kind,
  emptyState,
  getTitle = getFormatTitle,
}: ExportListProps): ReactNode {
  return (
    <QueryState query={useQuery(getExportListQuery(surveyId, kind))}>
      {(jobs) =>
        jobs.length === 0 ? (
          emptyState
        ) : (
          <ul className={classes.list}>
            {jobs.map((job, index) => (
              <ExportRow key={job.id} job={job} title={getTitle(job)} isNewest={index === 0} />
            ))}
          </ul>
        )
      }
    </QueryState>
  );
}
