import { rem } from "@mantine/core";
import type { ReactNode } from "react";
import classes from "./brand.module.css";

/** The mark and the wordmark, in the current text colour. `size` is the mark's height in pixels at the default text size. */
export function Brand({ size = 32 }: { size?: number }): ReactNode {
  return (
    <span className={classes.brand} style={{ fontSize: rem(size) }}>
      <span className={classes.mark} />
      <span className={classes.wordmark}>Cairnfield</span>
    </span>
  );
}
