import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/routes";
import { PublicLinkForm } from "@/components/public/public-link-form";
import { PublicSurveyWork } from "@/components/public/public-survey-work";
import { Screen, ScreenScrollView } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { GradientPanel } from "@/components/ui/panel";
import { Row, RowContent } from "@/components/ui/row";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { usePublicLinkEntry } from "@/hooks/use-public-link-entry";
import { useAppSelector } from "@/hooks/use-store";
import type { FormTarget } from "@/store/form-slice";
import { useListPublicSurveysQuery } from "@/store/local-data-api";

export function PublicEntryScreen({ navigation, route }: ScreenProps<"PublicEntry">): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isSignedOut = useAppSelector((state) => state.auth.account === null);
  const { data: surveys = [] } = useListPublicSurveysQuery(undefined);

  function openForm(target: FormTarget): void {
    if (navigation.isFocused()) navigation.navigate("Form", target);
  }

  const entry = usePublicLinkEntry(openForm);
  const openIncomingLink = useEffectEvent((link: string) => entry.openLink(link));
  useEffect(() => {
    if (route.params) openIncomingLink(route.params.link);
  }, [route.params]);

  return (
    <Screen>
      <ScreenHeader title={t("public.title")} onBack={() => navigation.goBack()} />
      <ScreenScrollView contentStyle={styles.content}>
        <GradientPanel style={styles.introduction}>
          <IconTile icon="globe-outline" size={size.minTarget} isRound backgroundColor={colors.background} />
          <RowContent>
            <Text variant="title">{t("public.introduction.title")}</Text>
            <Text variant="secondary" isMuted>
              {t(isSignedOut ? "public.introduction.message" : "public.introduction.signedInMessage")}
            </Text>
          </RowContent>
        </GradientPanel>
        <View>
          <PublicLinkForm entry={entry} />
          {isSignedOut && (
            <ScalePressable
              onPress={() => navigation.navigate("PortalChoice", { nextScreen: "PublicEntry" })}
              style={styles.portalLink}
            >
              {entry.defaultPortalUrl !== undefined && (
                <Text variant="secondary" isMuted isCentered>
                  {t("public.portal", { host: new URL(entry.defaultPortalUrl).host })}
                </Text>
              )}
              <Text variant="secondaryStrong" color={colors.primary} isCentered>
                {t("public.choosePortal")}
              </Text>
            </ScalePressable>
          )}
        </View>
        {surveys.length > 0 && (
          <Section title={t("public.onDevice")}>
            <View style={styles.surveys}>
              {surveys.map((survey) => (
                <PublicSurveyWork
                  key={`${survey.accountId}/${survey.id}`}
                  survey={survey}
                  onStartResponse={() => entry.openLink(`${survey.portalUrl}/s/${survey.publicCode ?? ""}`)}
                  onOpenForm={openForm}
                />
              ))}
            </View>
          </Section>
        )}
        <Row gap="sm" justify="center">
          <Icon name="shield-checkmark-outline" size={18} color={colors.secondaryText} />
          <Text variant="secondary" isMuted>
            {t("public.notKept")}
          </Text>
        </Row>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: size.narrowContentWidth, gap: spacing.xl, padding: spacing.xl },
  introduction: { flexDirection: "row", alignItems: "center", padding: spacing.lg },
  portalLink: {
    minHeight: size.minTarget,
    justifyContent: "center",
    marginTop: spacing.md,
  },
  surveys: { gap: spacing.md },
});
