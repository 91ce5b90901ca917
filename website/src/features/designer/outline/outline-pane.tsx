import { CloseButton, Group, Text, TextInput, Title, UnstyledButton } from "@mantine/core";
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { IoAlertCircle, IoSearchOutline, IoSettingsOutline } from "react-icons/io5";
import { Pill } from "~/components/pill";
import { formatNumber } from "~/text/quantities";
import { getOutline } from "../edits/outline";
import { countQuestions } from "../edits/question-kinds";
import { IconButton } from "../icon-button";
import { useDesigner, useDesignerStore } from "../state/designer-context";
import { useDraftReview } from "../state/draft-review";
import { AddButtons } from "./add-buttons";
import { listExpandedRows, listMatchingRows } from "./outline-rows";
import { OutlineTree } from "./outline-tree";
import classes from "./outline.module.css";

function SettingsButton(): ReactNode {
  const { openEditor } = useDesignerStore().getState();
  const isSelected = useDesigner((state) => state.selection.kind === "settings");
  const hasIssues = useDraftReview().surveyIssues.some(({ field }) => field !== "questions");
  return (
    <UnstyledButton
      className={classes.settings}
      aria-current={isSelected}
      aria-description={hasIssues ? "has a problem" : undefined}
      onClick={() => openEditor({ kind: "settings" })}
    >
      <span className={classes.tile}>
        <IoSettingsOutline aria-hidden />
      </span>
      Title and quick capture
      <span className={classes.marks}>
        {hasIssues && <IoAlertCircle size={16} color="var(--cf-error)" aria-hidden />}
      </span>
    </UnstyledButton>
  );
}

function OutlineList({ searchText }: { searchText: string }): ReactNode {
  const questions = useDesigner((state) => state.definition.questions);
  const language = useDesigner((state) => state.definition.defaultLang);
  const collapsedIds = useDesigner((state) => state.collapsedIds);
  const outline = getOutline({ questions });
  const isFiltered = searchText.trim() !== "";
  const rows = useMemo(
    () => (isFiltered ? listMatchingRows(outline, searchText) : listExpandedRows(outline, collapsedIds)),
    [outline, isFiltered, searchText, collapsedIds],
  );

  if (rows.length > 0)
    return <OutlineTree outline={outline} rows={rows} language={language} isFiltered={isFiltered} />;
  return (
    <Text role="status" size="sm" c="dimmed" flex={1} px="lg" py="md">
      {isFiltered
        ? `No question matches “${searchText}”.`
        : "Your questions are listed here as you add them."}
    </Text>
  );
}

const MemoizedOutlineList = memo(OutlineList);

export function OutlinePane(): ReactNode {
  const questionCount = useDesigner((state) => countQuestions(state.definition));
  const [searchText, setSearchText] = useState<string>();
  const deferredSearchText = useDeferredValue(searchText ?? "");

  return (
    <>
      <Group justify="space-between" wrap="nowrap" h={56} flex="none" px="sm" data-native-undo>
        {searchText === undefined ? (
          <>
            <Group gap="xs" pl="sm">
              <Title order={2} fz="sm">
                Questions
              </Title>
              <Pill tone="neutral">{formatNumber(questionCount)}</Pill>
            </Group>
            <IconButton label="Search questions" icon={IoSearchOutline} onClick={() => setSearchText("")} />
          </>
        ) : (
          <TextInput
            flex={1}
            autoFocus
            aria-label="Search questions"
            placeholder="Search by label or name"
            leftSection={<IoSearchOutline size={16} aria-hidden />}
            rightSection={<CloseButton aria-label="Close search" onClick={() => setSearchText(undefined)} />}
            value={searchText}
            onChange={(event) => setSearchText(event.target.value)}
            onKeyDown={({ key }) => key === "Escape" && setSearchText(undefined)}
          />
        )}
      </Group>
      <SettingsButton />
      <MemoizedOutlineList searchText={deferredSearchText} />
      <AddButtons />
    </>
  );
}
