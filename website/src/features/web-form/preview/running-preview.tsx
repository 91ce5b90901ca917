import type { CompiledSurvey } from "@cairnfield/form-engine";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { getSurveyMapQuery } from "~/api/surveys";
import { FormProvider } from "../state/form-context";
import { createFormStore } from "../state/form-store";
import { replaceSurvey } from "../state/replace-survey";
import { AppHeader } from "./app-header";
import { PreviewScreen } from "./preview-screen";
import { revealQuestion } from "./selected-question";

interface RunningPreviewProps {
  survey: CompiledSurvey;
  surveyId: string;
  selectedQuestionName: string | undefined;
  /** False after a restart, which begins on the first page. */
  startsAtSelection: boolean;
  onSelectQuestion: (name: string) => void;
}

/** A question keeps its id when it is renamed, which typing a new question's label does on every key. */
function listNewNames(source: CompiledSurvey, target: CompiledSurvey): Map<string, string> {
  const namesById = new Map(target.definition.questions.map(({ id, name }) => [id, name]));
  return new Map(source.definition.questions.map(({ id, name }) => [name, namesById.get(id) ?? name]));
}

/** One trial response, which follows the survey and the selection as they change. */
export function RunningPreview({
  survey,
  surveyId,
  selectedQuestionName,
  startsAtSelection,
  onSelectQuestion,
}: RunningPreviewProps): ReactNode {
  const [store] = useState(() => createFormStore({ survey, language: survey.definition.defaultLang }));
  // The selection that needs no navigation, such as one made by a click in the preview.
  const settledNameRef = useRef(startsAtSelection ? undefined : selectedQuestionName);
  const { data: surveyMap } = useQuery(getSurveyMapQuery(surveyId));

  useEffect(() => {
    const isSettled = survey === store.getState().survey && selectedQuestionName === settledNameRef.current;
    replaceSurvey(store, survey, listNewNames(store.getState().survey, survey));
    store.setState({ markedQuestionName: selectedQuestionName });
    if (!isSettled && selectedQuestionName !== undefined) revealQuestion(store, selectedQuestionName);
    settledNameRef.current = selectedQuestionName;
  }, [store, survey, selectedQuestionName]);

  function selectQuestion(name: string): void {
    if (name === selectedQuestionName) return;
    settledNameRef.current = name;
    onSelectQuestion(name);
  }

  return (
    <FormProvider store={store} surveyMap={surveyMap}>
      <PreviewScreen header={<AppHeader />} onSelectQuestion={selectQuestion} />
    </FormProvider>
  );
}
