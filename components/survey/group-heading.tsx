import { getQuestion, hasAppearance, type QuestionPath } from "@cairnfield/form-engine";
import { isLongLabel } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useColors } from "@/contexts/theme-context";
import { useQuestionTexts } from "@/hooks/use-survey-text";
import { RichText } from "./rich-text";

/** A page's title for a `field-list` group, and a section label for any other. */
export function GroupHeading({ path }: { path: QuestionPath }): ReactNode {
  const colors = useColors();
  const group = getQuestion(useCompiledSurvey(), path.name);
  const { label, hint } = useQuestionTexts(path);
  const isPageTitle = hasAppearance(group, "field-list") && path.rowId === undefined;
  const titleVariant = isLongLabel(label) ? "label" : "heading";

  return (
    <>
      <RichText
        segments={label}
        role="heading"
        variant={isPageTitle ? titleVariant : "secondaryStrong"}
        color={isPageTitle ? colors.text : colors.tones.primary.foreground}
        style={styles.label}
      />
      <RichText segments={hint} variant={isPageTitle ? "body" : "secondary"} isMuted />
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.md },
});
