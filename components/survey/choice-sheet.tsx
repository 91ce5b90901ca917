import type { Choice, QuestionPath } from "@cairnfield/form-engine";
import { createSearchIndex, getChoiceLabel, type FindMatches } from "@cairnfield/form-text";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StateMessage } from "@/components/shared/state-message";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { SearchField } from "@/components/ui/search-field";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useTextDirection } from "@/contexts/text-direction-context";
import { useAppSelector } from "@/hooks/use-store";
import { selectWorkingResponse } from "@/store/form-slice";

// FlashList lays out every item that it is given, so the matches reach it a page at a time.
const PAGE_SIZE = 200;

interface MatchListProps {
  query: string;
  findMatches: FindMatches<Choice>;
  renderChoice: (choice: Choice) => ReactNode;
}

interface ChoiceSheetProps {
  title: string;
  path: QuestionPath;
  choices: readonly Choice[];
  renderChoice: (choice: Choice) => ReactNode;
  hasDoneButton: boolean;
  onClose: () => void;
}

function MatchList({ query, findMatches, renderChoice }: MatchListProps): ReactNode {
  const { t } = useTranslation();
  const direction = useTextDirection();
  const list = useRef<FlashListRef<Choice>>(null);
  const [loadedPages, setLoadedPages] = useState({ query, limit: PAGE_SIZE });
  const limit = loadedPages.query === query ? loadedPages.limit : PAGE_SIZE;
  const matches = useMemo(() => findMatches(query, limit), [findMatches, query, limit]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <FlashList
      ref={list}
      data={matches}
      renderItem={({ item }) => <View style={[styles.cell, { direction }]}>{renderChoice(item)}</View>}
      onEndReached={
        matches.length === limit ? () => setLoadedPages({ query, limit: limit + PAGE_SIZE }) : undefined
      }
      onEndReachedThreshold={4}
      ListEmptyComponent={
        <StateMessage
          icon="search-outline"
          title={t("common.noMatches.title")}
          message={t("common.noMatches.message")}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

export function ChoiceSheet({
  title,
  path,
  choices,
  renderChoice,
  hasDoneButton,
  onClose,
}: ChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const survey = useCompiledSurvey();
  const { formState, language } = useAppSelector(selectWorkingResponse);
  const findMatches = useMemo(
    () =>
      createSearchIndex(choices, (choice) => getChoiceLabel({ survey, formState, language }, path, choice)),
    [choices, survey, formState, language, path],
  );

  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <SearchField label={t("form.searchChoices")} query={query} onChangeQuery={setQuery} />
      <MatchList query={deferredQuery} findMatches={findMatches} renderChoice={renderChoice} />
      {hasDoneButton && <Button label={t("common.done")} onPress={onClose} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
});
