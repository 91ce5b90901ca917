import { ActionIcon, Button, Group, Progress, Text, Tooltip } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoCloseOutline, IoDownloadOutline, IoRefreshOutline, IoTrashOutline } from "react-icons/io5";
import { deleteExport, getExportFileUrl, isExportActive, retryExport, type Export } from "~/api/exports";
import { IconTile } from "~/components/icon-tile";
import { MetadataText } from "~/components/metadata-text";
import { Notice } from "~/components/notice";
import { formatCount, formatFileSize, formatTimeAgo } from "~/text/quantities";
import { downloadWhenReady } from "./export-download";
import { FORMAT_DESCRIPTIONS } from "./export-formats";
import { describeFailure, describeProgress, EXPORT_ERROR_TEXTS } from "./export-text";
import classes from "./exports.module.css";

interface ExportProps {
  job: Export;
}

function ExportProgress({ job }: ExportProps): ReactNode {
  const { text, percent } = describeProgress(job);
  return (
    <>
      <Progress value={percent} animated={percent === 100} aria-label="Progress" size="sm" />
      <Text size="xs" c="dimmed" mt={4}>
        {text}
      </Text>
    </>
  );
}

function ExportFailure({ job }: ExportProps): ReactNode {
  const retry = useMutation({
    mutationFn: async () => downloadWhenReady(await retryExport(job.id)),
    meta: { errorTexts: EXPORT_ERROR_TEXTS },
  });
  const retryButton = (
    <Button
      variant="default"
      size="xs"
      leftSection={<IoRefreshOutline size={14} aria-hidden />}
      loading={retry.isPending}
      onClick={() => retry.mutate()}
    >
      Try again
    </Button>
  );
  return (
    <Notice tone="error" title="Failed" action={retryButton}>
      {describeFailure(job)}
    </Notice>
  );
}

function ExportNotices({ job: { notices }, isOpen }: ExportProps & { isOpen: boolean }): ReactNode {
  if (notices.length === 0) return null;
  return (
    <details className={classes.notices} open={isOpen}>
      <summary>{formatCount(notices.length, "note")} on what changed</summary>
      <ul>
        {notices.map(({ message }, index) => (
          <li key={index}>{message}</li>
        ))}
      </ul>
    </details>
  );
}

function ExportActions({ job, title }: ExportProps & { title: string }): ReactNode {
  const deletion = useMutation({ mutationFn: () => deleteExport(job.id) });
  const [deleteLabel, DeleteIcon] = isExportActive(job)
    ? ["Cancel", IoCloseOutline]
    : ["Delete", IoTrashOutline];
  return (
    <Group gap={4} wrap="nowrap">
      {job.status === "completed" && (
        <Tooltip label="Download">
          <ActionIcon
            component="a"
            href={getExportFileUrl(job.id)}
            download={job.fileName}
            variant="light"
            color="primary"
            aria-label={`Download ${title}`}
          >
            <IoDownloadOutline size={18} aria-hidden />
          </ActionIcon>
        </Tooltip>
      )}
      <Tooltip label={deleteLabel}>
        <ActionIcon
          aria-label={`${deleteLabel} ${title}`}
          loading={deletion.isPending}
          onClick={() => deletion.mutate()}
        >
          <DeleteIcon size={18} aria-hidden />
        </ActionIcon>
      </Tooltip>
    </Group>
  );
}

interface ExportRowProps extends ExportProps {
  title: string;
  isNewest: boolean;
}

export function ExportRow({ job, title, isNewest }: ExportRowProps): ReactNode {
  const { status, responseCount, sizeBytes } = job;
  const metadataTexts = [
    status === "completed" && responseCount !== null && formatCount(responseCount, "response"),
    sizeBytes !== null && formatFileSize(sizeBytes),
    job.createdByName,
    formatTimeAgo(job.createdAt),
  ].filter((text) => typeof text === "string");
  return (
    <li className={classes.row}>
      <IconTile
        icon={FORMAT_DESCRIPTIONS[job.format].icon}
        tone={status === "failed" ? "error" : "primary"}
      />
      <div>
        <Text size="sm" fw={600}>
          {title}
        </Text>
        <MetadataText parts={metadataTexts} />
      </div>
      <ExportActions job={job} title={title} />
      <div className={classes.details}>
        {isExportActive(job) && <ExportProgress job={job} />}
        {status === "failed" && <ExportFailure job={job} />}
        <ExportNotices job={job} isOpen={isNewest} />
      </div>
    </li>
  );
}
