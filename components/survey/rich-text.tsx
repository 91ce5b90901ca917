import type { TextSegment } from "@cairnfield/form-engine";
import { getDirectionMark, getPlainText } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet } from "react-native";
import { Text, type TextProps } from "@/components/ui/text";
import { useTextDirection } from "@/contexts/text-direction-context";

interface RichTextProps extends TextProps {
  segments: TextSegment[];
}

/** An author's text with its bold and italic spans. Renders nothing when it is empty. */
export function RichText({ segments, ...textProps }: RichTextProps): ReactNode {
  const direction = useTextDirection();
  const plainText = getPlainText(segments);
  if (plainText === "") return null;
  return (
    <Text {...textProps}>
      {getDirectionMark(plainText, direction)}
      {segments.map(({ text, isBold, isItalic }, index) => (
        <NativeText key={index} style={[isBold && styles.bold, isItalic && styles.italic]}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: "800" },
  italic: { fontStyle: "italic" },
});
