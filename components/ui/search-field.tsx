import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useColors } from "@/contexts/theme-context";
import { IconButton } from "./icon-button";
import { TextField } from "./text-field";

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search-outline"
      value={query}
      onChangeText={onChangeQuery}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== "" && (
          <IconButton
            icon="close-circle"
            label={t("common.clearSearch")}
            color={colors.secondaryText}
            onPress={() => onChangeQuery("")}
          />
        )
      }
    />
  );
}
