import { ActionIcon, Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import {
  IoChevronBack,
  IoChevronForward,
  IoPlaySkipBackOutline,
  IoPlaySkipForwardOutline,
} from "react-icons/io5";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { formatNumber } from "~/text/quantities";
import type { RowPages } from "./use-row-pages";

const PAGE_BUTTONS = [
  { link: "first", label: "First page", icon: IoPlaySkipBackOutline },
  { link: "previous", label: "Previous page", icon: IoChevronBack },
  { link: "next", label: "Next page", icon: IoChevronForward },
  { link: "last", label: "Last page", icon: IoPlaySkipForwardOutline },
] as const;

function RowRange({ query, startIndex, rowCount }: RowPages): ReactNode {
  const { isFiltered } = useResponseFilter();
  if (!query.data || query.isPlaceholderData) return "Loading…";
  const range = `${formatNumber(startIndex + 1)}–${formatNumber(startIndex + query.data.rows.length)}`;
  if (rowCount === undefined) return range;
  return (
    <>
      {range} of{" "}
      <Text span inherit fw={700} c="var(--cf-text)">
        {formatNumber(rowCount)}
      </Text>{" "}
      {isFiltered && "matching "}
      {rowCount === 1 ? "response" : "responses"}
    </>
  );
}

/** `children` are controls beside the page buttons. */
export function TableFooter({ pages, children }: { pages: RowPages; children: ReactNode }): ReactNode {
  return (
    <Group gap={0} mih={44} pl="md" pr={8} py={4}>
      <Text role="status" fz={13} c="dimmed" flex="1 0 auto" py={4}>
        <RowRange {...pages} />
      </Text>
      <Group gap={2} ml="auto">
        {children}
        {PAGE_BUTTONS.map(({ link, label, icon: Icon }) => {
          const position = pages.links?.[link];
          return (
            <ActionIcon
              key={link}
              size={32}
              bg={position ? undefined : "transparent"}
              opacity={position ? undefined : 0.4}
              aria-label={label}
              disabled={!position}
              onClick={position && (() => pages.showPage(position))}
            >
              <Icon size={16} aria-hidden />
            </ActionIcon>
          );
        })}
      </Group>
    </Group>
  );
}
