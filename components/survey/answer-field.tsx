import type { ComponentProps, ReactNode } from "react";
import { TextField } from "@/components/ui/text-field";
import { useTextDirection } from "@/contexts/text-direction-context";

/** A field under its question's label. Unlike text, an input does not follow its parent's direction. */
export function AnswerField(props: ComponentProps<typeof TextField>): ReactNode {
  const direction = useTextDirection();
  return (
    <TextField
      {...props}
      isLabelHidden
      // Autofill would offer the phone owner's details as a respondent's.
      autoComplete="off"
      enterKeyHint={props.multiline ? undefined : "done"}
      textAlign={direction === "rtl" ? "right" : undefined}
    />
  );
}
