import {
  Box,
  Group,
  SegmentedControl,
  Table,
  Text,
  TextInput,
  UnstyledButton,
  VisuallyHidden,
  type TableThProps,
} from "@mantine/core";
import { useState, type ReactNode } from "react";
import { IoArrowDown, IoArrowUp, IoSearchOutline } from "react-icons/io5";
import type { SurveyOverview } from "~/api/surveys";
import { Panel, PanelSection } from "~/components/panel";
import { ShowAllButton } from "~/components/show-all-button";
import { StateMessage } from "~/components/state-message";
import { summarizeAccess } from "~/features/sharing/access-summary";
import { getSurveyStatus, type SurveyStatus } from "~/features/survey/survey-appearance";
import { formatNumber } from "~/text/quantities";
import { AccessFilter, type AccessChoice } from "./access-filter";
import { SurveyRow } from "./survey-row";
import classes from "./surveys.module.css";

type StatusFilter = SurveyStatus | "all";
type SortColumn = "title" | "responses" | "activity";

/** Keeps the panels below the table within reach when there are hundreds of surveys. */
const COLLAPSED_ROW_COUNT = 10;

const FILTER_LABELS: [StatusFilter, string][] = [
  ["all", "All"],
  ["published", "Published"],
  ["draft", "Drafts"],
  ["closed", "Closed"],
  ["deleted", "Deleted"],
];

/** A survey with no response yet is ordered by its last edit, so that a new one is at the top. */
function getActivityTime({ lastResponse, updatedAt }: SurveyOverview): number {
  return Date.parse(lastResponse?.receivedAt ?? updatedAt);
}

const COMPARATORS: Record<SortColumn, (first: SurveyOverview, second: SurveyOverview) => number> = {
  title: (first, second) => first.title.localeCompare(second.title),
  responses: (first, second) => second.responseCount - first.responseCount,
  activity: (first, second) => getActivityTime(second) - getActivityTime(first),
};

function filterByStatus(surveys: SurveyOverview[], filter: StatusFilter): SurveyOverview[] {
  return surveys.filter((survey) =>
    filter === "all" ? survey.deletedAt === null : getSurveyStatus(survey) === filter,
  );
}

export function SurveyTable({ surveys }: { surveys: SurveyOverview[] }): ReactNode {
  const [chosenFilter, setChosenFilter] = useState<StatusFilter>("all");
  const [query, setQuery] = useState("");
  const [access, setAccess] = useState<AccessChoice>("any");
  const [isExpanded, setIsExpanded] = useState(false);
  const [sortColumn, setSortColumn] = useState<SortColumn>("activity");
  const filters = FILTER_LABELS.map(([value, label]) => ({
    value,
    label,
    count: filterByStatus(surveys, value).length,
  })).filter(({ value, count }) => value !== "deleted" || count > 0);
  const filter = filters.some(({ value }) => value === chosenFilter) ? chosenFilter : "all";
  const rows = filterByStatus(surveys, filter)
    .filter(({ title }) => title.toLowerCase().includes(query.trim().toLowerCase()))
    .filter((survey) => access === "any" || summarizeAccess(survey).kind === access)
    .toSorted(COMPARATORS[sortColumn]);

  function renderSortHeading(column: SortColumn, label: string, cellProps?: TableThProps): ReactNode {
    const isSorted = column === sortColumn;
    const [direction, Arrow] =
      column === "title" ? (["ascending", IoArrowUp] as const) : (["descending", IoArrowDown] as const);
    return (
      <Table.Th {...cellProps} aria-sort={isSorted ? direction : undefined}>
        <UnstyledButton className={classes.sortButton} onClick={() => setSortColumn(column)}>
          {label}
          {isSorted && <Arrow aria-hidden />}
        </UnstyledButton>
      </Table.Th>
    );
  }

  return (
    <Panel>
      <PanelSection>
        <Group justify="space-between" gap="sm">
          <SegmentedControl
            aria-label="Status"
            className={classes.filters}
            withItemsBorders={false}
            value={filter}
            onChange={setChosenFilter}
            data={filters.map(({ value, label, count }) => ({
              value,
              label: (
                <>
                  {label}{" "}
                  <Text span inherit fw={400} ml={2} className={classes.filterCount}>
                    {count}
                  </Text>
                </>
              ),
            }))}
          />
          <Group gap="xs" flex={{ base: "1 1 100%", sm: "0 1 auto" }}>
            <TextInput
              aria-label="Search surveys"
              placeholder="Search surveys"
              leftSection={<IoSearchOutline size={16} aria-hidden />}
              w={{ sm: 260 }}
              flex="1 1 auto"
              value={query}
              onChange={(event) => setQuery(event.target.value)}
            />
            <AccessFilter value={access} onChange={setAccess} />
          </Group>
        </Group>
      </PanelSection>
      {rows.length === 0 ? (
        <StateMessage
          icon={IoSearchOutline}
          tone="neutral"
          title="No surveys here"
          message={
            query
              ? "Check the spelling, or choose another status or access."
              : "Choose another status or access to see the others."
          }
        />
      ) : (
        <Table className={classes.table} highlightOnHover highlightOnHoverColor="var(--cf-tinted-background)">
          <Table.Thead>
            <Table.Tr>
              {renderSortHeading("title", "Survey")}
              {renderSortHeading("responses", "Responses", { visibleFrom: "xs", ta: "right" })}
              <Table.Th visibleFrom="lg" pl="xl">
                Last 30 days
              </Table.Th>
              <Table.Th visibleFrom="xs">Status</Table.Th>
              <Table.Th visibleFrom="sm">Access</Table.Th>
              {renderSortHeading("activity", "Last response", { visibleFrom: "sm" })}
              <Table.Th>
                <VisuallyHidden>Actions</VisuallyHidden>
              </Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((survey) => (
              <SurveyRow key={survey.id} survey={survey} />
            ))}
          </Table.Tbody>
        </Table>
      )}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Box p={4}>
          <ShowAllButton
            fullWidth
            countText={formatNumber(rows.length)}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        </Box>
      )}
    </Panel>
  );
}
