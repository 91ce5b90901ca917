import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { size, spacing, typography } from "@/constants/design-tokens";
import { usePreferences } from "@/contexts/preferences-context";
import { useColors } from "@/contexts/theme-context";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useModalFocus } from "@/hooks/use-modal-focus";
import { FloatingSurface } from "./map-button";

const MAX_QUERY_LENGTH = 200;

interface AddressSearchBarProps {
  query: string;
  isBusy: boolean;
  startsFocused: boolean;
  onChangeQuery: (query: string) => void;
  onSubmit: () => void;
  onBack: () => void;
}

export function AddressSearchBar({
  query,
  isBusy,
  startsFocused,
  onChangeQuery,
  onSubmit,
  onBack,
}: AddressSearchBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const fontSize = typography.body.fontSize * usePreferences().textScale;
  const isTextLarge = useIsTextLarge();
  const input = useModalFocus(startsFocused);

  return (
    <FloatingSurface style={styles.bar}>
      <IconButton icon="arrow-back" label={t("map.close")} onPress={onBack} />
      <TextInput
        ref={input}
        aria-label={t("map.search.placeholder")}
        // A placeholder cannot wrap.
        placeholder={t(isTextLarge ? "location.address" : "map.search.placeholder")}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={onSubmit}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text, fontSize }]}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          label={t("common.clearSearch")}
          color={colors.secondaryText}
          onPress={() => onChangeQuery("")}
        />
      )}
      <IconButton icon="search-outline" label={t("map.search.submit")} isBusy={isBusy} onPress={onSubmit} />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", padding: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.minTarget,
    paddingHorizontal: spacing.xs,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
