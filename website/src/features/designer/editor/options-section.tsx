import { hasAppearance } from "@cairnfield/form-engine";
import { Checkbox, Stack, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { DefaultValueField } from "~/features/designer-logic/default-value-field";
import { toggleAppearance } from "../edits/question-edits";
import {
  APPEARANCE_OPTIONS,
  getBlockingMessageField,
  HIDDEN_OPTION,
  isContainerKind,
  supportsField,
  type AppearanceOption,
} from "../edits/question-kinds";
import { EditorSection, FieldAnchor, type QuestionSectionProps } from "./editor-parts";
import { LocalizedTextField } from "./localized-text-field";

export function DefaultValueSection({ onChange, ...props }: QuestionSectionProps): ReactNode {
  return (
    <EditorSection>
      <FieldAnchor fields={["defaultValue"]}>
        <DefaultValueField {...props} onChange={(defaultValue) => onChange({ defaultValue })} />
      </FieldAnchor>
    </EditorSection>
  );
}

interface AppearanceCheckboxProps extends Pick<QuestionSectionProps, "question" | "onChange"> {
  option: AppearanceOption;
  description?: string;
}

function AppearanceCheckbox({ question, option, description, onChange }: AppearanceCheckboxProps): ReactNode {
  return (
    <Checkbox
      label={option.label}
      description={description}
      checked={option.tokens.some((token) => hasAppearance(question, token))}
      onChange={(event) => onChange({ appearance: toggleAppearance(question, option, event.target.checked) })}
    />
  );
}

export function BlockingSection({ definition, question, issues, onChange }: QuestionSectionProps): ReactNode {
  const messageField = getBlockingMessageField(question);
  return (
    <EditorSection>
      <Checkbox
        label="Block the form"
        description="Nobody can submit while this note is shown. Give it a rule that detects the mistake."
        checked={question.blocking ?? false}
        onChange={(event) => onChange({ blocking: event.target.checked || undefined })}
      />
      {messageField && (
        <LocalizedTextField
          definition={definition}
          field={messageField}
          title="Message above the note"
          placeholder="Leave empty for the standard message"
          value={question[messageField]}
          issues={issues}
          onChange={(texts) => onChange({ [messageField]: texts })}
        />
      )}
    </EditorSection>
  );
}

export function OptionsSection({ question, onChange }: QuestionSectionProps): ReactNode {
  const { type } = question;
  return (
    <EditorSection>
      <Title order={3}>Options</Title>
      <Stack gap="sm">
        {APPEARANCE_OPTIONS[type]?.map((option) => (
          <AppearanceCheckbox key={option.label} question={question} option={option} onChange={onChange} />
        ))}
        {supportsField(type, "readOnly") && (
          <Checkbox
            label="Read-only"
            description="People see the answer but cannot change it."
            checked={question.readOnly ?? false}
            onChange={(event) => onChange({ readOnly: event.target.checked || undefined })}
          />
        )}
        <AppearanceCheckbox
          question={question}
          option={HIDDEN_OPTION}
          description={`People never see ${isContainerKind(type) ? "its questions" : "it"}. A default or calculated answer is still stored.`}
          onChange={onChange}
        />
      </Stack>
    </EditorSection>
  );
}
