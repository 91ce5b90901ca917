import type { Choice, QuestionPath } from "@cairnfield/form-engine";
import { getChoiceLabel, getDirectionMark } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { ChoiceCard, type ChoiceCardProps } from "@/components/ui/choice-card";
import { useTextDirection } from "@/contexts/text-direction-context";
import { useFormSelector } from "@/hooks/use-form-selector";

interface ChoiceOptionProps extends Omit<ChoiceCardProps, "label"> {
  path: QuestionPath;
  choice: Choice;
}

/** The card of one choice of the question at `path`. Its label follows the answers that it refers to. */
export function ChoiceOption({ path, choice, ...cardProps }: ChoiceOptionProps): ReactNode {
  const direction = useTextDirection();
  const label = useFormSelector((form) => getChoiceLabel(form, path, choice));
  return <ChoiceCard {...cardProps} label={getDirectionMark(label, direction) + label} />;
}
