import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import type { ScreenProps } from "@/app/routes";
import { SubmissionBadge } from "@/components/responses/submission-badge";
import { SubmittedResponseCard } from "@/components/responses/submitted-response-card";
import { BottomBar, Screen, ScreenScrollView } from "@/components/shared/screen";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useFontScale } from "@/hooks/use-font-scale";
import { useAppSelector } from "@/hooks/use-store";
import { getListedStatus } from "@/lib/services/response-counts";
import { acceptsNewResponses } from "@/lib/services/survey-service";
import { useFindResponseQuery, useListSurveysQuery } from "@/store/local-data-api";
import { selectWaitReason } from "@/store/sync-slice";

// At the default text size. On a shorter screen the full-size badge would push the upload bar out of view.
const MIN_FULL_LAYOUT_HEIGHT_DP = 740;

/** Follows the submitted response live, from saved to sent. */
export function SubmissionResultScreen({ navigation, route }: ScreenProps<"SubmissionResult">): ReactNode {
  const { accountId, surveyId, responseId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const isCompact = useSafeAreaFrame().height < MIN_FULL_LAYOUT_HEIGHT_DP * fontScale;
  const gap = isCompact ? spacing.md : spacing.xxxl;
  const isPublic = useAppSelector((state) => state.auth.account?.id !== accountId);
  const survey = useListSurveysQuery(accountId).data?.find(({ id }) => id === surveyId);
  const { data: response } = useFindResponseQuery(responseId);
  // A public response is deleted from the device once it is sent.
  const status = response === null ? "sent" : getListedStatus(response?.status ?? "outbox");
  const waitReason = useAppSelector((state) =>
    selectWaitReason(state, { accountId, failure: response?.failure ?? null }),
  );
  const outcome = status === "sent" || status === "failed" ? status : waitReason;
  const title = t(`result.${outcome}.title`);
  useAnnouncement(title);

  return (
    <Screen>
      <ScreenScrollView hasBottomBar contentStyle={[styles.content, { paddingTop: insets.top + gap }]}>
        <View style={[styles.summary, { gap }]}>
          <SubmissionBadge isSent={outcome === "sent"} isCompact={isCompact} />
          <View style={styles.texts}>
            <Text role="heading" variant={isCompact ? "title" : "heading"} isCentered>
              {title}
            </Text>
            <Text variant={isCompact ? "secondary" : "body"} isMuted isCentered>
              {t(isPublic && outcome === "sent" ? "result.sent.publicMessage" : `result.${outcome}.message`)}
            </Text>
          </View>
          {outcome === "signIn" && (
            <Button
              label={t("account.expired.action")}
              icon="key-outline"
              variant="tonal"
              onPress={() => navigation.navigate("RenewSession")}
            />
          )}
          {response && (
            <SubmittedResponseCard
              response={response}
              linkLabel={
                isPublic
                  ? t("result.viewDetails")
                  : t("result.viewList", { listName: t(`responses.lists.${status}`) })
              }
              onPress={
                isPublic
                  ? () => navigation.goBack()
                  : () => navigation.popTo("ResponseList", { surveyId, status })
              }
            />
          )}
        </View>
      </ScreenScrollView>
      <BottomBar isTransparent contentStyle={styles.content}>
        {survey && acceptsNewResponses(survey) && (
          <Button
            label={t("surveyHome.newResponse.title")}
            icon="add-circle-outline"
            onPress={() => navigation.replace("Form", { accountId, surveyId })}
          />
        )}
        <Button
          label={t(isPublic ? "common.done" : "result.backToSurvey")}
          variant="outline"
          onPress={isPublic ? () => navigation.goBack() : () => navigation.popTo("SurveyHome", { surveyId })}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: size.narrowContentWidth, paddingHorizontal: spacing.xl },
  summary: { flexGrow: 1, justifyContent: "center" },
  texts: { gap: spacing.sm },
});
