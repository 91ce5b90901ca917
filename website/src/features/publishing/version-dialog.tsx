import type { SurveyDefinition } from "@cairnfield/form-engine";
import { Button, Group, Modal, Stack, Text } from "@mantine/core";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoDownloadOutline, IoTimeOutline } from "react-icons/io5";
import {
  getVersionDefinitionQuery,
  getVersionListQuery,
  setVersionRetired,
  type VersionSummary,
} from "~/api/versions";
import { Notice } from "~/components/notice";
import { Panel, PanelSection } from "~/components/panel";
import { Pill } from "~/components/pill";
import { QueryState } from "~/components/query-state";
import { StateMessage } from "~/components/state-message";
import { showToast } from "~/components/toasts";
import { useSurvey } from "~/features/survey/survey-layout";
import { useXlsformDownload } from "~/features/xlsform/use-xlsform-download";
import { formatCount, formatDate } from "~/text/quantities";
import { ChangeList } from "./change-list";
import { listDefinitionChanges } from "./definition-changes";

interface VersionDialogProps {
  /** Replaces the draft, as an edit that can be undone. */
  onRestoreDefinition: (definition: SurveyDefinition) => void;
  onClose: () => void;
}

function VersionChanges({ version }: { version: number }): ReactNode {
  const { id } = useSurvey();
  const earlier = useQuery(getVersionDefinitionQuery(id, version - 1));
  const later = useQuery(getVersionDefinitionQuery(id, version));

  function renderChanges(before: SurveyDefinition, after: SurveyDefinition): ReactNode {
    const changes = listDefinitionChanges(before, after);
    return changes.length > 0 ? (
      <ChangeList changes={changes} />
    ) : (
      <Text size="sm">The same as version {version - 1}.</Text>
    );
  }
  return (
    <QueryState query={earlier}>
      {(before) => <QueryState query={later}>{(after) => renderChanges(before, after)}</QueryState>}
    </QueryState>
  );
}

function VersionRow({
  summary,
  onRestoreDefinition,
  onClose,
}: VersionDialogProps & { summary: VersionSummary }): ReactNode {
  const { version, isRetired, publishedAt, publishedByName, responseCount } = summary;
  const survey = useSurvey();
  const queryClient = useQueryClient();
  const [detail, setDetail] = useState<"changes" | "retireWarning">();
  const isLatest = version === survey.version;
  const retirement = useMutation({
    mutationFn: (shouldRetire: boolean) => setVersionRetired(survey.id, version, shouldRetire),
    onSuccess: () => setDetail(undefined),
  });
  const restoration = useMutation({
    mutationFn: () => queryClient.query(getVersionDefinitionQuery(survey.id, version)),
    meta: { keepsQueries: true },
    onSuccess: (definition) => {
      onRestoreDefinition(definition);
      showToast(`The draft is now a copy of version ${version}. Undo brings back what you had.`);
      onClose();
    },
  });
  const download = useXlsformDownload(survey.id, version);
  const publisher = publishedByName === null ? "" : ` by ${publishedByName}`;

  return (
    <PanelSection>
      <Stack gap="sm" role="group" aria-label={`Version ${version}`}>
        <Group justify="space-between" gap="xs">
          <div>
            <Group gap="xs">
              <Text fw={600}>Version {version}</Text>
              {isLatest && <Pill tone="success">Current</Pill>}
              {isRetired && <Pill tone="neutral">Retired</Pill>}
            </Group>
            <Text
              size="xs"
              c="dimmed"
            >{`Published ${formatDate(publishedAt)}${publisher} · ${formatCount(responseCount, "response")}`}</Text>
          </div>
          <Group gap={4}>
            {version > 1 && (
              <Button
                variant="subtle"
                px="xs"
                aria-expanded={detail === "changes"}
                onClick={() => setDetail(detail === "changes" ? undefined : "changes")}
              >
                What changed
              </Button>
            )}
            <Button
              variant="subtle"
              px="xs"
              loading={restoration.isPending}
              onClick={() => restoration.mutate()}
            >
              Use as draft
            </Button>
            <Button
              variant="subtle"
              px="xs"
              aria-label="Download as XLSForm"
              leftSection={<IoDownloadOutline size={16} aria-hidden />}
              loading={download.isPending}
              onClick={() => download.mutate()}
            >
              XLSForm
            </Button>
            {!isLatest && (
              <Button
                variant="default"
                loading={retirement.isPending}
                onClick={() => (isRetired ? retirement.mutate(false) : setDetail("retireWarning"))}
              >
                {isRetired ? "Accept again" : "Retire"}
              </Button>
            )}
          </Group>
        </Group>
        {detail === "changes" && <VersionChanges version={version} />}
        {detail === "retireWarning" && (
          <Notice tone="warning" title="Drafts in the field will be refused">
            Drafts and unsent responses that were started on version {version} can no longer be sent. They
            stay on the phone, and each field worker must carry their answers over to the current version and
            check them. Responses that have already arrived are not affected.
            <Group gap="xs" mt="sm">
              <Button variant="default" onClick={() => setDetail(undefined)}>
                Cancel
              </Button>
              <Button color="error" loading={retirement.isPending} onClick={() => retirement.mutate(true)}>
                Retire version {version}
              </Button>
            </Group>
          </Notice>
        )}
      </Stack>
    </PanelSection>
  );
}

export function VersionDialog(props: VersionDialogProps): ReactNode {
  const query = useQuery(getVersionListQuery(useSurvey().id));
  return (
    <Modal opened size="xl" title="Versions" onClose={props.onClose}>
      <QueryState query={query}>
        {(versions) =>
          versions.length === 0 ? (
            <StateMessage
              icon={IoTimeOutline}
              title="Nothing is published yet"
              message="Each time you publish, that version is kept here."
            />
          ) : (
            <Panel>
              {versions
                .toSorted((first, second) => second.version - first.version)
                .map((summary) => (
                  <VersionRow key={summary.version} {...props} summary={summary} />
                ))}
            </Panel>
          )
        }
      </QueryState>
    </Modal>
  );
}
