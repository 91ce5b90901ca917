import { getDirectionMark, type TextDirection } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AttachmentPreview } from "@/components/media/attachment-preview";
import { MissingFileNotice } from "@/components/media/missing-file-notice";
import { Panel } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useAttachmentUri } from "@/hooks/use-attachment-uri";
import type { Attachment } from "@/lib/db/repositories/attachment-repository";
import type { ResponseIdentity } from "@/lib/db/repositories/response-repository";
import type { AnswerEntry } from "@/lib/i18n/answer-entries";
import type { WorkingResponse } from "@/lib/services/working-response";

interface AttachmentAnswerProps {
  identity: ResponseIdentity;
  attachment: Attachment;
  label: string;
}

interface AnswerListItemProps {
  entry: AnswerEntry;
  response: WorkingResponse;
  direction: TextDirection;
}

function AttachmentAnswer({ identity, attachment, label }: AttachmentAnswerProps): ReactNode {
  const { uri, download } = useAttachmentUri(identity, attachment);
  if (!uri) return <MissingFileNotice download={download} />;
  return (
    <Panel style={styles.attachment}>
      <AttachmentPreview file={{ ...attachment, uri }} label={label} />
    </Panel>
  );
}

export function AnswerListItem({
  entry: { depth, label, text, attachmentId },
  response,
  direction,
}: AnswerListItemProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const attachment = attachmentId ? response.attachments[attachmentId] : undefined;
  const markedLabel = getDirectionMark(label, direction) + label;
  const indent = { marginStart: depth * spacing.md };

  if (text === undefined) {
    return (
      <View style={[styles.rowHeading, indent, { backgroundColor: colors.tones.primary.container }]}>
        <Text role="heading" variant="secondaryStrong" color={colors.tones.primary.foreground}>
          {markedLabel}
        </Text>
      </View>
    );
  }
  return (
    <View accessible={!attachment} style={[styles.answer, indent, { borderColor: colors.border }]}>
      <Text variant="secondary" isMuted>
        {markedLabel}
      </Text>
      {attachment ? (
        <AttachmentAnswer identity={response.identity} attachment={attachment} label={label} />
      ) : (
        <Text variant={text ? "bodyStrong" : "body"} isMuted={!text}>
          {text || t("form.notAnswered")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rowHeading: {
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
  },
  answer: { gap: spacing.xs, paddingVertical: spacing.md, borderBottomWidth: 1 },
  attachment: { maxWidth: 480, gap: 0, padding: 0, overflow: "hidden" },
});
