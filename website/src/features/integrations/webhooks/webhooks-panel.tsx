import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoAdd, IoFlashOutline } from "react-icons/io5";
import { getWebhookListQuery } from "~/api/webhooks";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow } from "~/components/panel";
import { QueryState } from "~/components/query-state";
import { useSurvey } from "~/features/survey/survey-layout";
import { openWebhookDialog } from "./webhook-form";
import { WebhookRow } from "./webhook-row";

export function WebhooksPanel(): ReactNode {
  const { id } = useSurvey();
  const query = useQuery(getWebhookListQuery(id));
  return (
    <Panel
      title="Webhooks"
      description="Send each response to another system as soon as it is added or edited."
      action={
        <Button
          variant="default"
          leftSection={<IoAdd size={16} aria-hidden />}
          onClick={() => openWebhookDialog(id)}
        >
          New webhook
        </Button>
      }
    >
      <QueryState query={query}>
        {(webhooks) =>
          webhooks.length > 0 ? (
            webhooks.map((webhook) => <WebhookRow key={webhook.id} webhook={webhook} />)
          ) : (
            <PanelRow
              leading={<IconTile icon={IoFlashOutline} tone="neutral" />}
              title="No webhooks yet"
              description="Add one to open a work order, notify a team or update a database whenever a response arrives."
            />
          )
        }
      </QueryState>
    </Panel>
  );
}
