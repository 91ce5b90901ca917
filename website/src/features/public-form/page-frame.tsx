import type { ReactNode } from "react";
import classes from "./public-form.module.css";

interface PageFrameProps {
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A header above one centred column. */
export function PageFrame({ header, footer, children }: PageFrameProps): ReactNode {
  return (
    <div className={classes.frame}>
      {header}
      <main className={classes.column}>{children}</main>
      {footer && <footer className={classes.pageFooter}>{footer}</footer>}
    </div>
  );
}
