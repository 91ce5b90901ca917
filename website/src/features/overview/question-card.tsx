import { ActionIcon, Menu, Skeleton, Text, Title } from "@mantine/core";
import { useId, useState, type ReactNode } from "react";
import { IoBarChartOutline, IoEllipsisHorizontal, IoGridOutline } from "react-icons/io5";
import type { QuestionSummary } from "~/api/dashboards";
import type { OverviewQuestion } from "./overview-questions";
import classes from "./overview.module.css";
import { SummaryChart } from "./summary-chart";
import { SummaryTable } from "./summary-table";
import { describeSummary } from "./summary-text";

interface QuestionCardProps {
  question: OverviewQuestion;
  /** Undefined while loading. */
  summary: QuestionSummary | undefined;
}

export function QuestionCard({ question, summary }: QuestionCardProps): ReactNode {
  const titleId = useId();
  const [showsTable, setShowsTable] = useState(false);
  const hasTable = summary !== undefined && summary.kind !== "count";
  const ViewIcon = showsTable ? IoBarChartOutline : IoGridOutline;

  function renderBody(): ReactNode {
    if (!summary) return <Skeleton h={160} />;
    if (showsTable && hasTable) return <SummaryTable label={question.label} summary={summary} />;
    return <SummaryChart question={question} summary={summary} />;
  }

  return (
    <article className={classes.question} aria-labelledby={titleId}>
      <div className={classes.questionHeader}>
        <div>
          <Title order={3} id={titleId} fz={15} lineClamp={2} dir="auto" title={question.label}>
            {question.label}
          </Title>
          <Text size="xs" c="dimmed" mt={2} lineClamp={2}>
            {summary ? describeSummary(question, summary) : "Loading…"}
          </Text>
        </div>
        {hasTable && (
          <Menu>
            <Menu.Target>
              <ActionIcon size={32} aria-label={`Options for ${question.label}`}>
                <IoEllipsisHorizontal size={16} aria-hidden />
              </ActionIcon>
            </Menu.Target>
            <Menu.Dropdown>
              <Menu.Item
                leftSection={<ViewIcon size={16} aria-hidden />}
                onClick={() => setShowsTable(!showsTable)}
              >
                {showsTable ? "Show as chart" : "Show as table"}
              </Menu.Item>
            </Menu.Dropdown>
          </Menu>
        )}
      </div>
      {renderBody()}
    </article>
  );
}
