import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ContentColumn } from "@/components/shared/screen";
import { LoadingState, LocalErrorState } from "@/components/shared/state-message";
import { spacing } from "@/constants/design-tokens";
import { useAppDispatch } from "@/hooks/use-store";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { listAnswerEntries } from "@/lib/i18n/answer-entries";
import { getLanguageDirection } from "@/lib/i18n/text-direction";
import type { OpenedResponse } from "@/lib/services/response-loader";
import { loadResponseForViewing } from "@/store/service-thunks";
import { AnswerListItem } from "./answer-list-item";

interface AnswerListProps {
  summary: ResponseSummary;
  header: ReactElement;
}

export function AnswerList({ summary: { id: responseId }, header }: AnswerListProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const [content, setContent] = useState<OpenedResponse | "loading" | "failed">("loading");

  useEffect(() => {
    if (content !== "loading") return;
    dispatch(loadResponseForViewing(responseId)).then(setContent, (error: unknown) => {
      console.warn(`loading response ${responseId} failed`, error);
      setContent("failed");
    });
  }, [dispatch, responseId, content]);

  if (content === "loading") return <LoadingState />;
  if (content === "failed") return <LocalErrorState onRetry={() => setContent("loading")} />;

  const { survey, response } = content;
  const direction = getLanguageDirection(survey.definition, response.language);
  return (
    <ContentColumn style={styles.column}>
      <FlatList
        data={listAnswerEntries({ t, survey, formState: response.formState, language: response.language })}
        renderItem={({ item }) => <AnswerListItem entry={item} response={response} direction={direction} />}
        ListHeaderComponent={header}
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
  header: { marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
