import { Button } from "@mantine/core";
import type { ReactNode } from "react";
import { IoCreateOutline, IoEyeOffOutline } from "react-icons/io5";
import { Link } from "react-router";
import type { SurveyOverview } from "~/api/surveys";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow } from "~/components/panel";
import { isSharedWithAnyone } from "~/features/sharing/access-summary";
import { getSurveyStatus } from "~/features/survey/survey-appearance";
import { formatTimeAgo } from "~/text/quantities";

function AttentionRows({ survey }: { survey: SurveyOverview }): ReactNode {
  const { id, title, version, hasUnpublishedChanges, updatedAt } = survey;
  return (
    <>
      {!isSharedWithAnyone(survey) && (
        <PanelRow
          leading={<IconTile icon={IoEyeOffOutline} tone="warning" />}
          title="Published, but not shared with anyone"
          description={title}
        >
          <Button
            component={Link}
            to={`/surveys/${id}/share`}
            variant="default"
            flex="none"
            aria-label={`Share ${title}`}
          >
            Share
          </Button>
        </PanelRow>
      )}
      {hasUnpublishedChanges && (
        <PanelRow
          leading={<IconTile icon={IoCreateOutline} tone="info" />}
          title={`Version ${(version ?? 0) + 1} is not published yet`}
          description={`${title} · ${formatTimeAgo(updatedAt)}`}
        >
          <Button
            component={Link}
            to={`/surveys/${id}/design`}
            variant="default"
            flex="none"
            aria-label={`Review ${title}`}
          >
            Review
          </Button>
        </PanelRow>
      )}
    </>
  );
}

/** Published surveys whose latest state has not reached the crews. */
export function AttentionPanel({ surveys }: { surveys: SurveyOverview[] }): ReactNode {
  const pendingSurveys = surveys.filter(
    (survey) =>
      getSurveyStatus(survey) === "published" &&
      (survey.hasUnpublishedChanges || !isSharedWithAnyone(survey)),
  );
  if (pendingSurveys.length === 0) return null;
  return (
    <Panel title="Needs attention">
      {pendingSurveys.map((survey) => (
        <AttentionRows key={survey.id} survey={survey} />
      ))}
    </Panel>
  );
}
