import { Button, type ButtonProps, type ElementProps } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import classes from "./controls.module.css";

interface FormButtonProps extends ButtonProps, ElementProps<"button", keyof ButtonProps> {
  icon?: IconType;
  /** 56 px high instead of 48. */
  isLarge?: boolean;
}

export function FormButton({ icon: Icon, isLarge, ...props }: FormButtonProps): ReactNode {
  return (
    <Button
      variant="light"
      h="auto"
      mih={isLarge ? 56 : 48}
      px="sm"
      fz={isLarge ? "md" : 15}
      classNames={{ label: classes.buttonLabel }}
      leftSection={Icon && <Icon size={20} aria-hidden />}
      {...props}
    />
  );
}
