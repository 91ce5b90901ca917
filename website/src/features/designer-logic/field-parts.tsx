import type { DefinitionIssue, SurveyDefinition } from "@cairnfield/form-engine";
import { Button, Group, SegmentedControl, Title, type ButtonProps } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import { IoCodeSlashOutline } from "react-icons/io5";
import { FieldMessage } from "~/components/field-message";
import { describeIssue } from "~/features/publishing/issue-text";

export type EditorMode = "guided" | "expression";

interface ModeHeaderProps {
  title: string;
  guidedLabel: string;
  mode: EditorMode;
  onModeChange: (mode: EditorMode) => void;
}

/** A heading with the switch between guided controls and expression text. */
export function ModeHeader({ title, guidedLabel, mode, onModeChange }: ModeHeaderProps): ReactNode {
  const expressionLabel = (
    <>
      <IoCodeSlashOutline size={14} aria-hidden style={{ marginRight: 6, verticalAlign: -3 }} />
      Expression
    </>
  );
  return (
    <Group justify="space-between" gap="xs">
      <Title order={3}>{title}</Title>
      <SegmentedControl<EditorMode>
        aria-label={`${title}: how to edit`}
        size="xs"
        radius="xl"
        withItemsBorders={false}
        value={mode}
        data={[
          { value: "guided", label: guidedLabel },
          { value: "expression", label: expressionLabel },
        ]}
        onChange={onModeChange}
      />
    </Group>
  );
}

interface InlineButtonProps extends ButtonProps {
  icon: IconType;
  onClick: () => void;
}

export function InlineButton({ icon: Icon, ...props }: InlineButtonProps): ReactNode {
  return (
    <Button
      variant="subtle"
      size="compact-sm"
      h={30}
      px={8}
      c="var(--cf-brand)"
      styles={{ section: { marginInlineEnd: 6 } }}
      leftSection={<Icon size={16} aria-hidden />}
      {...props}
    />
  );
}

interface IssueMessagesProps {
  definition: SurveyDefinition;
  issues: readonly DefinitionIssue[];
}

export function IssueMessages({ definition, issues }: IssueMessagesProps): ReactNode {
  const messages = new Set(issues.map((issue) => describeIssue(issue, definition)));
  return [...messages].map((message) => (
    <FieldMessage key={message} tone="error">
      {message}
    </FieldMessage>
  ));
}
