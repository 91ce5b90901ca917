import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomBar } from "@/components/shared/screen";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useColors } from "@/contexts/theme-context";
import { useSurvey } from "@/hooks/use-survey";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { getListedStatus } from "@/lib/services/response-counts";
import { useFindEditQuery } from "@/store/local-data-api";
import { STATUS_APPEARANCE } from "./status-appearance";

interface ResponseEditBarProps {
  response: ResponseSummary & { remoteId: string };
  onEdit: () => void;
  onOpenEdit: (edit: ResponseSummary) => void;
}

/** Whether a sent response can be edited, or where its unsent edit is. */
export function ResponseEditBar({
  response: { accountId, surveyId, remoteId },
  onEdit,
  onOpenEdit,
}: ResponseEditBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const survey = useSurvey(surveyId);
  const { data: edit } = useFindEditQuery({ accountId, remoteId });
  if (!survey || edit === undefined) return null;

  if (edit) {
    const status = getListedStatus(edit.status);
    return (
      <BottomBar>
        <Notice
          {...STATUS_APPEARANCE[status]}
          title={t("detail.unsentEdit.title")}
          message={t("detail.unsentEdit.message", { listName: t(`responses.lists.${status}`) })}
          action={{ label: t("detail.unsentEdit.action"), onPress: () => onOpenEdit(edit) }}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {survey.allowEdit ? (
        <Button label={t("responses.actions.edit")} icon="create-outline" onPress={onEdit} />
      ) : (
        <Row gap="sm" justify="center">
          <Icon name="lock-closed-outline" size={16} color={colors.secondaryText} />
          <Text variant="secondary" isMuted>
            {t("detail.editNotAllowed")}
          </Text>
        </Row>
      )}
    </BottomBar>
  );
}
