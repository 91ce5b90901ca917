import { Group, Text, Title } from "@mantine/core";
import { useId, type ReactNode } from "react";
import classes from "./panel.module.css";

interface PanelProps {
  title?: string;
  description?: ReactNode;
  /** At the right of the title. */
  action?: ReactNode;
  /** `PanelSection`s or a table, which are separated by lines. */
  children?: ReactNode;
}

export function Panel({ title, description, action, children }: PanelProps): ReactNode {
  const titleId = useId();
  return (
    <section className={classes.panel} aria-labelledby={title === undefined ? undefined : titleId}>
      {title !== undefined && (
        <Group className={classes.section} justify="space-between" gap="sm">
          <div className={classes.heading}>
            <Title order={2} id={titleId}>
              {title}
            </Title>
            {description && (
              <Text size="sm" c="dimmed" mt={2}>
                {description}
              </Text>
            )}
          </div>
          {action}
        </Group>
      )}
      {children}
    </section>
  );
}

export function PanelSection({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.section}>{children}</div>;
}

interface PanelRowProps {
  leading: ReactNode;
  title: ReactNode;
  description?: ReactNode;
  /** The row's controls. */
  children?: ReactNode;
}

export function PanelRow({ leading, title, description, children }: PanelRowProps): ReactNode {
  return (
    <div className={classes.row}>
      {leading}
      <div className={classes.rowText}>
        <Text component="div" size="sm" fw={500}>
          {title}
        </Text>
        {description && (
          <Text component="div" size="xs" c="dimmed">
            {description}
          </Text>
        )}
      </div>
      {children}
    </div>
  );
}
