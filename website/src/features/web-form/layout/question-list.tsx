import type { QuestionPath } from "@cairnfield/form-engine";
import { startTransition, useEffect, useState, type ReactNode } from "react";
import { QuestionView } from "../questions/question-view";

/** More than fill a screen. */
const BATCH_SIZE = 40;

interface QuestionListProps {
  paths: QuestionPath[];
  /** Mounted at once, so that it can be scrolled to. */
  scrollTargetName: string | undefined;
}

/** Mounts a long page in batches, so that its first questions can be answered while the rest follow. */
export function QuestionList({ paths, scrollTargetName }: QuestionListProps): ReactNode {
  const [mountLimit, setMountLimit] = useState(BATCH_SIZE);
  const targetIndex = paths.findIndex(({ name }) => name === scrollTargetName);
  const mountedCount = Math.max(mountLimit, targetIndex + BATCH_SIZE);
  // Without a limit, a question that skip logic reveals later cannot unmount the last one.
  const nextLimit = mountedCount < paths.length ? mountedCount + BATCH_SIZE : Infinity;
  useEffect(() => startTransition(() => setMountLimit(nextLimit)), [nextLimit]);

  return paths.slice(0, mountedCount).map((path) => <QuestionView key={path.name} {...path} />);
}
