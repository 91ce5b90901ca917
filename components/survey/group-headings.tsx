import { hasAppearance, type Question } from "@cairnfield/form-engine";
import { getDirectionMark, getPlainText, resolveQuestionTexts } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useTextDirection } from "@/contexts/text-direction-context";
import { useFormSelector } from "@/hooks/use-form-selector";
import { QuestionView } from "./question-view";

const BREADCRUMB_SEPARATOR = "\u00A0› ";

interface GroupHeadingsProps {
  /** The nested groups that start at one question, outermost first. */
  groups: Question[];
  rowId: string | undefined;
}

/** Outer groups with nothing but a label form a breadcrumb, and the rest keep their headings. */
export function GroupHeadings({ groups, rowId }: GroupHeadingsProps): ReactNode {
  const direction = useTextDirection();
  const headings = useFormSelector((form) =>
    groups
      .map((group) => ({ group, ...resolveQuestionTexts(form, { name: group.name, rowId }) }))
      .filter(({ label, hint }) => label.length > 0 || hint.length > 0),
  );
  const firstHeadingIndex = headings.findIndex(
    ({ group, hint }, index) =>
      index === headings.length - 1 || hint.length > 0 || hasAppearance(group, "field-list"),
  );
  const breadcrumb = headings
    .slice(0, firstHeadingIndex)
    .map(({ label }) => getPlainText(label))
    .join(BREADCRUMB_SEPARATOR);

  return (
    <>
      {breadcrumb !== "" && (
        <Text variant="caption" isMuted style={styles.breadcrumb}>
          {getDirectionMark(breadcrumb, direction) + breadcrumb}
        </Text>
      )}
      {headings.slice(firstHeadingIndex).map(({ group: { name } }) => (
        <QuestionView key={name} name={name} rowId={rowId} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { paddingTop: spacing.md, marginBottom: -spacing.sm },
});
