import type { DefinitionIssue, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { Button } from "@mantine/core";
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { Notice } from "~/components/notice";
import { ChoiceEditor } from "~/features/designer-choices/choice-editor";
import { describeIssue } from "~/features/publishing/issue-text";
import { useSurvey } from "~/features/survey/survey-layout";
import { updateQuestion } from "../edits/question-edits";
import { getBlockingMessageField, supportsField } from "../edits/question-kinds";
import { useApplyDefinition, useEditDefinition } from "../state/designer-context";
import { useDraftReview } from "../state/draft-review";
import { EditorSection, FieldAnchor, type QuestionSectionProps } from "./editor-parts";
import classes from "./editor.module.css";
import { IdentitySection } from "./identity-section";
import { LabelSection } from "./label-section";
import {
  CalculationSection,
  ConstraintSection,
  RepeatCountSection,
  SkipLogicSection,
} from "./logic-sections";
import { BlockingSection, DefaultValueSection, OptionsSection } from "./options-section";
import { QuestionHeader } from "./question-header";
import { RangeSection } from "./range-section";

const NOTICE_FIELDS: DefinitionIssue["field"][] = ["id", "required", "parentGroupId", "parentRepeatId"];

function isWithoutControl({ field, code }: DefinitionIssue, question: Question): boolean {
  if (field === getBlockingMessageField(question)) return false;
  const isChoiceLabelIssue = field === "choiceLists" && code === "unknown_name";
  return isChoiceLabelIssue || NOTICE_FIELDS.includes(field) || !supportsField(question.type, field);
}

/** A field that this type cannot have is offered for removal. */
function IssueNotices({ definition, question, issues, onChange }: QuestionSectionProps): ReactNode {
  const noticeIssues = issues.filter((issue) => isWithoutControl(issue, question));
  if (noticeIssues.length === 0) return null;
  return (
    <EditorSection>
      {noticeIssues.map((issue) => (
        <FieldAnchor key={issue.message} fields={[issue.field]}>
          <Notice
            tone="error"
            action={
              !supportsField(question.type, issue.field) && (
                <Button variant="default" size="xs" onClick={() => onChange({ [issue.field]: undefined })}>
                  Remove it
                </Button>
              )
            }
          >
            {describeIssue(issue, definition)}
          </Notice>
        </FieldAnchor>
      ))}
    </EditorSection>
  );
}

function ChoicesSection({ definition, question, issues }: QuestionSectionProps): ReactNode {
  const { version } = useSurvey();
  const review = useDraftReview();
  // Until the latest version has loaded, every stored value counts as published.
  const publishedDefinition = version === null ? undefined : (review.publishedDefinition ?? definition);
  const applyDefinition = useApplyDefinition(definition);
  return (
    <EditorSection>
      <FieldAnchor fields={["choiceListId", "choiceFilter", "choiceLists"]}>
        <ChoiceEditor
          definition={definition}
          question={question}
          issues={issues}
          publishedDefinition={publishedDefinition}
          onChange={applyDefinition}
        />
      </FieldAnchor>
    </EditorSection>
  );
}

function AnswerSections(props: QuestionSectionProps): ReactNode {
  const { type } = props.question;
  return (
    <>
      {supportsField(type, "choiceListId") && <ChoicesSection {...props} />}
      {type === "range" && <RangeSection {...props} />}
      {type === "repeat" && <RepeatCountSection {...props} />}
      {type === "calculate" && <CalculationSection {...props} />}
      {type === "calculate" && <DefaultValueSection {...props} />}
      <SkipLogicSection {...props} />
      {supportsField(type, "blocking") && <BlockingSection {...props} />}
      {supportsField(type, "constraint") && <ConstraintSection {...props} />}
      {type !== "calculate" && supportsField(type, "defaultValue") && <DefaultValueSection {...props} />}
      {type !== "calculate" && <CalculationSection {...props} />}
      <OptionsSection {...props} />
    </>
  );
}

const MemoizedAnswerSections = memo(AnswerSections);

export function QuestionEditor({
  definition,
  question,
}: {
  definition: SurveyDefinition;
  question: Question;
}): ReactNode {
  const { id, name } = question;
  const editDefinition = useEditDefinition();
  const reviewedIssues = useDraftReview().issuesByQuestionId.get(id);
  // The review lags behind typing, so its issues may carry an earlier name.
  const issues = useMemo(
    () =>
      (reviewedIssues ?? []).map((issue) =>
        issue.questionName === undefined ? issue : { ...issue, questionName: name },
      ),
    [reviewedIssues, name],
  );
  const onChange = useCallback(
    (changes: Partial<Question>) => editDefinition((current) => updateQuestion(current, id, changes)),
    [editDefinition, id],
  );
  const props = useMemo(
    () => ({ definition, question, issues, onChange }),
    [definition, question, issues, onChange],
  );
  // The other sections cannot be operated while a label has the focus, so they may then render later.
  const [isLabelFocused, setIsLabelFocused] = useState(false);
  const deferredProps = useDeferredValue(props);

  return (
    <>
      <QuestionHeader {...props} />
      <div className={classes.body}>
        <IssueNotices {...props} />
        <IdentitySection {...props} />
        <LabelSection {...props} onFocusChange={setIsLabelFocused} />
        <MemoizedAnswerSections {...(isLabelFocused ? deferredProps : props)} />
      </div>
    </>
  );
}
