import type { ReactNode } from "react";
import type { QuestionSummary } from "~/api/dashboards";
import type { DatasetQuestion } from "~/api/datasets";
import { IconTile } from "~/components/icon-tile";
import { QUESTION_TYPES } from "~/features/survey/question-types";
import { formatCount } from "~/text/quantities";
import { BarList } from "./bar-list";
import classes from "./charts.module.css";
import { ChoiceDonut } from "./choice-donut";
import { Histogram } from "./histogram";
import { hasSingleValueBins, listFrequencyRows, listNumberBins, listPeriodBins } from "./summary-text";

const MAX_DONUT_CHOICE_COUNT = 4;
const MAX_BAR_COUNT = 6;

const ANSWER_NOUNS: Partial<Record<DatasetQuestion["type"], string>> = {
  photo: "photo",
  audio: "recording",
  signature: "signature",
  geopoint: "location",
};

function AnswerCount({ question: { type }, count }: { question: DatasetQuestion; count: number }): ReactNode {
  return (
    <div className={classes.answerCount}>
      <IconTile
        icon={QUESTION_TYPES[type].icon}
        tone={count === 0 ? "neutral" : "primary"}
        size={56}
        isRound
      />
      {count === 0 ? <span>No answers</span> : <b>{formatCount(count, ANSWER_NOUNS[type] ?? "answer")}</b>}
    </div>
  );
}

/** The chart that suits the question. */
export function SummaryChart({
  question,
  summary,
}: {
  question: DatasetQuestion;
  summary: QuestionSummary;
}): ReactNode {
  switch (summary.kind) {
    case "count":
      return <AnswerCount question={question} count={summary.answeredCount} />;
    case "numbers":
      return <Histogram bins={listNumberBins(summary)} hasEdgeTicks={!hasSingleValueBins(summary)} />;
    case "periods":
      return <Histogram bins={listPeriodBins(summary)} hasEdgeTicks={false} />;
    case "frequencies":
      return question.type === "select_one" && question.choiceCount <= MAX_DONUT_CHOICE_COUNT ? (
        <ChoiceDonut question={question} summary={summary} />
      ) : (
        <BarList question={question} rows={listFrequencyRows(summary, MAX_BAR_COUNT)} />
      );
  }
}
