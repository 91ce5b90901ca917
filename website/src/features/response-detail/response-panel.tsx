import { ActionIcon, Group, Text, Title } from "@mantine/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoChevronDown, IoChevronUp, IoClose, IoCompassOutline } from "react-icons/io5";
import { isNotFoundError } from "~/api/client";
import type { Dataset } from "~/api/datasets";
import { getResponseQuery } from "~/api/responses";
import { QueryState } from "~/components/query-state";
import { StateMessage } from "~/components/state-message";
import { formatTimestamp } from "~/text/quantities";
import { PanelBody } from "./panel-body";
import { ResponseActions } from "./response-actions";
import { ResponseMarks } from "./response-marks";
import classes from "./response-panel.module.css";
import { useResponseRecord } from "./use-response-record";

interface ResponsePanelProps {
  responseId: string;
  dataset: Dataset;
  onClose: () => void;
  /** Undefined disables the button. */
  onPrevious?: () => void;
  onNext?: () => void;
  /** Called after the response is deleted or restored. */
  onDeletionChange: () => void;
}

function PendingState({ query }: { query: UseQueryResult }): ReactNode {
  if (!isNotFoundError(query.error)) return <QueryState query={query}>{() => null}</QueryState>;
  return (
    <StateMessage
      icon={IoCompassOutline}
      tone="neutral"
      title="Response not found"
      message="The link may be wrong, or the response was deleted more than 30 days ago."
    />
  );
}

/** Fills its parent, which sets the width and the height. The header's buttons keep the focus between responses. */
export function ResponsePanel({
  responseId,
  dataset,
  onClose,
  onPrevious,
  onNext,
  onDeletionChange,
}: ResponsePanelProps): ReactNode {
  const { record, pendingQuery } = useResponseRecord(
    useQuery(getResponseQuery(responseId)),
    dataset.language,
  );
  return (
    <section className={classes.panel} aria-label="Response">
      <div className={classes.header}>
        <Group gap={0} wrap="nowrap" align="flex-start" me={-8}>
          <Title order={2} fz={18} fw={700} lineClamp={2} flex={1} mt={5}>
            <bdi>{record?.title ?? "Response"}</bdi>
          </Title>
          <ActionIcon
            className={classes.stepButton}
            aria-label="Previous response"
            disabled={!onPrevious}
            onClick={onPrevious}
          >
            <IoChevronUp size={18} aria-hidden />
          </ActionIcon>
          <ActionIcon
            className={classes.stepButton}
            aria-label="Next response"
            disabled={!onNext}
            onClick={onNext}
          >
            <IoChevronDown size={18} aria-hidden />
          </ActionIcon>
          <ActionIcon aria-label="Close response" onClick={onClose}>
            <IoClose size={20} aria-hidden />
          </ActionIcon>
        </Group>
        {record && (
          <Group gap={6} mih={24}>
            <Text fz={13} c="dimmed" me={2}>
              <bdi>{record.authorName}</bdi> · {formatTimestamp(record.response.receivedAt)}
            </Text>
            <ResponseMarks response={record.response} />
          </Group>
        )}
      </div>
      {record ? (
        <>
          <PanelBody key={responseId} record={record} dataset={dataset} />
          <div className={classes.footer}>
            <ResponseActions
              key={responseId}
              response={record.response}
              onDeletionChange={onDeletionChange}
            />
          </div>
        </>
      ) : (
        <PendingState query={pendingQuery} />
      )}
    </section>
  );
}
