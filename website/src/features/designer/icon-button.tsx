import { ActionIcon, Tooltip, type ActionIconProps, type ElementProps } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";

interface IconButtonProps extends ActionIconProps, ElementProps<"button", keyof ActionIconProps> {
  label: string;
  icon: IconType;
}

export function IconButton({ label, icon: Icon, ...buttonProps }: IconButtonProps): ReactNode {
  return (
    <Tooltip label={label}>
      <ActionIcon
        {...buttonProps}
        aria-label={label}
        bg={buttonProps.disabled ? "transparent" : undefined}
        opacity={buttonProps.disabled ? 0.4 : undefined}
      >
        <Icon size={18} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}
