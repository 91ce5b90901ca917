import { Group, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { IoAdd, IoPencilOutline, IoRemove } from "react-icons/io5";
import { Pill } from "~/components/pill";
import { formatNumber } from "~/text/quantities";
import type { DefinitionChange } from "./definition-changes";

const MAX_LISTED_CHANGE_COUNT = 100;
const KIND_APPEARANCE = {
  added: { tone: "success", icon: IoAdd, children: "Added" },
  removed: { tone: "error", icon: IoRemove, children: "Removed" },
  changed: { tone: "info", icon: IoPencilOutline, children: "Changed" },
} as const;

export function ChangeList({ changes }: { changes: DefinitionChange[] }): ReactNode {
  const hiddenCount = changes.length - MAX_LISTED_CHANGE_COUNT;
  return (
    <Stack component="ul" aria-label="Changes" gap="xs" m={0} p={0}>
      {changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(({ kind, title, detail }, index) => (
        <Group key={index} component="li" gap="xs" align="flex-start" wrap="nowrap">
          <Group w={96} flex="none">
            <Pill {...KIND_APPEARANCE[kind]} />
          </Group>
          <Text size="sm" fw={500} miw={0} pt={2}>
            {title}
            {detail !== undefined && <Text span inherit c="dimmed" fw={400}>{` · ${detail}`}</Text>}
          </Text>
        </Group>
      ))}
      {hiddenCount > 0 && (
        <Text component="li" display="block" size="sm" c="dimmed">
          and {formatNumber(hiddenCount)} more
        </Text>
      )}
    </Stack>
  );
}
