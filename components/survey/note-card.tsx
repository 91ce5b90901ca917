import { getQuestion, type QuestionPath } from "@cairnfield/form-engine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { RowContent } from "@/components/ui/row";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useSurveyText } from "@/hooks/use-survey-text";
import { RichText } from "./rich-text";

interface NoteCardProps {
  path: QuestionPath;
}

export function NoteCard({ path }: NoteCardProps): ReactNode {
  const question = getQuestion(useCompiledSurvey(), path.name);
  const label = useSurveyText(path, question.labels);
  const hint = useSurveyText(path, question.hints);

  return (
    <Panel accessible style={styles.card}>
      <IconTile icon="information-circle-outline" tone="info" />
      <RowContent style={styles.texts}>
        <RichText segments={label} />
        <RichText segments={hint} variant="secondary" isMuted />
      </RowContent>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: spacing.lg },
  texts: { justifyContent: "center", gap: spacing.xs },
});
