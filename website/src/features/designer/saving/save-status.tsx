import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { IoCloudDoneOutline, IoCloudOfflineOutline, IoCloudUploadOutline } from "react-icons/io5";
import { useStore } from "zustand";
import type { DraftSaver } from "./draft-saver";

const UNSAVED_APPEARANCE = { icon: IoCloudOfflineOutline, text: "Not saved", color: "var(--cf-warning)" };
const APPEARANCE_BY_STATUS = {
  saved: { icon: IoCloudDoneOutline, text: "Saved", color: "dimmed" },
  saving: { icon: IoCloudUploadOutline, text: "Saving…", color: "dimmed" },
  failed: UNSAVED_APPEARANCE,
  conflict: UNSAVED_APPEARANCE,
};

/** Not a live region, since it changes with every pause in typing. `SaveNotice` announces failures. */
export function SaveStatus({ saver }: { saver: DraftSaver }): ReactNode {
  const status = useStore(saver.stateStore, (state) => state.status);
  const { icon: Icon, text, color } = APPEARANCE_BY_STATUS[status];
  return (
    <Group role="group" aria-label="Save status" gap={6} c={color} miw={76} wrap="nowrap">
      <Icon size={18} aria-hidden />
      <Text size="sm">{text}</Text>
    </Group>
  );
}
