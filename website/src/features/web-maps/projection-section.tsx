import { Button, Group, Stack, Text } from "@mantine/core";
import { modals } from "@mantine/modals";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoGlobeOutline } from "react-icons/io5";
import { formatProjectionCode, getProjectionQuery, type Projection } from "~/api/projections";
import { updateWebMap, type WebMap } from "~/api/web-maps";
import { IconTile } from "~/components/icon-tile";
import { DialogActions } from "~/components/dialog-actions";
import { ProjectionSelect } from "~/components/map/projection-select";
import { Notice } from "~/components/notice";
import { EditorSection } from "./editor-section";
import { describeMapError } from "./map-errors";

interface ProjectionSectionProps {
  webMap: WebMap;
  projection: Projection;
  isPreviewProjected: boolean;
}

function ProjectionForm({ webMap }: { webMap: WebMap }): ReactNode {
  const queryClient = useQueryClient();
  const [wkid, setWkid] = useState(webMap.projectionWkid);
  const change = useMutation({
    mutationFn: async () => {
      // Loaded first, so that the editor stays on screen through the change.
      await queryClient.query(getProjectionQuery(wkid));
      await updateWebMap(webMap.id, { projectionWkid: wkid });
    },
    meta: { showsError: true },
    onSuccess: () => modals.closeAll(),
  });

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        change.mutate();
      }}
    >
      <Stack>
        <ProjectionSelect
          label="Projection"
          description="Search by name, place, EPSG code or Esri WKID."
          value={wkid}
          error={change.isError && describeMapError(change.error)}
          onChange={(newWkid) => {
            change.reset();
            setWkid(newWkid);
          }}
        />
        <Text size="sm" c="dimmed">
          Layers and bookmarks stay on the same ground. Responses, and the areas that crews have saved for
          offline use, are not affected.
        </Text>
        <DialogActions
          submitLabel="Change projection"
          isPending={change.isPending}
          onCancel={modals.closeAll}
        />
      </Stack>
    </form>
  );
}

export function ProjectionSection({
  webMap,
  projection,
  isPreviewProjected,
}: ProjectionSectionProps): ReactNode {
  function openDialog(): void {
    modals.open({ title: "Change projection", size: 520, children: <ProjectionForm webMap={webMap} /> });
  }

  return (
    <EditorSection
      title="Projection"
      action={
        <Button variant="default" size="xs" aria-label="Change projection" onClick={openDialog}>
          Change
        </Button>
      }
    >
      <Group gap="xs" wrap="nowrap">
        <IconTile icon={IoGlobeOutline} tone="neutral" />
        <div>
          <Text size="sm" fw={500}>
            {projection.name}
          </Text>
          <Text size="xs" c="dimmed">
            {formatProjectionCode(projection)} · {projection.units}
          </Text>
        </div>
      </Group>
      {!isPreviewProjected && (
        <Notice tone="info" title="The preview is in Web Mercator">
          A browser cannot draw this projection, though the map works for crews. To add bookmarks, change to
          another projection and then back.
        </Notice>
      )}
    </EditorSection>
  );
}
