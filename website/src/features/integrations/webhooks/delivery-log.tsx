import { Accordion, Button, Group, SegmentedControl, Stack, Text } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoListOutline } from "react-icons/io5";
import {
  getDeliveryPageQuery,
  type DeliveryStatus,
  type DeliverySummary,
  type Webhook,
} from "~/api/webhooks";
import { MetadataText } from "~/components/metadata-text";
import { QueryState } from "~/components/query-state";
import { StateMessage } from "~/components/state-message";
import { formatCount } from "~/text/quantities";
import { DeliveryDetails } from "./delivery-details";
import { DeliveryPill } from "./status-pills";
import { formatEndpoint, formatLogTime } from "./webhook-text";
import classes from "./webhooks.module.css";

type StatusFilter = DeliveryStatus | "all";

const FILTER_OPTIONS: { value: StatusFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "succeeded", label: "Delivered" },
  { value: "pending", label: "Waiting" },
  { value: "failed", label: "Failed" },
];

const TITLES_BY_EVENT: Record<DeliverySummary["event"], string> = {
  add: "Response added",
  edit: "Response edited",
  test: "Test event",
};

function DeliveryList({
  webhook,
  deliveries,
}: {
  webhook: Webhook;
  deliveries: DeliverySummary[];
}): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <Accordion
      value={openId}
      onChange={setOpenId}
      transitionDuration={0}
      classNames={{
        item: classes.delivery,
        control: classes.deliveryControl,
        content: classes.deliveryContent,
      }}
    >
      {deliveries.map((delivery) => (
        <Accordion.Item key={delivery.id} value={delivery.id}>
          <Accordion.Control>
            <Group component="span" justify="space-between" gap="xs" wrap="nowrap" pr="xs">
              <Stack component="span" gap={0}>
                <Text span size="sm" fw={500}>
                  {TITLES_BY_EVENT[delivery.event]}
                </Text>
                <MetadataText
                  parts={[
                    formatLogTime(delivery.createdAt),
                    formatCount(delivery.attempts.length, "attempt"),
                  ]}
                />
              </Stack>
              <DeliveryPill delivery={delivery} />
            </Group>
          </Accordion.Control>
          <Accordion.Panel>
            {openId === delivery.id && <DeliveryDetails webhook={webhook} delivery={delivery} />}
          </Accordion.Panel>
        </Accordion.Item>
      ))}
    </Accordion>
  );
}

function EmptyLog({ isFiltered }: { isFiltered: boolean }): ReactNode {
  return (
    <StateMessage
      icon={IoListOutline}
      title={isFiltered ? "No such deliveries" : "No deliveries yet"}
      message={
        isFiltered ? "Choose All to see the others." : "Send a test, or wait for the next response to arrive."
      }
    />
  );
}

function DeliveryPages({ webhook, status }: { webhook: Webhook; status?: DeliveryStatus }): ReactNode {
  // The cursor of each page after the first, up to the one on screen.
  const [cursors, setCursors] = useState<string[]>([]);
  const query = useQuery(getDeliveryPageQuery(webhook.id, { status, cursor: cursors.at(-1) }));
  const nextCursor = query.data?.nextCursor ?? null;

  function showOlderPage(): void {
    if (nextCursor !== null) setCursors([...cursors, nextCursor]);
  }

  return (
    <>
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <DeliveryList webhook={webhook} deliveries={items} />
          ) : (
            <EmptyLog isFiltered={status !== undefined} />
          )
        }
      </QueryState>
      {(cursors.length > 0 || nextCursor !== null) && (
        <Group justify="flex-end" gap="xs">
          <Button
            variant="default"
            disabled={cursors.length === 0}
            onClick={() => setCursors(cursors.slice(0, -1))}
          >
            Newer
          </Button>
          <Button variant="default" disabled={nextCursor === null} onClick={showOlderPage}>
            Older
          </Button>
        </Group>
      )}
    </>
  );
}

export function DeliveryLog({ webhook }: { webhook: Webhook }): ReactNode {
  const [filter, setFilter] = useState<StatusFilter>("all");
  return (
    <Stack gap="sm">
      <Text size="sm" c="dimmed">
        Events for {formatEndpoint(webhook.url)}, newest first. The log keeps them for 30 days.
      </Text>
      <SegmentedControl
        aria-label="Status"
        fullWidth
        data={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <DeliveryPages key={filter} webhook={webhook} status={filter === "all" ? undefined : filter} />
    </Stack>
  );
}
