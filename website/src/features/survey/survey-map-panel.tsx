import { Button, Group, Select, Stack } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { getSurveyMapQuery } from "~/api/surveys";
import { webMapListQuery } from "~/api/web-maps";
import { Notice } from "~/components/notice";
import { Panel, PanelSection } from "~/components/panel";
import { QueryState } from "~/components/query-state";
import { useSurvey } from "./survey-layout";
import { useSurveyUpdate } from "./use-survey-update";

const NO_MAP_VALUE = "none";

export function SurveyMapPanel(): ReactNode {
  const survey = useSurvey();
  const { pendingUpdate, applyUpdate } = useSurveyUpdate();
  const webMapsQuery = useQuery(webMapListQuery);
  const { data: surveyMap } = useQuery(getSurveyMapQuery(survey.id));
  const webMapId = pendingUpdate ? pendingUpdate.webMapId : survey.webMapId;
  const lacksBaseLayer = surveyMap?.layers.every(({ isBaseLayer }) => !isBaseLayer);

  return (
    <Panel
      title="Web map"
      description="Its layers and bookmarks are shown in location questions and on the map of responses."
    >
      <QueryState query={webMapsQuery}>
        {(webMaps) => (
          <PanelSection>
            <Stack gap="sm">
              <Group gap="xs">
                <Select
                  aria-label="Web map"
                  flex="1 1 12.5rem"
                  data={[
                    { value: NO_MAP_VALUE, label: "No web map" },
                    ...webMaps.map(({ id, title }) => ({ value: id, label: title })),
                  ]}
                  value={webMapId ?? NO_MAP_VALUE}
                  onChange={(value) => applyUpdate({ webMapId: value === NO_MAP_VALUE ? null : value })}
                />
                <Button
                  component={Link}
                  to={webMapId ? `/web-maps/${webMapId}` : "/web-maps"}
                  variant="default"
                >
                  {webMapId ? "Edit this map" : "Go to Web maps"}
                </Button>
              </Group>
              {lacksBaseLayer && (
                <Notice tone="warning" title="Crews will have no base map offline">
                  Without a base layer of yours, the app shows the phone&apos;s own map, which needs a
                  connection.
                </Notice>
              )}
            </Stack>
          </PanelSection>
        )}
      </QueryState>
    </Panel>
  );
}
