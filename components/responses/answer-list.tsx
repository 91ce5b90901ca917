import { findFirstGeopoint, getSubmissionAnswers } from "@cairnfield/form-engine";
import { getLanguageDirection } from "@cairnfield/form-text";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LocationCard } from "@/components/location/location-card";
import { ContentColumn, ScreenScrollView } from "@/components/shared/screen";
import { LoadingState, LocalErrorState } from "@/components/shared/state-message";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useAppDispatch } from "@/hooks/use-store";
import { useStoredSurvey } from "@/hooks/use-survey";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { listAnswerEntries } from "@/lib/i18n/answer-entries";
import type { OpenedResponse } from "@/lib/services/response-loader";
import { loadResponseForViewing } from "@/store/service-thunks";
import { AnswerListItem } from "./answer-list-item";

interface AnswerListProps {
  summary: ResponseSummary;
  header: ReactElement;
}

export function AnswerList({ summary, header }: AnswerListProps): ReactNode {
  const { id: responseId } = summary;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const storedSurvey = useStoredSurvey(summary);
  const [content, setContent] = useState<OpenedResponse | "loading" | "failed">("loading");

  useEffect(() => {
    if (content !== "loading") return;
    dispatch(loadResponseForViewing(responseId)).then(setContent, (error: unknown) => {
      console.warn(`loading response ${responseId} failed`, error);
      setContent("failed");
    });
  }, [dispatch, responseId, content]);

  if (content === "loading" || content === "failed") {
    return (
      <ScreenScrollView contentStyle={styles.content}>
        {header}
        {content === "loading" ? <LoadingState /> : <LocalErrorState onRetry={() => setContent("loading")} />}
      </ScreenScrollView>
    );
  }

  const { survey, response } = content;
  const direction = getLanguageDirection(survey.definition, response.language);
  const geometry =
    findFirstGeopoint(survey, getSubmissionAnswers(survey, response.formState)) ?? response.capturedGeometry;
  return (
    <ContentColumn style={styles.column}>
      <FlatList
        data={listAnswerEntries({ t, survey, formState: response.formState, language: response.language })}
        renderItem={({ item }) => <AnswerListItem entry={item} response={response} direction={direction} />}
        ListHeaderComponent={
          <>
            {header}
            {geometry && storedSurvey && <LocationCard survey={storedSurvey} geopoint={geometry} />}
            <Text role="heading" variant="label" style={styles.answersTitle}>
              {t("detail.answers")}
            </Text>
          </>
        }
        ListHeaderComponentStyle={[styles.header, { direction: "ltr" }]}
        // A mounted attachment starts its download.
        windowSize={5}
        contentContainerStyle={[styles.content, { direction, paddingBottom: insets.bottom + spacing.lg }]}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  header: { gap: spacing.md },
  answersTitle: { marginTop: spacing.md },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
