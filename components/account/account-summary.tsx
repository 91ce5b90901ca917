import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { radius, size } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useIsTextLarge } from "@/hooks/use-font-scale";

interface AccountSummaryProps {
  displayName: string;
  details: string[];
  /** Limits each text to one line, for a bar of fixed height. */
  isCompact?: boolean;
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

export function AccountSummary({ displayName, details, isCompact }: AccountSummaryProps): ReactNode {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const textLimits = isCompact && { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };
  return (
    <Row>
      {!isTextLarge && (
        <View
          aria-hidden
          style={[styles.avatar, !isCompact && styles.largeAvatar, { backgroundColor: colors.primary }]}
        >
          <Text variant={isCompact ? "title" : "heading"} color={colors.onPrimary} allowFontScaling={false}>
            {getInitials(displayName)}
          </Text>
        </View>
      )}
      <RowContent>
        <Text variant="label" {...textLimits}>
          {displayName}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="secondary" isMuted {...textLimits}>
            {detail}
          </Text>
        ))}
      </RowContent>
    </Row>
  );
}

const styles = StyleSheet.create({
  largeAvatar: { width: 64, height: 64 },
  avatar: {
    width: size.minTarget,
    height: size.minTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
