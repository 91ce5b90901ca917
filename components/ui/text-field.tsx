import { useState, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { size, spacing, typography } from "@/constants/design-tokens";
import { usePreferences } from "@/contexts/preferences-context";
import { useColors } from "@/contexts/theme-context";
import { FieldError } from "./field-error";
import { getFieldFrameStyle } from "./field-frame";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  /** For a field that is described by a heading or placeholder. Screen readers still get the label. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  errorMessage?: string;
  /** Marks the field when the caller shows the message itself. */
  hasError?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  hint,
  errorMessage,
  hasError = false,
  onFocusChange,
  textAlign,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const fontSize = typography.body.fontSize * usePreferences().textScale;
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = getFieldFrameStyle(colors, {
    isActive: isFocused,
    hasError: hasError || errorMessage !== undefined,
    isReadOnly: inputProps.readOnly,
  });

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="secondaryStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View style={frameStyle}>
        {icon && <Icon name={icon} color={colors.secondaryText} />}
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          // On Android this would also be an opaque highlight.
          selectionColor={Platform.select({ ios: colors.primary })}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, fontSize, textAlign },
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="secondary" isMuted>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 132, textAlignVertical: "top" },
  trailing: { marginEnd: -spacing.md },
});
