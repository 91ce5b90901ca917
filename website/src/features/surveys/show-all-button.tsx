import { Button } from "@mantine/core";
import type { ReactNode } from "react";
import { IoChevronDown, IoChevronUp } from "react-icons/io5";
import { formatNumber } from "~/text/quantities";
import classes from "./surveys.module.css";

interface ShowAllButtonProps {
  rowCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** The last row of a panel that starts with only its first rows. */
export function ShowAllButton({ rowCount, isExpanded, onChange }: ShowAllButtonProps): ReactNode {
  const Chevron = isExpanded ? IoChevronUp : IoChevronDown;
  return (
    <div className={classes.showAll}>
      <Button
        variant="subtle"
        fullWidth
        aria-expanded={isExpanded}
        rightSection={<Chevron size={14} aria-hidden />}
        onClick={() => onChange(!isExpanded)}
      >
        {isExpanded ? "Show fewer" : `Show all ${formatNumber(rowCount)}`}
      </Button>
    </div>
  );
}
