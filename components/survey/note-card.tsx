import type { QuestionPath } from "@cairnfield/form-engine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { RowContent } from "@/components/ui/row";
import { spacing } from "@/constants/design-tokens";
import { useQuestionTexts } from "@/hooks/use-survey-text";
import { RichText } from "./rich-text";

// Smaller than other tiles, because a note is often several paragraphs.
const TILE_SIZE_DP = 32;

interface NoteCardProps {
  path: QuestionPath;
}

export function NoteCard({ path }: NoteCardProps): ReactNode {
  const { label, hint } = useQuestionTexts(path);

  return (
    <Panel accessible style={styles.card}>
      <IconTile icon="information-circle-outline" tone="info" size={TILE_SIZE_DP} isRound />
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
