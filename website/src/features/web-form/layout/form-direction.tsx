import { findLanguageCode } from "@cairnfield/form-engine";
import { getLanguageDirection } from "@cairnfield/form-text";
import type { ComponentProps, ReactNode } from "react";
import { DirectionContext } from "../controls/rich-text";
import { useFormSelector } from "../state/form-context";

/** A `div` with the language and reading direction of the form. */
export function FormDirection(props: ComponentProps<"div">): ReactNode {
  const direction = useFormSelector(({ survey, language }) =>
    getLanguageDirection(survey.definition, language),
  );
  const languageCode = useFormSelector(({ language }) => findLanguageCode(language));
  return (
    <DirectionContext value={direction}>
      <div dir={direction} lang={languageCode} {...props} />
    </DirectionContext>
  );
}
