import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the enclosing control or adjacent text carries the meaning for screen readers. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
