import { Group, Table, Text, ThemeIcon } from "@mantine/core";
import { addDays } from "date-fns";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { RESTORE_PERIOD_DAYS } from "~/api/limits";
import type { SurveyOverview } from "~/api/surveys";
import { summarizeAccess } from "~/features/sharing/access-summary";
import { getSurveyStatus, StatusPill, SurveyIcon } from "~/features/survey/survey-appearance";
import { SurveyMenu } from "~/features/survey/survey-menu";
import { ANONYMOUS_AUTHOR_NAME, formatSurveyTitle } from "~/text/fallback-names";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatCount, formatDate, formatNumber, formatTimeAgo } from "~/text/quantities";
import classes from "./surveys.module.css";

function Caption({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text size="xs" c="dimmed" mt={2}>
      {children}
    </Text>
  );
}

function DailyCounts({ counts }: { counts: number[] }): ReactNode {
  const maxCount = Math.max(...counts, 1);
  const total = counts.reduce((sum, count) => sum + count, 0);
  return (
    <Group gap="xs" wrap="nowrap">
      <div className={classes.bars} aria-hidden>
        {counts.map((count, index) => (
          <span key={index} style={{ height: `${(100 * count) / maxCount}%` }} />
        ))}
      </div>
      <Text size="xs" c="dimmed" fw={500}>
        {total > 0 ? `+${formatNumber(total)}` : "0"}
      </Text>
    </Group>
  );
}

function describeVersion({ deletedAt, version }: SurveyOverview): string {
  if (deletedAt !== null) return `Kept until ${formatDate(addDays(deletedAt, RESTORE_PERIOD_DAYS))}`;
  return version === null ? "Not published" : `Version ${version}`;
}

/** A survey with no response is sorted by its last edit, so that is what its row shows. */
function describeLastActivity({ lastResponse, updatedAt }: SurveyOverview): string {
  if (lastResponse) return lastResponse.authorName ?? ANONYMOUS_AUTHOR_NAME;
  return `Edited ${formatDate(updatedAt)}`;
}

export function SurveyRow({ survey }: { survey: SurveyOverview }): ReactNode {
  const status = getSurveyStatus(survey);
  const access = summarizeAccess(survey);
  const isInactive = status === "closed" || status === "deleted";
  const feature = survey.hasQuickCapture
    ? "Quick capture"
    : survey.languages.map(getEnglishLanguageName).join(", ");

  return (
    <Table.Tr className={classes.row} data-inactive={isInactive || undefined}>
      <Table.Td>
        <Group gap="sm" wrap="nowrap">
          <ThemeIcon variant="light" color={isInactive ? "neutral" : "primary"} size={48} visibleFrom="xs">
            <SurveyIcon survey={survey} size={20} />
          </ThemeIcon>
          <div>
            <Link to={`/surveys/${survey.id}`} className={classes.title}>
              {formatSurveyTitle(survey.title)}
            </Link>
            <Caption>{`${formatCount(survey.questionCount, "question")} · ${feature}`}</Caption>
            <Group hiddenFrom="xs" gap={6} mt={6}>
              <StatusPill status={status} />
              <Caption>
                {status === "deleted"
                  ? describeVersion(survey)
                  : formatCount(survey.responseCount, "response")}
              </Caption>
            </Group>
          </div>
        </Group>
      </Table.Td>
      <Table.Td visibleFrom="xs" ta="right" fz="lg" fw={700}>
        {formatNumber(survey.responseCount)}
      </Table.Td>
      <Table.Td visibleFrom="lg" pl="xl">
        <DailyCounts counts={survey.dailyResponseCounts} />
      </Table.Td>
      <Table.Td visibleFrom="xs" miw={118}>
        <StatusPill status={status} />
        <Caption>{describeVersion(survey)}</Caption>
      </Table.Td>
      <Table.Td visibleFrom="sm">
        <Group gap={8} wrap="nowrap" align="flex-start">
          <access.icon
            size={18}
            color="var(--cf-secondary-text)"
            aria-hidden
            className={classes.accessIcon}
          />
          <div>
            {access.title}
            <Caption>{access.detail}</Caption>
          </div>
        </Group>
      </Table.Td>
      <Table.Td visibleFrom="sm">
        {survey.lastResponse ? formatTimeAgo(survey.lastResponse.receivedAt) : "None yet"}
        <Caption>{describeLastActivity(survey)}</Caption>
      </Table.Td>
      <Table.Td className={classes.actions}>
        <SurveyMenu survey={survey} />
      </Table.Td>
    </Table.Tr>
  );
}
