import { Box, Button, Modal, Radio, SimpleGrid, Stack, Text } from "@mantine/core";
import { useMemo, useState, type ReactNode } from "react";
import { DialogButtons } from "~/components/dialog-buttons";
import type { MergeSide } from "../merge/merge-values";
import { useDesigner } from "../state/designer-context";
import classes from "./conflict-dialog.module.css";
import { getConflictKey, groupConflicts } from "./conflict-text";
import type { Draft, DraftSaver } from "./draft-saver";

const SIDES: MergeSide[] = ["local", "remote"];

interface ConflictDialogProps {
  saver: DraftSaver;
  remoteDraft: Draft;
  onClose: () => void;
}

export function ConflictDialog({ saver, remoteDraft, onClose }: ConflictDialogProps): ReactNode {
  const local = useDesigner((state) => state.definition);
  const groups = useMemo(
    () =>
      groupConflicts(saver.previewMerge(remoteDraft).conflicts, { local, remote: remoteDraft.definition }),
    [saver, remoteDraft, local],
  );
  const [sidesByKey, setSidesByKey] = useState<Partial<Record<string, MergeSide>>>({});
  const authorName = remoteDraft.updatedByName ?? "Someone else";
  const sideLabels = { local: "Keep mine", remote: "Keep theirs" };

  return (
    <Modal opened size="lg" title="Choose which changes to keep" onClose={onClose}>
      <Stack gap="md">
        <Text size="sm">
          {authorName} changed this survey while you were editing it. Everything else that you both did is
          kept.
        </Text>
        {groups.map(({ key, title, lines }) => (
          <Radio.Group
            key={key}
            label={title}
            value={sidesByKey[key] ?? null}
            onChange={(side: MergeSide) => setSidesByKey({ ...sidesByKey, [key]: side })}
          >
            <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
              {SIDES.map((side) => (
                <Radio.Card key={side} value={side} className={classes.side}>
                  <Radio.Indicator iconColor="var(--cf-on-brand)" />
                  <Box miw={0}>
                    <Text size="sm" fw={600}>
                      {sideLabels[side]}
                    </Text>
                    {lines[side].map((line) => (
                      <Text key={line} size="sm" className={classes.line}>
                        {line}
                      </Text>
                    ))}
                  </Box>
                </Radio.Card>
              ))}
            </SimpleGrid>
          </Radio.Group>
        ))}
        <DialogButtons>
          <Button variant="default" onClick={onClose}>
            Decide later
          </Button>
          <Button
            disabled={groups.some(({ key }) => sidesByKey[key] === undefined)}
            onClick={() =>
              saver.resolveConflicts((conflict) => sidesByKey[getConflictKey(conflict)] ?? "remote")
            }
          >
            Save these choices
          </Button>
        </DialogButtons>
      </Stack>
    </Modal>
  );
}
