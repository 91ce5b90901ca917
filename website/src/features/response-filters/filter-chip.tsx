import { ActionIcon, UnstyledButton } from "@mantine/core";
import type { ReactNode } from "react";
import { IoClose } from "react-icons/io5";
import { FilterPopover } from "./filter-popover";
import classes from "./filters.module.css";

interface FilterChipProps {
  subject: string;
  operator?: string;
  value: string;
  onRemove: () => void;
  /** The form that changes the filter, if it has anything to change. */
  renderForm?: (close: () => void) => ReactNode;
}

export function FilterChip({ subject, operator, value, onRemove, renderForm }: FilterChipProps): ReactNode {
  const fullText = [subject, operator, value].filter(Boolean).join(" ");
  const text = (
    <>
      <bdi>{subject}</bdi> {operator} <b dir="auto">{value}</b>
    </>
  );
  return (
    <div className={classes.chip}>
      {renderForm ? (
        <FilterPopover
          renderTarget={(toggle) => (
            <UnstyledButton className={classes.chipText} onClick={toggle}>
              {text}
            </UnstyledButton>
          )}
        >
          {renderForm}
        </FilterPopover>
      ) : (
        <div className={classes.chipText}>{text}</div>
      )}
      <ActionIcon color="primary" size={28} aria-label={`Remove filter: ${fullText}`} onClick={onRemove}>
        <IoClose size={16} aria-hidden />
      </ActionIcon>
    </div>
  );
}
