import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/color-schemes";
import { radius } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { Icon, type IconName } from "./icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** These two override the colours of `tone`. */
  color?: string;
  backgroundColor?: string;
}

export function IconTile({
  icon,
  tone = "primary",
  size = 44,
  isRound,
  color,
  backgroundColor,
}: IconTileProps): ReactNode {
  const colors = useColors();
  const { foreground, container } = colors.tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? radius.full : radius.control,
          backgroundColor: backgroundColor ?? container,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color ?? (tone === "primary" ? colors.primary : foreground)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
