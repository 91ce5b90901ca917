import { Button, Chip, Group, Popover, Stack, Text, Tooltip } from "@mantine/core";
import { useRef, useState, type ReactNode } from "react";
import { IoAdd } from "react-icons/io5";
import { getOutline } from "../edits/outline";
import { getInsertionPlacement, getPlacementAfter, type Placement } from "../edits/placement";
import type { QuestionKind } from "../edits/question-kinds";
import { CONTAINER_KINDS, getDisplayTitle, KIND_DESCRIPTIONS, QUESTION_KINDS } from "../question-text";
import { useDesigner } from "../state/designer-context";
import { getSelectedId } from "../state/designer-store";
import { TypeGrid } from "../type-grid";
import { useQuestionActions } from "../use-question-actions";

const MAX_CHIP_TITLE_LENGTH = 24;

function TypeMenu({ onChoose }: { onChoose: (kind: QuestionKind, placement: Placement) => void }): ReactNode {
  const definition = useDesigner((state) => state.definition);
  const selectedId = useDesigner(getSelectedId);
  const [isOutside, setIsOutside] = useState(false);
  const { nodesById } = getOutline(definition);
  const placement = getInsertionPlacement(nodesById.get(selectedId ?? ""), "text");
  const parent = nodesById.get(placement.parentId ?? "");
  const fullTitle = parent ? getDisplayTitle(parent.question, definition.defaultLang) : "";
  const title =
    fullTitle.length > MAX_CHIP_TITLE_LENGTH ? `${fullTitle.slice(0, MAX_CHIP_TITLE_LENGTH)}…` : fullTitle;

  return (
    <>
      <TypeGrid
        onChoose={(kind) => onChoose(kind, parent && isOutside ? getPlacementAfter(parent) : placement)}
      />
      {parent && (
        <Group
          role="radiogroup"
          aria-label="Add it"
          gap="xs"
          p={8}
          pt="sm"
          style={{ borderTop: "1px solid var(--cf-border)" }}
        >
          <Text size="sm" c="dimmed" aria-hidden>
            Add it
          </Text>
          <Chip.Group
            value={isOutside ? "after" : "inside"}
            onChange={(value) => setIsOutside(value === "after")}
          >
            <Chip value="inside" variant="light" name="placement">
              Inside “{title}”
            </Chip>
            <Chip value="after" variant="light" name="placement">
              After “{title}”
            </Chip>
          </Chip.Group>
        </Group>
      )}
    </>
  );
}

export function AddButtons(): ReactNode {
  const { addQuestion } = useQuestionActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const buttonRef = useRef<HTMLButtonElement>(null);

  function closeMenu(): void {
    setIsMenuOpen(false);
    buttonRef.current?.focus();
  }

  function handleChoice(kind: QuestionKind, placement: Placement): void {
    closeMenu();
    addQuestion(kind, placement);
  }

  return (
    <Stack gap={6} px="md" py="sm" style={{ borderTop: "1px solid var(--cf-border)" }}>
      <Popover
        opened={isMenuOpen}
        onDismiss={closeMenu}
        position="top-start"
        width="min(45rem, 100vw - 16px)"
        shadow="lg"
        trapFocus
        middlewares={{ flip: false, shift: { padding: 8 }, size: true }}
        transitionProps={{ exitDuration: 0 }}
      >
        <Popover.Target>
          <Button
            ref={buttonRef}
            variant="light"
            h={40}
            leftSection={<IoAdd size={18} aria-hidden />}
            onClick={() => setIsMenuOpen(!isMenuOpen)}
          >
            Add question
          </Button>
        </Popover.Target>
        <Popover.Dropdown p="sm" style={{ overflowY: "auto" }}>
          <TypeMenu onChoose={handleChoice} />
        </Popover.Dropdown>
      </Popover>
      <Group gap={0} justify="space-between" wrap="nowrap">
        {CONTAINER_KINDS.map((kind) => (
          <Tooltip key={kind} label={KIND_DESCRIPTIONS[kind]} multiline w={240}>
            <Button
              variant="subtle"
              color="neutral"
              px={8}
              fw={500}
              flex="auto"
              aria-label={`Add ${kind}`}
              leftSection={<IoAdd size={16} aria-hidden />}
              styles={{ section: { marginInlineEnd: 2 } }}
              onClick={() => addQuestion(kind)}
            >
              {QUESTION_KINDS[kind].label}
            </Button>
          </Tooltip>
        ))}
      </Group>
    </Stack>
  );
}
