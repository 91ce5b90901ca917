import type { Choice } from "@cairnfield/form-engine";
import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StateMessage } from "@/components/shared/state-message";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { SearchField } from "@/components/ui/search-field";
import { spacing } from "@/constants/design-tokens";
import { normalizeSearchText } from "@/lib/i18n/search-text";

interface ChoiceSheetProps {
  title: string;
  choices: readonly Choice[];
  getChoiceLabel: (choice: Choice) => string;
  renderChoice: (choice: Choice) => ReactNode;
  hasDoneButton: boolean;
  onClose: () => void;
}

export function ChoiceSheet({
  title,
  choices,
  getChoiceLabel,
  renderChoice,
  hasDoneButton,
  onClose,
}: ChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const searchText = normalizeSearchText(useDeferredValue(query));
  const isSearching = searchText !== "";
  // Built on the first keystroke, so that opening a long list costs nothing.
  const searchIndex = useMemo(
    () => (isSearching ? choices.map((choice) => normalizeSearchText(getChoiceLabel(choice))) : []),
    [isSearching, choices, getChoiceLabel],
  );
  const matchingChoices = isSearching
    ? choices.filter((_choice, index) => searchIndex[index]?.includes(searchText))
    : choices;

  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <SearchField label={t("form.searchChoices")} query={query} onChangeQuery={setQuery} />
      <FlashList
        data={matchingChoices}
        keyExtractor={(choice) => choice.value}
        renderItem={({ item }) => <View style={styles.cell}>{renderChoice(item)}</View>}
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
      {hasDoneButton && <Button label={t("common.done")} onPress={onClose} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
});
