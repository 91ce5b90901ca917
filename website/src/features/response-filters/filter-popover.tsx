import { Popover } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";
import { TALL_DROPDOWN_MIDDLEWARES } from "~/components/dropdown-middlewares";
import classes from "./filters.module.css";

interface FilterPopoverProps {
  /** The button that opens it. */
  renderTarget: (toggle: () => void) => ReactNode;
  /** Mounted each time that it opens. */
  children: (close: () => void) => ReactNode;
}

export function FilterPopover({ renderTarget, children }: FilterPopoverProps): ReactNode {
  const [isOpen, { toggle, close }] = useDisclosure();
  return (
    <Popover
      opened={isOpen}
      width={312}
      position="bottom-start"
      middlewares={TALL_DROPDOWN_MIDDLEWARES}
      shadow="md"
      trapFocus
      returnFocus
      onDismiss={close}
    >
      <Popover.Target>{renderTarget(toggle)}</Popover.Target>
      <Popover.Dropdown className={classes.dropdown}>{children(close)}</Popover.Dropdown>
    </Popover>
  );
}
