import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoAdd, IoKeyOutline } from "react-icons/io5";
import type { Dataset } from "~/api/datasets";
import { getFeedKeyListQuery, type CreatedFeedKey } from "~/api/feeds";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow } from "~/components/panel";
import { QueryState } from "~/components/query-state";
import { useSurvey } from "~/features/survey/survey-layout";
import { ConnectionSection } from "./connection-section";
import { openKeyDialog } from "./key-form";
import { KeyRow } from "./key-row";

export function FeedsPanel({ dataset }: { dataset: Dataset }): ReactNode {
  const { id: surveyId } = useSurvey();
  const query = useQuery(getFeedKeyListQuery(surveyId));
  const [createdKey, setCreatedKey] = useState<CreatedFeedKey>();

  function clearCreatedKey(revokedKeyId: string): void {
    setCreatedKey((key) => (key?.id === revokedKeyId ? undefined : key));
  }

  return (
    <Panel
      title="Live feeds"
      description="Let QGIS, ArcGIS, Excel, Power BI or R read this survey’s latest responses, with a read-only key."
      action={
        <Button
          variant="default"
          leftSection={<IoAdd size={16} aria-hidden />}
          onClick={() => openKeyDialog({ surveyId, dataset, onCreate: setCreatedKey })}
        >
          New key
        </Button>
      }
    >
      <QueryState query={query}>
        {(keys) => (
          <>
            {keys.length === 0 && (
              <PanelRow
                leading={<IconTile icon={IoKeyOutline} tone="neutral" />}
                title="No keys yet"
                description="Create one for each person or program, so that you can revoke it without stopping the others."
              />
            )}
            {keys.map((key) => (
              <KeyRow key={key.id} surveyId={surveyId} feedKey={key} onRevoke={clearCreatedKey} />
            ))}
            <ConnectionSection tables={dataset.tables} createdKey={createdKey} />
          </>
        )}
      </QueryState>
    </Panel>
  );
}
