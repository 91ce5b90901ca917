import { Title } from "@mantine/core";
import { useInViewport } from "@mantine/hooks";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useId, useState, type ReactNode } from "react";
import { getSummariesQuery, MAX_SUMMARIZED_QUESTION_COUNT } from "~/api/dashboards";
import type { Dataset } from "~/api/datasets";
import { ErrorState } from "~/components/query-state";
import { ShowAllButton } from "~/components/show-all-button";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { useSurvey } from "~/features/survey/survey-layout";
import { formatCount } from "~/text/quantities";
import { listFeaturedQuestions, listOverviewQuestions, type OverviewQuestion } from "./overview-questions";
import classes from "./overview.module.css";
import { QuestionCard } from "./question-card";

interface QuestionBatchProps {
  /** As many as one request takes. */
  questions: OverviewQuestion[];
  isFirst: boolean;
}

/** Any batch but the first is loaded, and follows the filter, only while it is on screen. */
function QuestionBatch({ questions, isFirst }: QuestionBatchProps): ReactNode {
  const { filter } = useResponseFilter();
  const { ref, inViewport } = useInViewport();
  const references = questions.map(({ tableName, name }) => ({ tableName, questionName: name }));
  const query = useQuery({
    ...getSummariesQuery(useSurvey().id, filter, references),
    enabled: isFirst || inViewport,
    placeholderData: keepPreviousData,
  });
  const { data: summaries, isPlaceholderData } = query;
  if (query.isError && !summaries)
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;

  const isDeferred = !isFirst && !inViewport && !summaries;
  return (
    <div
      ref={ref}
      className={classes.questionGrid}
      data-is-deferred={isDeferred || undefined}
      data-is-stale={isPlaceholderData || undefined}
      aria-busy={!summaries || isPlaceholderData}
    >
      {!isDeferred &&
        questions.map((question, index) => (
          <QuestionCard
            key={`${question.tableName}/${question.name}`}
            question={question}
            summary={summaries?.[index]}
          />
        ))}
    </div>
  );
}

function splitIntoBatches(questions: OverviewQuestion[]): OverviewQuestion[][] {
  const batchSize = MAX_SUMMARIZED_QUESTION_COUNT;
  return Array.from({ length: Math.ceil(questions.length / batchSize) }, (_, index) =>
    questions.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function QuestionSection({ dataset }: { dataset: Dataset }): ReactNode {
  const titleId = useId();
  const [showsAll, setShowsAll] = useState(false);
  const questions = listOverviewQuestions(dataset);
  const featuredQuestions = listFeaturedQuestions(questions);
  if (questions.length === 0) return null;

  return (
    <section className={classes.questions} aria-labelledby={titleId}>
      <div className={classes.sectionHeader}>
        <Title order={2} id={titleId} fz={15}>
          Answers by question
        </Title>
        {questions.length > featuredQuestions.length && (
          <ShowAllButton
            size="compact-sm"
            fz={13}
            ml="auto"
            countText={formatCount(questions.length, "question")}
            isExpanded={showsAll}
            onChange={setShowsAll}
          />
        )}
      </div>
      {splitIntoBatches(showsAll ? questions : featuredQuestions).map((batch, index) => (
        // A summary is matched to its question by position, so other questions need a new batch.
        <QuestionBatch
          key={`${String(showsAll)}:${dataset.versions.length}:${index}`}
          questions={batch}
          isFirst={index === 0}
        />
      ))}
    </section>
  );
}
