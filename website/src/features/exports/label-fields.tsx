import { Radio, Select, Stack, type RadioGroupProps, type SelectProps } from "@mantine/core";
import type { ReactNode } from "react";
import { getEnglishLanguageName } from "~/text/language-names";

export function ChoiceFormatField(props: Omit<RadioGroupProps, "children">): ReactNode {
  return (
    <Radio.Group label="Write choices as" {...props}>
      <Stack gap="xs" mt={4}>
        <Radio value="values" label="Values" description="The same in every language. Best for analysis." />
        <Radio value="labels" label="Labels" description="The words that people saw in the form." />
      </Stack>
    </Radio.Group>
  );
}

/** Renders nothing when `languages` has only one. */
export function LabelLanguageField({
  languages,
  ...props
}: SelectProps & { languages: string[] }): ReactNode {
  if (languages.length <= 1) return null;
  const options = languages.map((value) => ({ value, label: getEnglishLanguageName(value) }));
  return <Select label="Language of the labels" data={options} {...props} />;
}
