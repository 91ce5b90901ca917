import type { QuestionPath } from "@cairnfield/form-engine";
import { describeBlockingNote, getPlainText } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useRefusalRef } from "@/contexts/refusal-context";
import { useColors } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useFormSelector } from "@/hooks/use-form-selector";
import { useQuestionTexts } from "@/hooks/use-survey-text";
import { RichText } from "./rich-text";

interface BlockingNoteCardProps {
  path: QuestionPath;
}

/** A note that stops the response for as long as it is shown. */
export function BlockingNoteCard({ path }: BlockingNoteCardProps): ReactNode {
  const colors = useColors();
  const { foreground, container } = colors.tones.error;
  const { label, hint } = useQuestionTexts(path);
  const message = useFormSelector((form) => describeBlockingNote(form, path));
  const refusalRef = useRefusalRef(path);
  // A refused Submit announces its first error itself.
  const isSilent = useFormSelector((form) => form.isSubmitAttempted);
  useAnnouncement(isSilent ? undefined : `${message} ${getPlainText(label)}`);

  return (
    <Panel
      ref={refusalRef}
      role="alert"
      accessible
      style={[styles.card, { backgroundColor: container, borderColor: foreground }]}
    >
      <Row>
        <IconTile icon="hand-left" isRound color={colors.background} backgroundColor={foreground} />
        <Text variant="label" color={foreground}>
          {message}
        </Text>
      </Row>
      <RichText segments={label} />
      <RichText segments={hint} variant="secondary" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 2 },
});
