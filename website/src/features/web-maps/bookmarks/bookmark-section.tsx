import { Button, Text, UnstyledButton } from "@mantine/core";
import type { ReactNode } from "react";
import { IoAdd, IoBookmarkOutline, IoPencilOutline, IoScanOutline, IoTrashOutline } from "react-icons/io5";
import type { WebMap } from "~/api/web-maps";
import { confirmAction } from "~/components/confirmation";
import { IconTile } from "~/components/icon-tile";
import { openNameDialog } from "~/components/name-dialog";
import { Pill } from "~/components/pill";
import { RowMenu, type MenuAction } from "~/components/row-menu";
import { showErrorToast, showToast } from "~/components/toasts";
import { EditorSection } from "../editor-section";
import { describeMapError } from "../map-errors";
import type { Preview } from "../preview/use-preview";
import { SortableList } from "../sortable-list";
import classes from "../web-map-editor.module.css";
import { useBookmarks, type Bookmark } from "./use-bookmarks";

interface BookmarkRowProps {
  bookmark: Bookmark;
  isFirst: boolean;
  actions: MenuAction[];
  onSelect: () => void;
}

function BookmarkRow({ bookmark: { name }, isFirst, actions, onSelect }: BookmarkRowProps): ReactNode {
  return (
    <div className={classes.row}>
      <UnstyledButton className={classes.rowButton} aria-label={`Go to ${name}`} onClick={onSelect}>
        <IconTile icon={IoBookmarkOutline} tone={isFirst ? "primary" : "neutral"} size={32} />
        <Text component="span" size="sm" fw={500}>
          {name}
        </Text>
      </UnstyledButton>
      {isFirst && <Pill tone="primary">Opens here</Pill>}
      <RowMenu name={name} actions={actions} />
    </div>
  );
}

function reportFailure(error: unknown): void {
  showErrorToast(describeMapError(error));
}

export function BookmarkSection({ webMap, preview }: { webMap: WebMap; preview: Preview }): ReactNode {
  const { bookmarks, appendBookmark, saveBookmarks } = useBookmarks(webMap);

  /** A bookmark has no id, and names may repeat. */
  function getBookmarkId(bookmark: Bookmark): string {
    return `${bookmarks.filter(({ name }) => name === bookmark.name).indexOf(bookmark)}:${bookmark.name}`;
  }

  function openAddDialog(): void {
    const extent = preview.getVisibleExtent();
    openNameDialog({
      title: "Bookmark this view",
      label: "Name",
      placeholder: "Such as Town centre",
      submitLabel: "Add bookmark",
      onSubmit: (name) => appendBookmark({ name, ...extent }),
      describeFailure: describeMapError,
    });
  }

  function listActions(bookmark: Bookmark, moveActions: MenuAction[]): MenuAction[] {
    const index = bookmarks.indexOf(bookmark);
    const { name } = bookmark;

    function openRenameDialog(): void {
      openNameDialog({
        title: "Rename bookmark",
        label: "Name",
        initialName: name,
        submitLabel: "Rename",
        onSubmit: (newName) => saveBookmarks(bookmarks.with(index, { ...bookmark, name: newName })),
        describeFailure: describeMapError,
      });
    }

    function updateExtent(): void {
      saveBookmarks(bookmarks.with(index, { name, ...preview.getVisibleExtent() })).then(
        () => showToast(`“${name}” now shows this view.`),
        reportFailure,
      );
    }

    function confirmDeletion(): void {
      confirmAction({
        title: `Delete the bookmark “${name}”?`,
        message: "Crews will no longer see it in the map’s bookmarks.",
        confirmLabel: "Delete bookmark",
        onConfirm: () => void saveBookmarks(bookmarks.toSpliced(index, 1)).catch(reportFailure),
      });
    }

    return [
      { label: "Rename", icon: IoPencilOutline, onSelect: openRenameDialog },
      {
        label: "Update to this view",
        icon: IoScanOutline,
        isDisabled: !preview.isProjected,
        onSelect: updateExtent,
      },
      ...moveActions,
      { label: "Delete", icon: IoTrashOutline, isDestructive: true, onSelect: confirmDeletion },
    ];
  }

  return (
    <EditorSection
      title="Bookmarks"
      count={bookmarks.length}
      description={
        bookmarks.length === 0
          ? "Move the map to where your crews work, then bookmark the view. The app opens at the first bookmark."
          : "Crews jump to these, and can download them for offline use."
      }
      action={
        <Button
          variant="light"
          size="xs"
          leftSection={<IoAdd size={16} aria-hidden />}
          disabled={!preview.isProjected}
          onClick={openAddDialog}
        >
          Bookmark this view
        </Button>
      }
    >
      <SortableList
        label="Bookmarks"
        items={bookmarks}
        getId={getBookmarkId}
        getName={({ name }) => name}
        onReorder={(newBookmarks) => void saveBookmarks(newBookmarks).catch(reportFailure)}
        renderRow={(bookmark, moveActions) => (
          <BookmarkRow
            bookmark={bookmark}
            isFirst={bookmark === bookmarks[0]}
            actions={listActions(bookmark, moveActions)}
            onSelect={() => preview.showBookmark(bookmark)}
          />
        )}
      />
    </EditorSection>
  );
}
