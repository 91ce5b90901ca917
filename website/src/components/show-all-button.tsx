import { Button, type ButtonProps } from "@mantine/core";
import type { ReactNode } from "react";
import { IoChevronDown, IoChevronUp } from "react-icons/io5";

interface ShowAllButtonProps extends ButtonProps {
  /** Follows "Show all", such as "20 questions". */
  countText: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** Expands a list that starts with only its first items. */
export function ShowAllButton({
  countText,
  isExpanded,
  onChange,
  ...buttonProps
}: ShowAllButtonProps): ReactNode {
  const Chevron = isExpanded ? IoChevronUp : IoChevronDown;
  return (
    <Button
      {...buttonProps}
      variant="subtle"
      aria-expanded={isExpanded}
      rightSection={<Chevron size={14} aria-hidden />}
      onClick={() => onChange(!isExpanded)}
    >
      {isExpanded ? "Show fewer" : `Show all ${countText}`}
    </Button>
  );
}
