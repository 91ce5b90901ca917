import { getScalarText, toggleSign } from "@cairnfield/form-text";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { useDebounce } from "use-debounce";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { AnswerField } from "./answer-field";
import type { QuestionInputProps } from "./question-input-props";

// A pointer takes the focus from the field before its press on a key is complete.
const KEY_HIDE_DELAY_MS = 300;

function appendSeparator(text: string, separator: string): string {
  return /[.,\u066B]/.test(text) ? text : text + separator;
}

function ExtraKey({
  symbol,
  label,
  onPress,
}: {
  symbol: string;
  label: string;
  onPress: () => void;
}): ReactNode {
  const { foreground, container } = useColors().tones.primary;
  return (
    <ScalePressable aria-label={label} onPress={onPress} style={styles.key}>
      <View style={[styles.keyFace, { backgroundColor: container }]}>
        <Text variant="title" color={foreground} allowFontScaling={false}>
          {symbol}
        </Text>
      </View>
    </ScalePressable>
  );
}

/**
 * Passes on the text as typed; the engine parses it. The iOS number pads have no minus sign and some Android
 * ones no separator, so the focused field has its own keys for both.
 */
export function NumberQuestion({
  question,
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [wasRecentlyFocused] = useDebounce(isFocused, KEY_HIDE_DELAY_MS, { leading: isFocused });
  const isInteger = question.type === "integer";
  const text = getScalarText(value);
  const separator = t("form.separatorSymbol");

  function replaceText(newText: string): void {
    onChange(newText);
    input.current?.focus();
  }

  const extraKeys = (
    <View style={styles.keys}>
      <ExtraKey
        symbol={t("form.signSymbol")}
        label={t("form.signKey")}
        onPress={() => replaceText(toggleSign(text))}
      />
      {!isInteger && (
        <ExtraKey
          symbol={separator}
          label={t("form.separatorKey")}
          onPress={() => replaceText(appendSeparator(text, separator))}
        />
      )}
    </View>
  );

  return (
    <AnswerField
      ref={input}
      label={label}
      placeholder={
        isReadOnly ? undefined : t(isInteger ? "form.integerPlaceholder" : "form.decimalPlaceholder")
      }
      inputMode={isInteger ? "numeric" : "decimal"}
      autoCorrect={false}
      value={text}
      onChangeText={onChange}
      onFocusChange={setIsFocused}
      trailing={!isReadOnly && (isFocused || wasRecentlyFocused) && extraKeys}
      hasError={hasError}
      readOnly={isReadOnly}
    />
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: "row" },
  key: { width: size.minTarget + spacing.xs, height: size.minTarget, padding: spacing.xs },
  keyFace: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.small - 2 },
});
