import { ActionIcon, Select, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { IoClose } from "react-icons/io5";
import { FieldMessage } from "~/components/field-message";
import { findLiteralError } from "./literal-input";
import { getChoices } from "./question-lookup";
import { listOperators } from "./rule-operators";
import { RuleValueField } from "./rule-value-field";
import { createRule, findOperator, findSubject, formatRule, setRuleOperator } from "./rules";
import type { Rule, RuleScope } from "./rules";
import classes from "./rules.module.css";
import { SearchSelect } from "./search-select";
import { createSubjectOption, findSubjectOptions, type ConditionField } from "./subject-options";

interface RuleRowProps {
  scope: RuleScope;
  field: ConditionField;
  rule: Rule;
  /** Counted from 1. */
  ruleNumber: number;
  /** "If", or the choice between "and" and "or". */
  lead: ReactNode;
  onChange: (rule: Rule) => void;
  onRemove: () => void;
}

export function RuleRow({
  scope,
  field,
  rule,
  ruleNumber,
  lead,
  onChange,
  onRemove,
}: RuleRowProps): ReactNode {
  const subject = findSubject(rule.subjectName, scope);
  const operator = findOperator(rule, scope);
  const isFinished = formatRule(rule, scope) !== undefined;
  const valueError =
    operator?.valueKind && rule.value.kind === "literal"
      ? findLiteralError(rule.value.text, operator.valueKind, getChoices(scope.definition, subject))
      : undefined;

  return (
    <div className={classes.row}>
      {lead}
      <div className={classes.fields}>
        <SearchSelect
          label={`Rule ${ruleNumber} question`}
          placeholder="Choose a question"
          selectedOption={createSubjectOption(rule.subjectName, scope)}
          listOptions={(search) => findSubjectOptions(scope, field, search)}
          emptyMessage="Add another question first."
          className={classes.subject}
          onChange={(subjectName) => onChange(createRule(subjectName, scope))}
        />
        {subject && operator && (
          <>
            <Select
              aria-label={`Rule ${ruleNumber} comparison`}
              className={classes.operator}
              style={{ "--character-count": operator.label.length }}
              comboboxProps={{ width: 200, position: "bottom-start", shadow: "md", keepMounted: false }}
              maxDropdownHeight={480}
              rightSectionWidth={26}
              data={listOperators(subject.type).map(({ label }) => label)}
              value={operator.label}
              onChange={(label) => label && onChange(setRuleOperator(rule, label, scope))}
            />
            <RuleValueField
              scope={scope}
              subject={subject}
              operator={operator}
              label={`Rule ${ruleNumber} value`}
              value={rule.value}
              onChange={(value) => onChange({ ...rule, value })}
            />
          </>
        )}
      </div>
      <ActionIcon size={28} mt={4} aria-label={`Remove rule ${ruleNumber}`} onClick={onRemove}>
        <IoClose size={18} />
      </ActionIcon>
      {valueError && (
        <div className={classes.message}>
          <FieldMessage tone="error">{valueError}</FieldMessage>
        </div>
      )}
      {!valueError && isFinished && field === "relevant" && operator?.isTrueWhenEmpty && (
        <Text className={classes.message} size="xs" c="dimmed">
          Also true while that question has no answer.
        </Text>
      )}
      {!valueError && !isFinished && (
        <Text className={classes.message} size="xs" c="dimmed">
          This rule has no effect until it has {subject ? "a value" : "a question"}.
        </Text>
      )}
    </div>
  );
}
