import { findLanguageCode } from "@cairnfield/form-engine";
import { Select, type SelectProps } from "@mantine/core";
import ISO6391 from "iso-639-1";
import type { ReactNode } from "react";

const LANGUAGE_OPTIONS = ISO6391.getLanguages(ISO6391.getAllCodes())
  .map(({ code, name, nativeName }): { value: string; label: string } => ({
    value: code,
    label: name === nativeName ? name : `${name} · ${nativeName}`,
  }))
  .toSorted((first, second) => first.label.localeCompare(second.label));

interface LanguageSelectProps extends Omit<SelectProps, "data"> {
  excludedLanguages?: string[];
}

export function LanguageSelect({ excludedLanguages = [], ...selectProps }: LanguageSelectProps): ReactNode {
  const excludedCodes = excludedLanguages.map(findLanguageCode);
  const options = LANGUAGE_OPTIONS.filter(({ value }) => !excludedCodes.includes(value));
  return (
    <Select
      {...selectProps}
      data={options}
      searchable
      selectFirstOptionOnChange
      nothingFoundMessage="No language has that name"
    />
  );
}
