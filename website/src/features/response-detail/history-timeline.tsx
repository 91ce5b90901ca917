import { Button, Skeleton, Text } from "@mantine/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import { IoCheckmark, IoClipboardOutline, IoCreateOutline, IoTrashOutline } from "react-icons/io5";
import type { Schemas } from "~/api/client";
import { describeError } from "~/api/error-text";
import { fetchResponseHistory } from "~/api/responses";
import { IconTile } from "~/components/icon-tile";
import { Notice } from "~/components/notice";
import { ANONYMOUS_AUTHOR_NAME } from "~/text/fallback-names";
import { formatCount, formatTimestamp } from "~/text/quantities";
import type { Tone } from "~/theme/theme";
import { ChangeList } from "./change-list";
import classes from "./response-panel.module.css";
import { type ResponseRecord } from "./response-record";

interface EventProps {
  icon: IconType;
  tone: Tone;
  userName: string | null;
  action: string;
  time: string;
  children?: ReactNode;
}

function HistoryEvent({ icon, tone, userName, action, time, children }: EventProps): ReactNode {
  return (
    <li className={classes.event}>
      <IconTile icon={icon} tone={tone} size={26} isRound />
      <Text fz={13}>
        <Text component="bdi" inherit fw={600}>
          {userName ?? ANONYMOUS_AUTHOR_NAME}
        </Text>{" "}
        {action}
      </Text>
      <Text component="time" dateTime={time} size="xs" c="dimmed" mt={2}>
        {formatTimestamp(time)}
      </Text>
      <div className={classes.eventDetail}>{children}</div>
    </li>
  );
}

function RevisionEvents({
  record,
  revision,
}: {
  record: ResponseRecord;
  revision: Schemas["ResponseRevision"];
}): ReactNode {
  const { revisionNumber, revisedByName: userName, revisedAt, fileCount, surveyVersion } = revision;
  if (revisionNumber > 1) {
    return (
      <HistoryEvent
        icon={IoCreateOutline}
        tone="primary"
        userName={userName}
        action="edited"
        time={revisedAt}
      >
        <ChangeList record={record} revision={revision} />
      </HistoryEvent>
    );
  }
  return (
    <>
      <HistoryEvent icon={IoCheckmark} tone="success" userName={userName} action="sent" time={revisedAt}>
        {fileCount > 0 ? `Answers and ${formatCount(fileCount, "file")}` : "Answers, with no files"}
      </HistoryEvent>
      <HistoryEvent
        icon={IoClipboardOutline}
        tone="warning"
        userName={userName}
        action="started"
        time={record.response.createdAt}
      >
        Survey version {surveyVersion}
      </HistoryEvent>
    </>
  );
}

export function HistoryTimeline({ record }: { record: ResponseRecord }): ReactNode {
  const { id } = record.response;
  const query = useInfiniteQuery({
    queryKey: ["responses", id, "history"],
    queryFn: ({ pageParam }: { pageParam: number | undefined }) => fetchResponseHistory(id, pageParam),
    initialPageParam: undefined,
    getNextPageParam: ({ nextBefore }) => nextBefore,
  });
  if (query.isPending) return <Skeleton role="status" aria-label="Loading the history" h={88} />;

  const pages = query.data?.pages ?? [];
  const deletion = pages[0]?.deletion;
  return (
    <>
      <ol className={classes.timeline}>
        {deletion && (
          <HistoryEvent
            icon={IoTrashOutline}
            tone="error"
            userName={deletion.deletedByName}
            action="deleted"
            time={deletion.deletedAt}
          />
        )}
        {pages
          .flatMap(({ revisions }) => revisions)
          .map((revision) => (
            <RevisionEvents key={revision.revisionNumber} record={record} revision={revision} />
          ))}
      </ol>
      {query.isError && (
        <Notice
          tone="error"
          title="The history could not be loaded"
          action={
            <Button variant="default" size="xs" onClick={() => void query.refetch()}>
              Try again
            </Button>
          }
        >
          {describeError(query.error)}
        </Notice>
      )}
      {query.hasNextPage && (
        <Button
          variant="subtle"
          size="compact-sm"
          loading={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          Show earlier history
        </Button>
      )}
    </>
  );
}
