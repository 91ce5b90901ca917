import { useIsFocused } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/routes";
import { AnswerList } from "@/components/responses/answer-list";
import { ResponseCard } from "@/components/responses/response-card";
import { ResponseEditBar } from "@/components/responses/response-edit-bar";
import { UnsentEditNotice } from "@/components/responses/unsent-edit-notice";
import { Screen } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { LoadingState, LocalErrorState } from "@/components/shared/state-message";
import { useSurvey } from "@/hooks/use-survey";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { getFormTarget, type FormTarget } from "@/store/form-slice";
import { useFindEditQuery, useFindResponseQuery } from "@/store/local-data-api";

export function ResponseDetailScreen({ navigation, route }: ScreenProps<"ResponseDetail">): ReactNode {
  const { t } = useTranslation();
  const { data: summary, isError, refetch } = useFindResponseQuery(route.params.responseId);
  const survey = useSurvey(summary?.surveyId);
  // Undefined unless the response is sent, and null when it has no unsent edit.
  const { currentData: unsentEdit } = useFindEditQuery(
    summary?.status === "sent" && summary.remoteId !== null
      ? { accountId: summary.accountId, remoteId: summary.remoteId }
      : skipToken,
  );

  const [lastEditId, setLastEditId] = useState<string>();
  if (unsentEdit && unsentEdit.id !== lastEditId) setLastEditId(unsentEdit.id);

  // A response is deleted when its edit has been sent, and when the user discards or resubmits a refused one.
  const isDeleted = summary === null;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isDeleted || !isFocused) return;
    if (lastEditId) navigation.replace("ResponseDetail", { responseId: lastEditId });
    else navigation.goBack();
  }, [isDeleted, isFocused, lastEditId, navigation]);

  // The form replaces this screen, because the response that it shows may not exist after the edit.
  function openForm(target: FormTarget): void {
    // A slow download can end after the user has moved on.
    if (navigation.isFocused()) navigation.replace("Form", target);
  }

  function openEdit(edit: ResponseSummary): void {
    if (edit.status === "draft") openForm(getFormTarget(edit));
    else navigation.replace("ResponseDetail", { responseId: edit.id });
  }

  return (
    <Screen>
      <ScreenHeader title={survey?.title ?? t("detail.title")} onBack={() => navigation.goBack()} />
      {!summary && (isError ? <LocalErrorState onRetry={() => void refetch()} /> : <LoadingState />)}
      {summary && (
        <AnswerList
          summary={summary}
          header={
            <>
              {unsentEdit && <UnsentEditNotice edit={unsentEdit} />}
              <ResponseCard response={summary} onOpenForm={openForm} />
            </>
          }
        />
      )}
      {summary && survey && unsentEdit !== undefined && (
        <ResponseEditBar
          isEditAllowed={survey.allowEdit}
          hasUnsentEdit={unsentEdit !== null}
          onEdit={() => (unsentEdit ? openEdit(unsentEdit) : openForm(getFormTarget(summary)))}
        />
      )}
    </Screen>
  );
}
