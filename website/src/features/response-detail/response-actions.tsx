import { ActionIcon, Button, Group, Text, Tooltip } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { addDays } from "date-fns";
import type { ReactNode } from "react";
import { IoArrowUndoOutline, IoCreateOutline, IoPrintOutline, IoTrashOutline } from "react-icons/io5";
import { Link, useLocation } from "react-router";
import { RESTORE_PERIOD_DAYS } from "~/api/limits";
import { deleteResponses, restoreResponses, type SurveyResponse } from "~/api/responses";
import { confirmAction } from "~/components/confirmation";
import { showErrorToast, showToast } from "~/components/toasts";
import { CreateReportButton } from "~/features/reports/create-report-button";
import { formatDate } from "~/text/quantities";

interface ActionProps {
  response: SurveyResponse;
  onDeletionChange: () => void;
}

function RestoreAction({
  response,
  deletedAt,
  onDeletionChange,
}: ActionProps & { deletedAt: string }): ReactNode {
  const restoration = useMutation({
    mutationFn: async () => {
      const restoredCount = await restoreResponses(response.surveyId, [response.id]);
      onDeletionChange();
      if (restoredCount > 0) showToast("The response was restored.");
      else
        showErrorToast("Nothing was restored. Its 30 days have passed, or someone else restored it first.");
    },
  });
  return (
    <Group justify="space-between" gap="xs" wrap="nowrap">
      <Text size="xs" c="dimmed">
        Left out of the table, exports and feeds. Restorable until{" "}
        {formatDate(addDays(deletedAt, RESTORE_PERIOD_DAYS))}.
      </Text>
      <Button
        flex="none"
        leftSection={<IoArrowUndoOutline size={16} aria-hidden />}
        loading={restoration.isPending}
        onClick={() => restoration.mutate()}
      >
        Restore
      </Button>
    </Group>
  );
}

function DeleteAction({ response, onDeletionChange }: ActionProps): ReactNode {
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteResponses(response.surveyId, [response.id]);
      onDeletionChange();
      showToast("The response was deleted.");
    },
  });

  function confirmDeletion(): void {
    confirmAction({
      title: "Delete this response?",
      message: `It leaves the table, map, charts, exports and feeds. You can restore it for ${RESTORE_PERIOD_DAYS} days.`,
      confirmLabel: "Delete response",
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <Tooltip label="Delete">
      <ActionIcon
        color="error"
        ms="auto"
        aria-label="Delete"
        loading={deletion.isPending}
        onClick={confirmDeletion}
      >
        <IoTrashOutline size={18} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}

export function ResponseActions(props: ActionProps): ReactNode {
  const { response } = props;
  const { search } = useLocation();
  const responsePath = `/surveys/${response.surveyId}/responses/${response.id}`;
  if (response.deletedAt !== undefined) return <RestoreAction {...props} deletedAt={response.deletedAt} />;
  return (
    <Group gap={6}>
      {/* The editor returns to the table with the same `search`, which holds its filters. */}
      <Button
        component={Link}
        to={{ pathname: `${responsePath}/edit`, search }}
        variant="default"
        px="sm"
        leftSection={<IoCreateOutline size={16} aria-hidden />}
      >
        Edit
      </Button>
      <CreateReportButton responseId={response.id} />
      <Tooltip label="Print">
        <ActionIcon
          component={Link}
          to={`${responsePath}/print`}
          target="_blank"
          variant="default"
          aria-label="Print"
        >
          <IoPrintOutline size={18} aria-hidden />
        </ActionIcon>
      </Tooltip>
      <DeleteAction {...props} />
    </Group>
  );
}
