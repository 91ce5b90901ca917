import type { ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { Panel } from "~/components/panel";

export function FeedsPanel({ dataset }: { dataset: Dataset }): ReactNode {
  return <Panel title="Live feeds" description={dataset.tables.map(({ label }) => label).join(", ")} />;
}
