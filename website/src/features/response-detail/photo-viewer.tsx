import { ActionIcon, Button, Group, Image, Modal, Text } from "@mantine/core";
import type { KeyboardEvent, ReactNode } from "react";
import { IoChevronBack, IoChevronForward, IoDownloadOutline, IoOpenOutline } from "react-icons/io5";
import type { FileEntry } from "./answers/answer-entries";

const OFFSETS_BY_KEY: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

interface PhotoViewerProps {
  photos: FileEntry[];
  /** Undefined closes the viewer. */
  openPhoto: FileEntry | undefined;
  onChange: (photo: FileEntry | undefined) => void;
}

export function PhotoViewer({ photos, openPhoto, onChange }: PhotoViewerProps): ReactNode {
  const index = photos.findIndex(({ file }) => file.id === openPhoto?.file.id);

  function showAdjacentPhoto(offset: number): void {
    onChange(photos.at((index + offset) % photos.length));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const offset = OFFSETS_BY_KEY[event.key];
    if (offset !== undefined) showAdjacentPhoto(offset);
  }

  return (
    <Modal
      opened={openPhoto !== undefined}
      title={<bdi>{openPhoto?.label}</bdi>}
      fullScreen
      radius={0}
      transitionProps={{ duration: 0 }}
      onClose={() => onChange(undefined)}
      onKeyDown={handleKeyDown}
    >
      <Image src={openPhoto?.file.url} alt={openPhoto?.label} fit="scale-down" h="calc(100dvh - 11.25rem)" />
      <Group justify="center" gap="xs" mt="md">
        {photos.length > 1 && (
          <Group gap="xs">
            <ActionIcon variant="default" aria-label="Previous photo" onClick={() => showAdjacentPhoto(-1)}>
              <IoChevronBack size={18} aria-hidden />
            </ActionIcon>
            <Text role="status" size="sm" c="dimmed">
              {index + 1} of {photos.length}
            </Text>
            <ActionIcon variant="default" aria-label="Next photo" onClick={() => showAdjacentPhoto(1)}>
              <IoChevronForward size={18} aria-hidden />
            </ActionIcon>
          </Group>
        )}
        <Button
          component="a"
          href={openPhoto?.file.url}
          target="_blank"
          variant="default"
          leftSection={<IoOpenOutline size={16} aria-hidden />}
        >
          Open original
        </Button>
        <Button
          component="a"
          href={openPhoto?.file.url}
          download
          variant="default"
          leftSection={<IoDownloadOutline size={16} aria-hidden />}
        >
          Download
        </Button>
      </Group>
    </Modal>
  );
}
