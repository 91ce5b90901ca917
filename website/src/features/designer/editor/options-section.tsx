import { hasAppearance } from "@cairnfield/form-engine";
import { Checkbox, Stack, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { DefaultValueField } from "~/features/designer-logic/default-value-field";
import { toggleAppearance } from "../edits/question-edits";
import { APPEARANCE_OPTIONS, supportsField } from "../edits/question-kinds";
import { EditorSection, FieldAnchor, type QuestionSectionProps } from "./editor-parts";

export function DefaultValueSection({ onChange, ...props }: QuestionSectionProps): ReactNode {
  return (
    <EditorSection>
      <FieldAnchor fields={["defaultValue"]}>
        <DefaultValueField {...props} onChange={(defaultValue) => onChange({ defaultValue })} />
      </FieldAnchor>
    </EditorSection>
  );
}

export function OptionsSection({ question, onChange }: QuestionSectionProps): ReactNode {
  if (!supportsField(question.type, "readOnly")) return null;
  return (
    <EditorSection>
      <Title order={3}>Options</Title>
      <Stack gap="sm">
        {APPEARANCE_OPTIONS[question.type]?.map((option) => (
          <Checkbox
            key={option.label}
            label={option.label}
            checked={option.tokens.some((token) => hasAppearance(question, token))}
            onChange={(event) =>
              onChange({ appearance: toggleAppearance(question, option, event.target.checked) })
            }
          />
        ))}
        <Checkbox
          label="Read-only"
          description="People see the answer but cannot change it."
          checked={question.readOnly ?? false}
          onChange={(event) => onChange({ readOnly: event.target.checked || undefined })}
        />
      </Stack>
    </EditorSection>
  );
}
