import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { ChoiceCard, type ChoiceCardProps } from "@/components/ui/choice-card";
import { SettingRow, type SettingRowProps } from "./setting-row";

interface SettingOption<Value> extends Pick<
  ChoiceCardProps,
  "label" | "description" | "icon" | "swatchColor"
> {
  value: Value;
}

interface OptionSettingProps<Value> extends Pick<SettingRowProps, "icon" | "title" | "isFirst" | "isLast"> {
  options: SettingOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** The sheet stays open after a choice, so that the user can compare the options' effects. */
export function OptionSetting<Value>({
  options,
  selectedValue,
  onSelect,
  ...rowProps
}: OptionSettingProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === selectedValue);

  return (
    <>
      <SettingRow
        {...rowProps}
        value={selectedOption?.label}
        swatchColor={selectedOption?.swatchColor}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={rowProps.title} onClose={() => setIsSheetOpen(false)}>
          {options.map(({ value, ...cardProps }) => (
            <ChoiceCard
              key={String(value)}
              {...cardProps}
              role="radio"
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          ))}
          <Button label={t("common.done")} onPress={() => setIsSheetOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
