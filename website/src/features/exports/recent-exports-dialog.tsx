import { Text } from "@mantine/core";
import { modals } from "@mantine/modals";
import { IoDownloadOutline } from "react-icons/io5";
import { StateMessage } from "~/components/state-message";
import { ExportList } from "./export-list";

const EMPTY_STATE = (
  <StateMessage
    icon={IoDownloadOutline}
    title="No recent exports"
    message="Choose a format from the Export menu, and its file will be listed here."
  />
);

export function openRecentExportsDialog(surveyId: string): void {
  modals.open({
    title: "Recent exports",
    size: 560,
    children: (
      <>
        <Text size="sm" c="dimmed" mb={4}>
          An export carries on when you close this, and downloads when it is ready. Files are kept for 7 days.
        </Text>
        <ExportList surveyId={surveyId} kind="data" emptyState={EMPTY_STATE} />
      </>
    ),
  });
}
