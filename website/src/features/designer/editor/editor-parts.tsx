import type { DefinitionIssue, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { Box, Stack, Text, Title } from "@mantine/core";
import type { ComponentProps, ReactNode } from "react";
import classes from "./editor.module.css";

export interface QuestionSectionProps {
  definition: SurveyDefinition;
  question: Question;
  /** The issues of `question`. */
  issues: DefinitionIssue[];
  onChange: (changes: Partial<Question>) => void;
}

interface EditorHeaderProps {
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function EditorHeader({ title, subtitle, children }: EditorHeaderProps): ReactNode {
  return (
    <div className={classes.header}>
      <Box flex="1 1 8.75rem" miw={0}>
        <Title order={2} lineClamp={1} dir="auto" ta="left">
          {title}
        </Title>
        <Text size="xs" c="dimmed" truncate>
          {subtitle}
        </Text>
      </Box>
      {children}
    </div>
  );
}

export function EditorSection(props: ComponentProps<"div">): ReactNode {
  return <div {...props} className={classes.section} />;
}

/** Marks the controls of `fields`, so that going to an issue can focus them. */
export function FieldAnchor({
  fields,
  children,
}: {
  fields: DefinitionIssue["field"][];
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap={8} miw={0} data-fields={fields.join(" ")}>
      {children}
    </Stack>
  );
}
