import { Group, Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";

interface PageProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** For a page of forms, which is hard to read at full width. */
  isNarrow?: boolean;
  children: ReactNode;
}

export function DocumentTitle({ title }: { title: string }): ReactNode {
  return <title>{`${title} · Cairnfield`}</title>;
}

/** A top-level page beside the sidebar. */
export function Page({ title, description, actions, isNarrow, children }: PageProps): ReactNode {
  return (
    <Stack gap="lg" px={{ base: "md", sm: "xl" }} py="lg" maw={isNarrow ? 860 : 1400} w="100%">
      <DocumentTitle title={title} />
      <Group justify="space-between" gap="sm">
        <div>
          <Title order={1}>{title}</Title>
          {description && (
            <Text size="sm" c="dimmed" mt={2}>
              {description}
            </Text>
          )}
        </div>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
