import { useRef, useState, type ReactNode, type SyntheticEvent } from "react";
import { Notice } from "~/components/notice";
import { FormDirection } from "../layout/form-direction";
import { FormFooter } from "../layout/form-footer";
import { FormPage } from "../layout/form-page";
import { FormProgress } from "../layout/form-progress";
import { useFormHost, useFormSelector } from "../state/form-context";
import type { FormSession } from "../state/form-store";
import classes from "./preview.module.css";
import { locateQuestion, type QuestionLocation } from "./selected-question";

const SCROLL_MARGIN_PX = 32;
const ABSENCE_TEXTS: Partial<Record<QuestionLocation["status"], string>> = {
  hidden: "With these answers, skip logic hides the question you are editing.",
  always_hidden: "The question you are editing is set to Hidden, or is in a group that is.",
  no_rows: "The question you are editing is in a repeat that has no rows with these answers.",
  unlabelled: "This calculation has no label, so it is worked out without being shown.",
  blank_note: "This note has no text, so it is not shown.",
  empty_group: "This group has no question to show.",
};

interface PreviewScreenProps {
  header: ReactNode;
  /** Called when a question is clicked or answered. */
  onSelectQuestion?: (name: string) => void;
}

/** The form inside the preview's frame. Submit validates and stores nothing. */
export function PreviewScreen({ header, onSelectQuestion }: PreviewScreenProps): ReactNode {
  const { store } = useFormHost();
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [validState, setValidState] = useState<FormSession["formState"]>();
  const isValidated = useFormSelector(({ formState }) => formState === validState);
  const absenceText = useFormSelector((form) =>
    form.markedQuestionName === undefined
      ? undefined
      : ABSENCE_TEXTS[locateQuestion(form, form.markedQuestionName).status],
  );

  // `scrollIntoView` would also scroll the designer's page.
  function scrollToQuestion(element: HTMLElement | undefined): void {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const top = element ? element.offsetTop - SCROLL_MARGIN_PX : 0;
    const bottom = element ? element.offsetTop + element.offsetHeight + SCROLL_MARGIN_PX : 0;
    scroller.scrollTop = Math.min(Math.max(scroller.scrollTop, bottom - scroller.clientHeight), top);
  }

  function selectTargetQuestion({ target }: SyntheticEvent): void {
    const name =
      target instanceof Element && target.closest<HTMLElement>("[data-question-name]")?.dataset.questionName;
    if (name) onSelectQuestion?.(name);
  }

  return (
    <FormDirection className={classes.screen}>
      {header}
      <div className={classes.progress}>
        <FormProgress />
      </div>
      {absenceText !== undefined && (
        <div className={classes.notice} dir="ltr" lang="en">
          <Notice tone="info">{absenceText}</Notice>
        </div>
      )}
      <div
        ref={scrollerRef}
        className={classes.scroller}
        tabIndex={0}
        onClick={selectTargetQuestion}
        onInput={selectTargetQuestion}
      >
        <FormPage onScrollTo={scrollToQuestion} />
      </div>
      {isValidated && (
        <div className={classes.notice} dir="ltr" lang="en">
          <Notice tone="success" title="These answers would be accepted">
            The preview sends and stores nothing.
          </Notice>
        </div>
      )}
      <div className={classes.footer}>
        <FormFooter onSubmit={() => setValidState(store.getState().formState)} />
      </div>
    </FormDirection>
  );
}
