import { ThemeIcon } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import type { Tone } from "~/theme/theme";

interface IconTileProps {
  icon: IconType;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon: Icon, tone = "primary", size = 36, isRound }: IconTileProps): ReactNode {
  return (
    <ThemeIcon variant="light" color={tone} size={size} radius={isRound ? size : size * 0.32}>
      <Icon size="50%" aria-hidden />
    </ThemeIcon>
  );
}
