import { Group, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { IoGlobeOutline } from "react-icons/io5";
import { DocumentTitle } from "~/components/page";
import { Pill } from "~/components/pill";
import { formatSurveyTitle } from "~/text/fallback-names";
import { getSurveyStatus, StatusPill } from "./survey-appearance";
import classes from "./survey-header.module.css";
import { useSurvey } from "./survey-layout";
import { SurveyTabLinks } from "./survey-tab-links";

interface SurveyHeaderProps {
  /** These two replace the stored survey's, for a page that is editing the draft. */
  title?: string;
  status?: ReactNode;
  actions?: ReactNode;
}

/** The top of each of a survey's tabs. */
export function SurveyHeader({ title, status, actions }: SurveyHeaderProps): ReactNode {
  const survey = useSurvey();
  const shownTitle = formatSurveyTitle(title ?? survey.title);
  const storedStatus = (
    <Group gap="xs">
      <StatusPill status={getSurveyStatus(survey)} />
      {survey.access === "public" && (
        <Pill tone="info" icon={IoGlobeOutline}>
          Public
        </Pill>
      )}
      {survey.version !== null && (
        <Text size="sm" c="dimmed">
          Version {survey.version}
        </Text>
      )}
    </Group>
  );

  return (
    <div className={classes.header}>
      <DocumentTitle title={shownTitle} />
      <Group justify="space-between" gap="sm" mih={36}>
        <Group gap="xs" miw={0} flex={{ base: "1 1 15rem", sm: "0 1 auto" }}>
          <Title order={1} fz="xl" lineClamp={2}>
            {shownTitle}
          </Title>
          {status ?? storedStatus}
        </Group>
        <Group gap="xs">{actions}</Group>
      </Group>
      <SurveyTabLinks />
    </div>
  );
}
