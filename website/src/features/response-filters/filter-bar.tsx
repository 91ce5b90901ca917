import { Group } from "@mantine/core";
import type { ReactNode } from "react";
import type { Dataset } from "~/api/datasets";

interface FilterBarProps {
  dataset: Dataset;
  hasSearch?: boolean;
  /** At the right of the filters. */
  children?: ReactNode;
}

export function FilterBar({ children }: FilterBarProps): ReactNode {
  return <Group justify="flex-end">{children}</Group>;
}
