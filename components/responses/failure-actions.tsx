import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ConfirmationSheet } from "@/components/shared/confirmation";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { useAction } from "@/hooks/use-action";
import { useAppDispatch } from "@/hooks/use-store";
import { useToast } from "@/hooks/use-toast";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { classifyFailure, type FailureCategory } from "@/lib/services/failure-category";
import type { FormTarget } from "@/store/form-slice";
import {
  copyToLatestVersion,
  keepServerResponse,
  overwriteServerResponse,
  requeueResponses,
  resubmitAsNewResponse,
} from "@/store/service-thunks";

type DestructiveAction = "keepSent" | "overwrite";
type FailureAction = DestructiveAction | "edit" | "retry" | "sendAsNew" | "startNew";

const ACTIONS_BY_CATEGORY: Record<FailureCategory, [secondary: FailureAction, main: FailureAction]> = {
  versionRetired: ["edit", "startNew"],
  revisionConflict: ["keepSent", "overwrite"],
  alreadyReceived: ["keepSent", "sendAsNew"],
  idUnusable: ["edit", "sendAsNew"],
  other: ["edit", "retry"],
};

const ICONS_BY_ACTION: Record<FailureAction, IconName> = {
  edit: "create-outline",
  retry: "refresh-outline",
  sendAsNew: "add-circle-outline",
  startNew: "add-circle-outline",
  keepSent: "arrow-undo-outline",
  overwrite: "cloud-upload-outline",
};

export interface FailureActionsProps {
  response: ResponseSummary;
  onOpenForm: (target: FormTarget) => void;
}

export function FailureActions({ response, onOpenForm }: FailureActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { isBusy, runAction } = useAction();
  const [unconfirmedAction, setUnconfirmedAction] = useState<DestructiveAction>();
  const { id: responseId, accountId, surveyId } = response;

  async function startNewResponse(): Promise<void> {
    const { draftId, isComplete } = await dispatch(copyToLatestVersion(responseId));
    showToast("success", t(isComplete ? "responses.copiedAll" : "responses.copiedSome"));
    onOpenForm({ accountId, surveyId, responseId: draftId });
  }

  const handlers: Record<FailureAction, () => void> = {
    edit: () => onOpenForm({ accountId, surveyId, responseId }),
    retry: () => runAction(() => dispatch(requeueResponses({ accountId, responseId }))),
    sendAsNew: () => runAction(() => dispatch(resubmitAsNewResponse(responseId))),
    startNew: () => runAction(startNewResponse),
    keepSent: () => setUnconfirmedAction("keepSent"),
    overwrite: () => setUnconfirmedAction("overwrite"),
  };
  const createConfirmedThunk =
    unconfirmedAction === "overwrite" ? overwriteServerResponse : keepServerResponse;

  return (
    <Row gap="sm" isWrapping>
      {ACTIONS_BY_CATEGORY[classifyFailure(response)].map((action, index) => (
        <Button
          key={action}
          label={t(`responses.actions.${action}`)}
          icon={ICONS_BY_ACTION[action]}
          variant={index === 0 ? "outline" : "tonal"}
          isCompact
          isBusy={isBusy && index > 0}
          isInert={isBusy}
          onPress={handlers[action]}
          style={styles.action}
        />
      ))}
      {unconfirmedAction && (
        <ConfirmationSheet
          title={t(`responses.confirm.${unconfirmedAction}.title`)}
          message={t(`responses.confirm.${unconfirmedAction}.message`)}
          cancelLabel={t("common.notNow")}
          confirmLabel={t(`responses.confirm.${unconfirmedAction}.confirm`)}
          confirmIcon={ICONS_BY_ACTION[unconfirmedAction]}
          onClose={() => setUnconfirmedAction(undefined)}
          onConfirm={() => runAction(() => dispatch(createConfirmedThunk(responseId)))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: "30%" },
});
