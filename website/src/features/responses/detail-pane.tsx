import { Drawer } from "@mantine/core";
import { useMediaQuery } from "@mantine/hooks";
import type { ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { ResponsePanel } from "~/features/response-detail/response-panel";
import classes from "./responses.module.css";
import type { OpenResponse } from "./use-open-response";

interface DetailPaneProps {
  dataset: Dataset;
  openResponse: OpenResponse;
  onDeletionChange: (responseId: string) => void;
}

/** Beside the page in a wide window. In a narrower one it covers the page, and on a phone all of it. */
export function DetailPane({ dataset, openResponse, onDeletionChange }: DetailPaneProps): ReactNode {
  const { id, setId, openPrevious, openNext } = openResponse;
  const isWide = useMediaQuery("(min-width: 75em)", false, { getInitialValueInEffect: false });
  const closePanel = (): void => setId(undefined);
  const panel = id !== undefined && (
    <ResponsePanel
      responseId={id}
      dataset={dataset}
      onClose={closePanel}
      onPrevious={openPrevious}
      onNext={openNext}
      onDeletionChange={() => onDeletionChange(id)}
    />
  );
  if (isWide) return panel && <div className={classes.detailPane}>{panel}</div>;
  return (
    // Escape would also reach this drawer from a dialog that the panel opens, and discard its input.
    <Drawer.Root
      opened={id !== undefined}
      position="right"
      size="md"
      closeOnEscape={false}
      onClose={closePanel}
    >
      <Drawer.Overlay />
      <Drawer.Content aria-label="Response">{panel}</Drawer.Content>
    </Drawer.Root>
  );
}
