import type { ReactNode } from "react";
import { Notice } from "~/components/notice";
import { DatasetGate } from "~/features/survey/dataset-gate";
import { useSurvey } from "~/features/survey/survey-layout";
import { SurveyTab } from "~/features/survey/survey-tab";
import { FeedsPanel } from "./feeds/feeds-panel";
import { WebhooksPanel } from "./webhooks/webhooks-panel";

export function IntegrationsPage(): ReactNode {
  const isPublished = useSurvey().version !== null;
  return (
    <SurveyTab>
      {!isPublished && (
        <Notice tone="info" title="Not published yet">
          You can add webhooks now. Test events and live feeds are available once you publish.
        </Notice>
      )}
      <WebhooksPanel />
      {isPublished && <DatasetGate>{(dataset) => <FeedsPanel dataset={dataset} />}</DatasetGate>}
    </SurveyTab>
  );
}
