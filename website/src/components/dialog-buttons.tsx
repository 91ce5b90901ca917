import { Group, type GroupProps } from "@mantine/core";
import type { ReactNode } from "react";
import classes from "./dialog-buttons.module.css";

/** The row of buttons that ends a dialog. In a narrow window they fill its width, also when they wrap. */
export function DialogButtons(props: GroupProps): ReactNode {
  return <Group justify="flex-end" gap="xs" className={classes.row} {...props} />;
}
