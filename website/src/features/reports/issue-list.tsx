import { Code, Group, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import type { TemplateIssue } from "~/api/reports";
import { Notice } from "~/components/notice";
import { scrollToCenter } from "~/components/scroll-to-center";
import { formatCount } from "~/text/quantities";
import { describeIssue, LOCATION_TEXTS } from "./report-errors";
import classes from "./reports.module.css";

export function IssueList({ issues }: { issues: TemplateIssue[] }): ReactNode {
  return (
    <Stack gap="xs">
      <div ref={scrollToCenter}>
        <Notice tone="error" title={`${formatCount(issues.length, "placeholder")} to correct`}>
          Nothing was saved. Edit the file in Word, then choose it again.
        </Notice>
      </div>
      <ul className={classes.issues} aria-label="Placeholders to correct" tabIndex={0}>
        {issues.map((issue, index) => (
          <li key={index}>
            <Group justify="space-between" gap={4}>
              <Code fw={600}>{issue.placeholder}</Code>
              <Text size="xs" c="dimmed">
                {LOCATION_TEXTS[issue.location]}
              </Text>
            </Group>
            <Text size="sm" mt={4}>
              {describeIssue(issue)}
            </Text>
          </li>
        ))}
      </ul>
    </Stack>
  );
}
