import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionNotice } from "@/components/responses/connection-notice";
import { ResponseCard } from "@/components/responses/response-card";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useColors } from "@/contexts/theme-context";
import { useAction } from "@/hooks/use-action";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import type { PublicSurvey } from "@/lib/db/repositories/survey-repository";
import { getFormTarget, type FormTarget } from "@/store/form-slice";
import { useListResponsesInfiniteQuery } from "@/store/local-data-api";
import { requeueResponses } from "@/store/service-thunks";
import { selectIsNetworkBlocked } from "@/store/sync-slice";

interface PublicSurveyWorkProps {
  survey: PublicSurvey;
  onStartResponse: () => void;
  onOpenForm: (target: FormTarget) => void;
}

/** A public survey that is on this device, followed by its drafts and unsent responses. */
export function PublicSurveyWork({ survey, onStartResponse, onOpenForm }: PublicSurveyWorkProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const isNetworkBlocked = useAppSelector(selectIsNetworkBlocked);
  const surveyKey = { accountId: survey.accountId, surveyId: survey.id };
  const listQuery = useListResponsesInfiniteQuery(surveyKey);
  const responses = listQuery.data?.pages.flat() ?? [];
  const outboxCount = responses.filter(({ status }) => status === "outbox").length;

  return (
    <>
      <ListRow
        title={survey.title}
        subtitle={t(survey.isClosed ? "surveys.closed" : "surveyHome.newResponse.title")}
        leading={<IconTile icon="globe-outline" tone={survey.isClosed ? "neutral" : "primary"} />}
        trailing={<Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
        isFirst
        isLast
        onPress={onStartResponse}
      />
      {outboxCount > 0 && <ConnectionNotice status="outbox" responseCount={outboxCount} />}
      {responses.map((response) => (
        <ResponseCard
          key={response.id}
          response={response}
          onPress={response.status === "draft" ? () => onOpenForm(getFormTarget(response)) : undefined}
          onOpenForm={onOpenForm}
        >
          {response.status === "outbox" && (
            <Button
              label={t("public.sendNow")}
              icon="cloud-upload-outline"
              variant="tonal"
              isCompact
              isDisabled={isNetworkBlocked}
              onPress={() =>
                runAction(() => dispatch(requeueResponses({ ...surveyKey, responseId: response.id })))
              }
            />
          )}
        </ResponseCard>
      ))}
      {listQuery.hasNextPage && (
        <Button
          label={t("public.showMore")}
          variant="outline"
          onPress={() => void listQuery.fetchNextPage()}
        />
      )}
    </>
  );
}
