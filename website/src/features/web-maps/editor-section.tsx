import { Group, Text, Title } from "@mantine/core";
import { useId, type ReactNode } from "react";
import { Pill } from "~/components/pill";
import classes from "./web-map-editor.module.css";

interface EditorSectionProps {
  title: string;
  count?: number;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function EditorSection({
  title,
  count,
  description,
  action,
  children,
}: EditorSectionProps): ReactNode {
  const titleId = useId();
  return (
    <section className={classes.section} aria-labelledby={titleId}>
      <div>
        <Group gap="xs">
          <Title order={2} id={titleId}>
            {title}
          </Title>
          {count !== undefined && count > 0 && <Pill tone="neutral">{count}</Pill>}
          <Group ml="auto">{action}</Group>
        </Group>
        {description && (
          <Text size="xs" c="dimmed" mt={6}>
            {description}
          </Text>
        )}
      </div>
      {children}
    </section>
  );
}
