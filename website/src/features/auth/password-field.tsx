import { PasswordInput, type PasswordInputProps } from "@mantine/core";
import type { ReactNode } from "react";
import { IoEyeOffOutline, IoEyeOutline, IoLockClosedOutline } from "react-icons/io5";

function RevealIcon({ reveal }: { reveal: boolean }): ReactNode {
  const Icon = reveal ? IoEyeOffOutline : IoEyeOutline;
  return <Icon size={18} color="var(--cf-secondary-text)" aria-hidden />;
}

export function PasswordField(props: PasswordInputProps & { label: string }): ReactNode {
  return (
    <PasswordInput
      leftSection={<IoLockClosedOutline size={18} aria-hidden />}
      errorProps={{ role: "alert" }}
      visibilityToggleFocusable
      visibilityToggleIcon={RevealIcon}
      visibilityToggleButtonProps={{ "aria-label": `Show ${props.label.toLowerCase()}` }}
      {...props}
    />
  );
}
