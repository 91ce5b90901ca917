import { formatByteCount } from "@cairnfield/form-text";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DeleteButton } from "@/components/shared/delete-button";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useAction } from "@/hooks/use-action";
import { useAppDispatch } from "@/hooks/use-store";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { RETRY_DELAYS_MS } from "@/lib/services/retry-policy";
import { discardResponse } from "@/store/service-thunks";
import type { FailureActionsProps } from "./failure-actions";
import { FailureDetails } from "./failure-details";
import { ResponseHeading } from "./response-heading";
import { ResponseStatusPill } from "./response-status-pill";
import { isUploadStarted, UploadProgress } from "./upload-progress";

interface ResponseCardProps extends FailureActionsProps {
  /** For a list that spans surveys. */
  surveyTitle?: string;
  onPress?: () => void;
  children?: ReactNode;
}

function getCaption(t: TFunction, response: ResponseSummary): string {
  const { status, nextAttemptAt, attemptCount, attachmentCount, attachmentBytes, uploadedCount } = response;
  if (status === "failed" && nextAttemptAt) {
    return t("responses.retryNumber", { attemptCount, retryCount: RETRY_DELAYS_MS.length });
  }
  if (isUploadStarted(response))
    return t("responses.uploadedCount", { uploadedCount, count: attachmentCount });
  if (status === "outbox" && attachmentCount > 0) return formatByteCount(t, attachmentBytes);
  return t("surveys.version", { version: response.surveyVersion });
}

export function ResponseCard({
  response,
  surveyTitle,
  onPress,
  onOpenForm,
  children,
}: ResponseCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const isDraft = response.status === "draft";
  const isEdit = response.remoteId !== null && response.status !== "sent";

  const summary = (
    <View style={styles.summary}>
      <ResponseHeading response={response} surveyTitle={surveyTitle} hasChevron={onPress !== undefined} />
      <Row
        gap="sm"
        isWrapping
        justify={isDraft ? "flex-start" : "space-between"}
        style={isDraft && styles.besideDeleteButton}
      >
        <Row gap="sm" isWrapping style={styles.pills}>
          <ResponseStatusPill response={response} />
          {isEdit && <Pill tone="neutral" label={t("responses.editOfSent")} />}
        </Row>
        <Text variant="caption" isMuted>
          {getCaption(t, response)}
        </Text>
      </Row>
    </View>
  );

  return (
    <Panel style={styles.card}>
      {onPress ? (
        <ScalePressable hitSlop={spacing.md} onPress={onPress}>
          {summary}
        </ScalePressable>
      ) : (
        summary
      )}
      <UploadProgress response={response} />
      <FailureDetails response={response} onOpenForm={onOpenForm} />
      {children}
      {isDraft && (
        <View style={styles.deleteButton}>
          <DeleteButton
            label={`${t("common.delete")}: ${response.title ?? t("responses.untitled")}`}
            confirmationTitle={t(isEdit ? "form.confirmDiscardEdit.title" : "responses.confirmDeleteDraft")}
            variant="plain"
            onDelete={() => runAction(() => dispatch(discardResponse(response.id)))}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.lg },
  summary: { gap: spacing.md },
  pills: { maxWidth: "100%" },
  besideDeleteButton: { paddingEnd: size.minTarget },
  deleteButton: { position: "absolute", right: 2, bottom: spacing.xs },
});
