import { Group, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { CopyButton } from "~/components/copy-field";
import classes from "./webhooks.module.css";

interface CodeBlockProps {
  title: string;
  code: string;
  /** By default, `code`. */
  copiedText?: string;
}

export function CodeBlock({ title, code, copiedText = code }: CodeBlockProps): ReactNode {
  return (
    <div>
      <Group justify="space-between" gap="xs" mb="xs">
        <Title order={3}>{title}</Title>
        <CopyButton label={title} value={copiedText} />
      </Group>
      <pre className={classes.code} role="region" aria-label={title} tabIndex={0}>
        {code}
      </pre>
    </div>
  );
}
