import { ActionIcon, Group, Text } from "@mantine/core";
import { useState, type ReactNode, type RefObject } from "react";
import { IoChevronBack, IoChevronForward } from "react-icons/io5";
import { formatNumber } from "~/text/quantities";

const PAGE_SIZE = 50;

interface Paging<Item> {
  pageItems: Item[];
  itemCount: number;
  startIndex: number;
  setStartIndex: (startIndex: number) => void;
}

/** Renders a long list one page at a time. A list that shrinks past the page shows its last one. */
export function usePaging<Item>(items: Item[]): Paging<Item> {
  const [requestedIndex, setStartIndex] = useState(0);
  const lastPageStartIndex = Math.max(0, Math.ceil(items.length / PAGE_SIZE) - 1) * PAGE_SIZE;
  const startIndex = Math.min(requestedIndex, lastPageStartIndex);
  const pageItems = items.slice(startIndex, startIndex + PAGE_SIZE);
  return { pageItems, itemCount: items.length, startIndex, setStartIndex };
}

interface PageControlsProps {
  paging: Paging<unknown>;
  /** Scrolled into view when the page changes. */
  listRef?: RefObject<HTMLElement | null>;
}

export function PageControls({ paging, listRef }: PageControlsProps): ReactNode {
  const { pageItems, itemCount, startIndex, setStartIndex } = paging;
  if (itemCount <= PAGE_SIZE) return null;
  const endIndex = startIndex + pageItems.length;

  function showPage(index: number): void {
    setStartIndex(index);
    listRef?.current?.scrollIntoView();
  }

  return (
    <Group justify="flex-end" gap={4} px="sm" py={6}>
      <Text size="sm" c="dimmed" mr="xs" role="status">
        {formatNumber(startIndex + 1)}–{formatNumber(endIndex)} of {formatNumber(itemCount)}
      </Text>
      <ActionIcon
        aria-label="Previous page"
        disabled={startIndex === 0}
        onClick={() => showPage(startIndex - PAGE_SIZE)}
      >
        <IoChevronBack size={18} aria-hidden />
      </ActionIcon>
      <ActionIcon aria-label="Next page" disabled={endIndex === itemCount} onClick={() => showPage(endIndex)}>
        <IoChevronForward size={18} aria-hidden />
      </ActionIcon>
    </Group>
  );
}
