import { Box, Button, Group, Text } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoCheckmarkCircleOutline } from "react-icons/io5";
import { Link } from "react-router";
import { surveyAlertsQuery, type SurveyOverview } from "~/api/surveys";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow, PanelSection } from "~/components/panel";
import { Pill } from "~/components/pill";
import { QueryState } from "~/components/query-state";
import { ShowAllButton } from "~/components/show-all-button";
import { formatSurveyTitle } from "~/text/fallback-names";
import { formatNumber } from "~/text/quantities";
import { listAttentionItems, type AttentionItem } from "./attention-items";

const COLLAPSED_ITEM_COUNT = 4;

function AttentionRow({ item }: { item: AttentionItem }): ReactNode {
  const surveyTitle = formatSurveyTitle(item.survey.title);
  return (
    <PanelSection>
      <Group gap="sm" wrap="nowrap" align="flex-start">
        <IconTile icon={item.icon} tone={item.tone} />
        <Group gap="xs" flex={1} miw={0}>
          <Box flex="1 1 12rem" miw={0}>
            <Text size="sm" fw={500}>
              {item.title}
            </Text>
            <Text size="xs" c="dimmed" mt={2}>{`${surveyTitle} · ${item.detail}`}</Text>
          </Box>
          <Button
            component={Link}
            to={item.path}
            variant="default"
            miw={96}
            px="sm"
            aria-label={`${item.actionLabel}: ${surveyTitle}, ${item.title}`}
          >
            {item.actionLabel}
          </Button>
        </Group>
      </Group>
    </PanelSection>
  );
}

function AttentionRows({ items }: { items: AttentionItem[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return (
      <PanelRow
        leading={<IconTile icon={IoCheckmarkCircleOutline} tone="success" />}
        title="All is well"
        description="No failing webhooks, unpublished changes or missing translations."
      />
    );
  }
  return (
    <>
      {items.slice(0, isExpanded ? undefined : COLLAPSED_ITEM_COUNT).map((item) => (
        <AttentionRow key={item.path} item={item} />
      ))}
      {items.length > COLLAPSED_ITEM_COUNT && (
        <Box p={4}>
          <ShowAllButton
            fullWidth
            countText={formatNumber(items.length)}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        </Box>
      )}
    </>
  );
}

export function AttentionPanel({ surveys }: { surveys: SurveyOverview[] }): ReactNode {
  const query = useQuery(surveyAlertsQuery);
  const items = query.data ? listAttentionItems(surveys, query.data) : [];
  return (
    <Panel
      title="Needs attention"
      action={items.length > 0 && <Pill tone="neutral">{formatNumber(items.length)}</Pill>}
    >
      <QueryState query={query}>{() => <AttentionRows items={items} />}</QueryState>
    </Panel>
  );
}
