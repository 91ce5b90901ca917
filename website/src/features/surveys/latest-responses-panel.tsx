import { Avatar, Text } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoChevronForward, IoFileTrayOutline, IoGlobeOutline } from "react-icons/io5";
import { Link } from "react-router";
import { latestResponsesQuery, type LatestResponse, type SurveyOverview } from "~/api/surveys";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow } from "~/components/panel";
import { QueryState } from "~/components/query-state";
import { UserAvatar } from "~/components/user-avatar";
import { getResponsePath } from "~/features/responses/response-path";
import { SurveyIcon } from "~/features/survey/survey-appearance";
import { ANONYMOUS_AUTHOR_NAME, formatSurveyTitle } from "~/text/fallback-names";
import { formatTimeAgo } from "~/text/quantities";
import classes from "./latest-responses.module.css";

const AVATAR_SIZE = 26;

function AuthorAvatar({ name }: { name: string | null }): ReactNode {
  if (name !== null) return <UserAvatar name={name} size={AVATAR_SIZE} />;
  return (
    <Avatar color="neutral" size={AVATAR_SIZE} aria-hidden>
      <IoGlobeOutline size={14} />
    </Avatar>
  );
}

function ResponseLink({ response, survey }: { response: LatestResponse; survey: SurveyOverview }): ReactNode {
  return (
    <Link to={getResponsePath(survey.id, response.id)} className={classes.link}>
      <span className={classes.surveyIcon}>
        <SurveyIcon survey={survey} size={18} />
      </span>
      <div className={classes.body}>
        <div className={classes.titles}>
          <Text size="sm" fw={500} lineClamp={2}>
            {response.title || "Response"}
          </Text>
          <Text size="xs" c="dimmed">
            {formatSurveyTitle(survey.title)}
          </Text>
        </div>
        <div className={classes.receipt}>
          <div className={classes.author}>
            <AuthorAvatar name={response.authorName} />
            {response.authorName ?? ANONYMOUS_AUTHOR_NAME}
          </div>
          <time dateTime={response.receivedAt}>{formatTimeAgo(response.receivedAt)}</time>
        </div>
      </div>
      <IoChevronForward size={16} className={classes.chevron} aria-hidden />
    </Link>
  );
}

export function LatestResponsesPanel({ surveys }: { surveys: SurveyOverview[] }): ReactNode {
  const query = useQuery(latestResponsesQuery);

  function renderResponses(responses: LatestResponse[]): ReactNode {
    if (responses.length === 0) {
      return (
        <PanelRow
          leading={<IconTile icon={IoFileTrayOutline} tone="neutral" />}
          title="Nothing has arrived yet"
          description="Responses to your published surveys will appear here."
        />
      );
    }
    return responses.map((response) => {
      const survey = surveys.find(({ id }) => id === response.surveyId);
      return survey && <ResponseLink key={response.id} response={response} survey={survey} />;
    });
  }

  return (
    <Panel title="Latest responses">
      <QueryState query={query}>{renderResponses}</QueryState>
    </Panel>
  );
}
