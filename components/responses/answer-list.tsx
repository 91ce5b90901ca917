import { findFirstGeopoint, getSubmissionAnswers, type Geopoint } from "@cairnfield/form-engine";
import { getLanguageDirection, type TextDirection } from "@cairnfield/form-text";
import type { TFunction } from "i18next";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LocationCard } from "@/components/location/location-card";
import { ContentColumn } from "@/components/shared/screen";
import { LoadingState } from "@/components/shared/state-message";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useAppDispatch } from "@/hooks/use-store";
import { useStoredSurvey } from "@/hooks/use-survey";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { listAnswerEntries, type AnswerEntry } from "@/lib/i18n/answer-entries";
import type { OpenedResponse } from "@/lib/services/response-loader";
import { loadResponseForViewing } from "@/store/service-thunks";
import { AnswerListItem } from "./answer-list-item";

interface AnswerListProps {
  summary: ResponseSummary;
  header: ReactElement;
}

interface AnswerView {
  entries: AnswerEntry[];
  direction: TextDirection;
  geometry: Geopoint | null;
}

const NO_ANSWERS: AnswerView = { entries: [], direction: "ltr", geometry: null };

function buildAnswerView(t: TFunction, { survey, response }: OpenedResponse): AnswerView {
  const { formState, language, capturedGeometry } = response;
  return {
    entries: listAnswerEntries({ t, survey, formState, language }),
    direction: getLanguageDirection(survey.definition, language),
    geometry: findFirstGeopoint(survey, getSubmissionAnswers(survey, formState)) ?? capturedGeometry,
  };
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

  const opened = typeof content === "object" ? content : undefined;
  const { entries, direction, geometry } = opened ? buildAnswerView(t, opened) : NO_ANSWERS;
  // One list for every state, so that `header` keeps its own state when the answers arrive.
  return (
    <ContentColumn style={styles.column}>
      <FlatList
        data={entries}
        renderItem={({ item }) =>
          opened ? <AnswerListItem entry={item} response={opened.response} direction={direction} /> : null
        }
        ListHeaderComponent={
          <>
            {header}
            {content === "failed" && (
              <Notice
                tone="error"
                icon="warning-outline"
                title={t("errors.local.title")}
                message={t("errors.local.message")}
                action={{ label: t("common.tryAgain"), onPress: () => setContent("loading") }}
              />
            )}
            {geometry && storedSurvey && <LocationCard survey={storedSurvey} geopoint={geometry} />}
            {opened && (
              <Text role="heading" variant="label" style={styles.answersTitle}>
                {t("detail.answers")}
              </Text>
            )}
          </>
        }
        ListHeaderComponentStyle={[styles.header, { direction: "ltr" }]}
        ListEmptyComponent={content === "loading" ? <LoadingState /> : undefined}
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
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
