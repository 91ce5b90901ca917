import { Button, Group, Text, Title } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { format } from "date-fns";
import type { ReactNode } from "react";
import { IoArrowBack, IoPrintOutline } from "react-icons/io5";
import { Link, useParams } from "react-router";
import { getResponseQuery } from "~/api/responses";
import { DocumentTitle } from "~/components/page";
import { QueryState } from "~/components/query-state";
import { useCurrentUser } from "~/features/auth/session-gate";
import { getResponsePath } from "~/features/responses/response-path";
import { AnswerDisplayContext } from "../answers/answer-display";
import { listAnswerEntries } from "../answers/answer-entries";
import { AnswerList } from "../answers/answer-list";
import { ResponseMarks } from "../response-marks";
import type { ResponseRecord } from "../response-record";
import { useResponseRecord } from "../use-response-record";
import { PrintMap } from "./print-map";
import classes from "./print.module.css";

/** Paper outlives "today", and may be read in another time zone. */
function formatFullTime(timestamp: string): string {
  return format(timestamp, "d MMM yyyy, HH:mm O");
}

function listMetadata({ response, authorName }: ResponseRecord): [label: string, text: string][] {
  const { id, createdAt, receivedAt, revisedAt, surveyVersion } = response;
  return [
    ["Submitted by", authorName],
    ["Started", formatFullTime(createdAt)],
    ["Received", formatFullTime(receivedAt)],
    ["Last edited", revisedAt === receivedAt ? "Never" : formatFullTime(revisedAt)],
    ["Survey version", String(surveyVersion)],
    ["Response ID", id],
  ];
}

function ResponseSheet({ record }: { record: ResponseRecord }): ReactNode {
  const { response, survey, title, t } = record;
  const { orgName } = useCurrentUser();
  return (
    <article className={classes.sheet}>
      <header className={classes.header}>
        <Text size="sm" fw={600} c="var(--cf-primary)">
          <bdi>{orgName}</bdi> · <bdi>{survey.definition.title}</bdi>
        </Text>
        <Group gap="xs">
          <Title order={1} miw={0}>
            <bdi>{title}</bdi>
          </Title>
          <ResponseMarks response={response} />
        </Group>
      </header>
      <div className={classes.summary}>
        <dl className={classes.facts}>
          {listMetadata(record).map(([label, text]) => (
            <div key={label}>
              <dt>{label}</dt>
              <dd>
                <bdi>{text}</bdi>
              </dd>
            </div>
          ))}
        </dl>
        {response.geometry && <PrintMap surveyId={response.surveyId} geopoint={response.geometry} />}
      </div>
      <Title order={2} mb={4}>
        Answers
      </Title>
      <div className={classes.answers}>
        <AnswerDisplayContext value={{ t, medium: "print" }}>
          <AnswerList entries={listAnswerEntries(record)} />
        </AnswerDisplayContext>
      </div>
    </article>
  );
}

export function PrintResponsePage(): ReactNode {
  const { surveyId = "", responseId = "" } = useParams();
  const { record, pendingQuery } = useResponseRecord(useQuery(getResponseQuery(responseId)));
  return (
    <main className={classes.page}>
      <DocumentTitle title={record ? `${record.title} · ${record.survey.definition.title}` : "Response"} />
      <div className={classes.toolbar}>
        <Button
          component={Link}
          to={getResponsePath(surveyId, responseId)}
          variant="default"
          leftSection={<IoArrowBack size={16} aria-hidden />}
        >
          Responses
        </Button>
        <Button
          leftSection={<IoPrintOutline size={16} aria-hidden />}
          disabled={!record}
          onClick={() => window.print()}
        >
          Print or save as PDF
        </Button>
      </div>
      {record ? (
        <ResponseSheet record={record} />
      ) : (
        <QueryState query={pendingQuery}>{() => null}</QueryState>
      )}
    </main>
  );
}
