import type { SurveyDefinition } from "@cairnfield/form-engine";
import { useDebouncedCallback } from "@mantine/hooks";
import { createContext, startTransition, use, useEffect, useMemo, useState, type ReactNode } from "react";
import { usePublishingState } from "~/features/publishing/use-publishing-state";
import { useSurvey } from "~/features/survey/survey-layout";
import { useDesignerStore } from "./designer-context";
import { indexIssues, type IssueIndex } from "./issue-index";

const REVIEW_DELAY_MS = 300;

/** What is derived from the whole draft, and so is computed only when typing pauses. */
interface DraftReview extends IssueIndex {
  /** The definition that was reviewed. */
  definition: SurveyDefinition;
  issueCount: number;
  changeCount: number;
  publishedDefinition: SurveyDefinition | undefined;
  /** Undefined while it loads. */
  publishedNames: ReadonlySet<string> | undefined;
}

const DraftReviewContext = createContext<DraftReview | null>(null);

export function useDraftReview(): DraftReview {
  const review = use(DraftReviewContext);
  if (!review) throw new Error("useDraftReview was called outside DraftReviewProvider");
  return review;
}

function useDebouncedDefinition(): SurveyDefinition {
  const store = useDesignerStore();
  const [definition, setDefinition] = useState(store.getState().definition);
  const scheduleUpdate = useDebouncedCallback(
    () => startTransition(() => setDefinition(store.getState().definition)),
    REVIEW_DELAY_MS,
  );
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.definition !== previousState.definition) scheduleUpdate();
      }),
    [store, scheduleUpdate],
  );
  return definition;
}

export function DraftReviewProvider({ children }: { children: ReactNode }): ReactNode {
  const { version } = useSurvey();
  const definition = useDebouncedDefinition();
  const { issues, changes, publishedDefinition, publishedNames } = usePublishingState(definition);
  const review = useMemo(
    () => ({
      ...indexIssues(definition, issues),
      definition,
      issueCount: issues.length,
      changeCount: changes.length,
      publishedDefinition,
      // A published version has at least one question.
      publishedNames: version === null || publishedNames.size > 0 ? publishedNames : undefined,
    }),
    [definition, issues, changes, publishedDefinition, publishedNames, version],
  );
  return <DraftReviewContext value={review}>{children}</DraftReviewContext>;
}
