import {
  listTypeChangeIssues,
  validateDefinition,
  type DefinitionIssue,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { getPublishedQuestionsQuery, getVersionDefinitionQuery } from "~/api/versions";
import { useSurvey } from "~/features/survey/survey-layout";
import { listDefinitionChanges, type DefinitionChange } from "./definition-changes";

interface PublishingState {
  /** What blocks publishing. */
  issues: DefinitionIssue[];
  /** Since the latest version. Empty while there is no `publishedDefinition`. */
  changes: DefinitionChange[];
  /** Undefined before the first version, and while the latest one loads. */
  publishedDefinition: SurveyDefinition | undefined;
  /** The question names of every published version. */
  publishedNames: Set<string>;
}

/** Compares a draft of the current route's survey with what has been published. */
export function usePublishingState(definition: SurveyDefinition): PublishingState {
  const { id, version } = useSurvey();
  const enabled = version !== null;
  const { data: publishedDefinition } = useQuery({ ...getVersionDefinitionQuery(id, version ?? 0), enabled });
  const { data: publishedQuestions } = useQuery({ ...getPublishedQuestionsQuery(id, version), enabled });

  const issues = useMemo(
    () => [...validateDefinition(definition), ...listTypeChangeIssues(definition, publishedQuestions ?? [])],
    [definition, publishedQuestions],
  );
  const changes = useMemo(
    () => (publishedDefinition ? listDefinitionChanges(publishedDefinition, definition) : []),
    [definition, publishedDefinition],
  );
  const publishedNames = useMemo(
    () => new Set(publishedQuestions?.map(({ name }) => name)),
    [publishedQuestions],
  );
  return { issues, changes, publishedDefinition, publishedNames };
}
