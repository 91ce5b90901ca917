import { Button, Group, Menu, Stack, Text } from "@mantine/core";
import { useRef, type ReactNode } from "react";
import { flushSync } from "react-dom";
import { IoAdd, IoChevronDown } from "react-icons/io5";
import { InlineButton } from "./field-parts";
import { RuleRow } from "./rule-row";
import { createRule, CURRENT_ANSWER, type Rule, type RuleScope, type RuleSet } from "./rules";
import classes from "./rules.module.css";
import type { ConditionField } from "./subject-options";
import type { Connective } from "./syntax-trees";

const EMPTY_MESSAGES: Record<ConditionField, string> = {
  relevant: "Always shown.",
  constraint: "Any answer is accepted.",
};

interface ConnectiveMenuProps {
  connective: Connective;
  onChange: (connective: Connective) => void;
}

function ConnectiveMenu({ connective, onChange }: ConnectiveMenuProps): ReactNode {
  return (
    <Menu position="bottom-start">
      <Menu.Target>
        <Button
          variant="light"
          px={0}
          aria-label={`Rules are joined by ${connective}`}
          styles={{ section: { marginInlineStart: 4 } }}
          rightSection={<IoChevronDown size={14} aria-hidden />}
        >
          {connective}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item onClick={() => onChange("and")}>
          <b>and</b>: every rule must hold
        </Menu.Item>
        <Menu.Item onClick={() => onChange("or")}>
          <b>or</b>: one rule is enough
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}

interface RuleListProps {
  scope: RuleScope;
  field: ConditionField;
  ruleSet: RuleSet;
  onChange: (ruleSet: RuleSet) => void;
  /** Shown below the rules. */
  children: ReactNode;
}

export function RuleList({ scope, field, ruleSet, onChange, children }: RuleListProps): ReactNode {
  const listRef = useRef<HTMLDivElement>(null);
  const { connective, rules } = ruleSet;

  function setRules(nextRules: Rule[]): void {
    onChange({ connective, rules: nextRules });
  }

  function addRule(): void {
    flushSync(() => setRules([...rules, createRule(field === "constraint" ? CURRENT_ANSWER : "", scope)]));
    listRef.current?.children[rules.length]?.querySelector("input")?.focus();
  }

  return (
    <Stack ref={listRef} gap={8} className={classes.list}>
      {rules.map((rule, index) => (
        <RuleRow
          key={index}
          scope={scope}
          field={field}
          rule={rule}
          ruleNumber={index + 1}
          lead={
            index === 0 ? (
              <Text size="sm" c="dimmed" lh="2.25rem">
                If
              </Text>
            ) : (
              <ConnectiveMenu
                connective={connective}
                onChange={(next) => onChange({ connective: next, rules })}
              />
            )
          }
          onChange={(nextRule) => setRules(rules.with(index, nextRule))}
          onRemove={() => setRules(rules.toSpliced(index, 1))}
        />
      ))}
      <Stack gap={6} className={rules.length > 0 ? classes.footer : undefined}>
        <Group justify="space-between" gap="xs">
          {rules.length === 0 && (
            <Text size="sm" c="dimmed">
              {EMPTY_MESSAGES[field]}
            </Text>
          )}
          <InlineButton icon={IoAdd} ml={-8} onClick={addRule}>
            Add rule
          </InlineButton>
        </Group>
        {children}
      </Stack>
    </Stack>
  );
}
