import { Button, Group, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoArrowUndoOutline, IoDocumentTextOutline, IoTrashOutline } from "react-icons/io5";
import { Link, useLocation } from "react-router";
import { deleteResponses, restoreResponses } from "~/api/responses";
import { showToast } from "~/components/toasts";
import { showUndoToast } from "~/components/undo-toast";
import type { ReportSelection } from "~/features/reports/use-report-selection";
import { useSurvey } from "~/features/survey/survey-layout";
import { formatCount, formatNumber } from "~/text/quantities";
import classes from "./responses.module.css";
import type { RowSelection } from "./use-row-selection";

interface SelectionBarProps {
  selection: RowSelection;
  isDeletedView: boolean;
}

/** The actions on the selected rows. It shows nothing while there are none. */
export function SelectionBar({ selection, isDeletedView }: SelectionBarProps): ReactNode {
  const { id: surveyId } = useSurvey();
  const { search } = useLocation();
  const restoration = useMutation({
    mutationFn: (responseIds: string[]) => restoreResponses(surveyId, responseIds),
    onSuccess: (count, responseIds) => {
      selection.setSelected(responseIds, false);
      showToast(`${formatCount(count, "response")} restored.`);
    },
  });
  const deletion = useMutation({
    mutationFn: (responseIds: string[]) => deleteResponses(surveyId, responseIds),
    onSuccess: (count, responseIds) => {
      selection.setSelected(responseIds, false);
      showUndoToast({
        text: `${formatCount(count, "response")} deleted.`,
        onUndo: () => restoration.mutate(responseIds),
      });
    },
  });
  const action = isDeletedView
    ? { label: "Restore", color: "primary", icon: IoArrowUndoOutline, mutation: restoration }
    : { label: "Delete", color: "error", icon: IoTrashOutline, mutation: deletion };

  if (selection.ids.length === 0) return null;
  return (
    <Group role="group" aria-label="Selection" gap={4} pl="md" pr={8} py={6} className={classes.selectionBar}>
      <Text role="status" fz={13} flex="1 1 14rem">
        <b>{formatNumber(selection.ids.length)} selected.</b> Export takes only these.
      </Text>
      <Button variant="subtle" color="neutral" size="xs" px="xs" onClick={selection.clear}>
        Clear
      </Button>
      {!isDeletedView && (
        <Button
          component={Link}
          to={{ pathname: `/surveys/${surveyId}/reports`, search }}
          state={{ responseIds: selection.ids } satisfies ReportSelection}
          variant="default"
          size="xs"
          leftSection={<IoDocumentTextOutline size={16} aria-hidden />}
        >
          Create reports
        </Button>
      )}
      <Button
        variant="light"
        color={action.color}
        size="xs"
        leftSection={<action.icon size={16} aria-hidden />}
        loading={action.mutation.isPending}
        onClick={() => action.mutation.mutate(selection.ids)}
      >
        {action.label}
      </Button>
    </Group>
  );
}
