import { Group, Text } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { IoAdd } from "react-icons/io5";
import { ConditionEditor } from "~/features/designer-logic/condition-editor";
import { ExpressionField } from "~/features/designer-logic/expression-field";
import { InlineButton } from "~/features/designer-logic/field-parts";
import { supportsField } from "../edits/question-kinds";
import { useDesignerStore } from "../state/designer-context";
import { EditorSection, FieldAnchor, type QuestionSectionProps } from "./editor-parts";
import { LocalizedTextField } from "./localized-text-field";

interface QuestionExpressionProps extends QuestionSectionProps {
  field: "calculation" | "trigger" | "repeatCount";
  label: string;
  description: string;
}

function QuestionExpression({ onChange, ...props }: QuestionExpressionProps): ReactNode {
  const { field, question } = props;
  return (
    <FieldAnchor fields={[field]}>
      <ExpressionField
        {...props}
        value={question[field]}
        onChange={(expression) => onChange({ [field]: expression })}
      />
    </FieldAnchor>
  );
}

export function SkipLogicSection({ onChange, ...props }: QuestionSectionProps): ReactNode {
  return (
    <EditorSection>
      <FieldAnchor fields={["relevant"]}>
        <ConditionEditor
          {...props}
          field="relevant"
          title="Show only when"
          onChange={(relevant) => onChange({ relevant })}
        />
      </FieldAnchor>
    </EditorSection>
  );
}

export function ConstraintSection({ onChange, ...props }: QuestionSectionProps): ReactNode {
  const { definition, question, issues } = props;
  return (
    <EditorSection>
      <FieldAnchor fields={["constraint"]}>
        <ConditionEditor
          {...props}
          field="constraint"
          title="Accept only when"
          onChange={(constraint) => onChange({ constraint })}
        />
      </FieldAnchor>
      {(question.constraint ?? question.constraintMsg) !== undefined && (
        <LocalizedTextField
          definition={definition}
          field="constraintMsg"
          title="Message if the answer is not valid"
          placeholder="For example: Enter a number from 0 to 100."
          value={question.constraintMsg}
          issues={issues}
          onChange={(constraintMsg) => onChange({ constraintMsg })}
        />
      )}
      {(question.required ?? question.requiredMsg) && (
        <LocalizedTextField
          definition={definition}
          field="requiredMsg"
          title="Message if the answer is missing"
          placeholder="Leave empty for the standard message"
          value={question.requiredMsg}
          issues={issues}
          onChange={(requiredMsg) => onChange({ requiredMsg })}
        />
      )}
    </EditorSection>
  );
}

export function RepeatCountSection(props: QuestionSectionProps): ReactNode {
  return (
    <EditorSection>
      <QuestionExpression
        {...props}
        field="repeatCount"
        label="Number of rows"
        description="A number or an earlier answer. Leave it empty to let people add as many as they need."
      />
    </EditorSection>
  );
}

/** A `calculate` always shows its calculation. Other questions offer one. */
export function CalculationSection(props: QuestionSectionProps): ReactNode {
  const { question } = props;
  const store = useDesignerStore();
  const [isOpen, setIsOpen] = useState(false);
  const isCalculate = question.type === "calculate";
  if (!supportsField(question.type, "calculation")) return null;

  function openCalculation(): void {
    setIsOpen(true);
    store.setState({ focusField: "calculation" });
  }

  if (!isCalculate && !isOpen && (question.calculation ?? question.trigger) === undefined) {
    return (
      <EditorSection>
        <Group justify="space-between" gap="xs">
          <Text size="sm" c="dimmed">
            Fill this in from other answers.
          </Text>
          <InlineButton icon={IoAdd} mr={-8} onClick={openCalculation}>
            Add calculation
          </InlineButton>
        </Group>
      </EditorSection>
    );
  }

  const openedProps: QuestionSectionProps = {
    ...props,
    onChange: (changes) => {
      setIsOpen(true);
      props.onChange(changes);
    },
  };
  return (
    <EditorSection>
      <QuestionExpression
        {...openedProps}
        field="calculation"
        label="Calculation"
        description={
          isCalculate
            ? "Updates whenever an answer that it uses changes."
            : "Fills in the answer. People can still change it, unless it is read-only."
        }
      />
      {(question.calculation ?? question.trigger) !== undefined && (
        <QuestionExpression
          {...openedProps}
          field="trigger"
          label="Calculate only when this answer changes"
          description="Optional. Use it to record the time of an answer, for example."
        />
      )}
    </EditorSection>
  );
}
