import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ScreenProps } from "@/app/routes";
import { ResponseHeading } from "@/components/responses/response-heading";
import { ResponseStatusPill } from "@/components/responses/response-status-pill";
import { SubmissionBadge } from "@/components/responses/submission-badge";
import { UploadProgress } from "@/components/responses/upload-progress";
import { BottomBar, Screen, ScreenScrollView } from "@/components/shared/screen";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppSelector } from "@/hooks/use-store";
import { useSurvey } from "@/hooks/use-survey";
import { getListedStatus } from "@/lib/services/response-counts";
import { useFindResponseQuery } from "@/store/local-data-api";
import { selectWaitReason } from "@/store/sync-slice";

/** Follows the submitted response live, from saved to sent. */
export function SubmissionResultScreen({ navigation, route }: ScreenProps<"SubmissionResult">): ReactNode {
  const { surveyId, responseId } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const survey = useSurvey(surveyId);
  const { data: response } = useFindResponseQuery(responseId);
  const status = getListedStatus(response?.status ?? "outbox");
  const waitReason = useAppSelector((state) => selectWaitReason(state, response?.failure ?? null));
  const outcome = status === "sent" || status === "failed" ? status : waitReason;
  const title = t(`result.${outcome}.title`);
  useAnnouncement(title);

  return (
    <Screen>
      <ScreenScrollView
        hasBottomBar
        contentStyle={[styles.content, { paddingTop: insets.top + spacing.xxxl }]}
      >
        <View style={styles.summary}>
          <SubmissionBadge isSent={outcome === "sent"} />
          <View style={styles.texts}>
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
            <Text isMuted isCentered>
              {t(`result.${outcome}.message`)}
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
            <Panel onPress={() => navigation.popTo("ResponseList", { surveyId, status })} style={styles.card}>
              <ResponseHeading response={response} />
              <UploadProgress response={response} />
              <Row
                gap="sm"
                justify="space-between"
                isWrapping
                style={[styles.cardFooter, { borderColor: colors.border }]}
              >
                <ResponseStatusPill response={response} />
                <Row gap="xs">
                  <Text variant="secondaryStrong" color={colors.primary}>
                    {t("result.viewList", { listName: t(`responses.lists.${status}`) })}
                  </Text>
                  <Icon name="chevron-forward" size={18} color={colors.primary} />
                </Row>
              </Row>
            </Panel>
          )}
        </View>
      </ScreenScrollView>
      <BottomBar isTransparent contentStyle={styles.content}>
        {survey?.isShared && (
          <Button
            label={t("surveyHome.newResponse.title")}
            icon="add-circle-outline"
            onPress={() => navigation.replace("Form", { surveyId })}
          />
        )}
        <Button
          label={t("result.backToSurvey")}
          variant="outline"
          onPress={() => navigation.popTo("SurveyHome", { surveyId })}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: size.narrowContentWidth, paddingHorizontal: spacing.xl },
  summary: { flexGrow: 1, justifyContent: "center", gap: spacing.xxxl },
  texts: { gap: spacing.sm },
  card: { padding: spacing.lg, gap: spacing.lg },
  cardFooter: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
  },
});
