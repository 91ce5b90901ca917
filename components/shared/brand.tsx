import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { WORDMARK_FONT_FAMILY, spacing } from "@/constants/design-tokens";

const PIN_PATH =
  "M32 2a12.5 12.5 0 0 1 12.5 12.5C44.5 21.4 37.6 28.3 33.1 33Q32 34.2 30.9 33C26.4 28.3 19.5 21.4 19.5 14.5a12.5 12.5 0 0 1 12.5 -12.5ZM32 9.6a4.9 4.9 0 1 0 0 9.8a4.9 4.9 0 0 0 0 -9.8Z";
const UPPER_STONE_PATH =
  "M15 41.9Q15.5 37.5 20.5 37L32 35.8Q40 35 44 35.5L44.5 35.6Q48 36 48.8 39.4L49 40.1Q50 44.3 45.5 44.6L19 46Q14.5 46.3 15 41.9Z";
const LOWER_STONE_PATH =
  "M7.1 55.5Q9 49.8 15 49.4L35 48.2Q45 47.6 50 48.5L50.6 48.5Q55 49.3 56.4 53.6L57.1 55.8Q59 61.5 53 61.5L10.5 61.5Q5 61.5 6.8 56.3Z";

interface BrandProps {
  size: number;
  color: string;
}

export function LogoMark({ size, color }: BrandProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill={color} aria-hidden>
      <Path d={PIN_PATH} fillRule="evenodd" />
      <Path d={UPPER_STONE_PATH} />
      <Path d={LOWER_STONE_PATH} />
    </Svg>
  );
}

export function Wordmark({ size, color }: BrandProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text
      color={color}
      allowFontScaling={false}
      style={[styles.wordmark, { fontSize: size, lineHeight: size * 1.7 }]}
    >
      {t("common.appName")}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The script's strokes extend past the glyph boxes, and Android clips them without padding.
  wordmark: { fontFamily: WORDMARK_FONT_FAMILY, paddingHorizontal: spacing.sm },
});
