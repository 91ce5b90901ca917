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

/** For a window in which `SaveStatus` and `SaveNotice` scroll out of view. */
export function UnsavedReminder({ saver }: { saver: DraftSaver }): ReactNode {
  const isUnsaved = useStore(saver.stateStore, ({ status }) => status === "failed" || status === "conflict");
  const { icon: Icon, color } = UNSAVED_APPEARANCE;
  if (!isUnsaved) return null;
  return (
    <Group hiddenFrom="sm" justify="center" gap={6} pt={6} c={color} wrap="nowrap">
      <Icon size={16} aria-hidden />
      <Text size="xs" fw={600}>
        Changes are not saved yet
      </Text>
    </Group>
  );
}
