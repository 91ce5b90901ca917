import { Title } from "@mantine/core";
import { useId, useState, type ReactNode } from "react";
import { useNavigate, useSearchParams } from "react-router";
import type { DatasetQuestion } from "~/api/datasets";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { ColorQuestionSelect } from "~/features/response-map/color-question-select";
import { ResponseMap } from "~/features/response-map/response-map";
import { findDefaultColorQuestion, listColorQuestions } from "~/features/responses/choice-colors";
import { getResponsePath } from "~/features/responses/response-path";
import { useSurvey } from "~/features/survey/survey-layout";
import classes from "./overview.module.css";

/** `questions` are those outside every repeat. */
export function LocationsCard({ questions }: { questions: DatasetQuestion[] }): ReactNode {
  const titleId = useId();
  const { id: surveyId } = useSurvey();
  const { filter } = useResponseFilter();
  const [searchParams] = useSearchParams();
  const navigate = useNavigate();
  const [chosenName, setChosenName] = useState<string | null>(null);
  const colorQuestions = listColorQuestions(questions);
  const colorQuestion =
    colorQuestions.find(({ name }) => name === chosenName) ?? findDefaultColorQuestion(questions);

  function openResponse(responseId: string): void {
    void navigate(getResponsePath(surveyId, responseId, searchParams));
  }

  return (
    <section className={classes.locations} aria-labelledby={titleId}>
      <div className={classes.cardHeader}>
        <Title order={2} id={titleId} fz={15} mr="auto">
          Locations
        </Title>
        {colorQuestions.length > 0 && (
          <ColorQuestionSelect
            questions={colorQuestions}
            selectedQuestion={colorQuestion}
            onChange={setChosenName}
          />
        )}
      </div>
      <div className={classes.map}>
        <ResponseMap filter={filter} colorQuestion={colorQuestion} onSelect={openResponse} />
      </div>
    </section>
  );
}
