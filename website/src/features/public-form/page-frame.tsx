import { Group } from "@mantine/core";
import type { ReactNode } from "react";
import { Brand } from "~/components/brand";
import classes from "./public-form.module.css";

interface PageFrameProps {
  /** Opposite the brand. */
  action?: ReactNode;
  heading?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The brand header above one centred column. */
export function PageFrame({ action, heading, footer, children }: PageFrameProps): ReactNode {
  return (
    <div className={classes.frame}>
      <header className={classes.header}>
        <div className={classes.headerContent}>
          <Group justify="space-between" wrap="nowrap" mih={48}>
            <span dir="ltr" className={classes.brand}>
              <Brand size={32} />
            </span>
            {action}
          </Group>
          {heading}
        </div>
      </header>
      <main className={classes.column}>{children}</main>
      {footer && <footer className={classes.pageFooter}>{footer}</footer>}
    </div>
  );
}
