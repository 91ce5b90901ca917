import { Badge } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import type { Tone } from "~/theme/theme";

interface PillProps {
  tone: Tone;
  icon?: IconType;
  children: ReactNode;
}

export function Pill({ tone, icon: Icon, children }: PillProps): ReactNode {
  return (
    <Badge
      variant="light"
      color={tone}
      h={24}
      fz="xs"
      fw={600}
      tt="none"
      lts={0}
      flex="none"
      leftSection={Icon && <Icon size={14} aria-hidden />}
    >
      {children}
    </Badge>
  );
}
