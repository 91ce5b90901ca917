import { CloseButton } from "@mantine/core";
import type { ReactNode } from "react";
import type { Dataset } from "~/api/datasets";

interface ResponsePanelProps {
  responseId: string;
  dataset: Dataset;
  onClose: () => void;
  /** Undefined disables the button. */
  onPrevious?: () => void;
  onNext?: () => void;
}

/** Fills its parent, which sets the width and the height. */
export function ResponsePanel({ onClose }: ResponsePanelProps): ReactNode {
  return <CloseButton aria-label="Close response" onClick={onClose} />;
}
