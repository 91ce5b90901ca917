import { ActionIcon, Group, Loader, Text, Title } from "@mantine/core";
import { useIsMutating, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoArrowBack, IoCloudDoneOutline } from "react-icons/io5";
import { Link, useParams } from "react-router";
import { getProjectionQuery, type Projection } from "~/api/projections";
import { getWebMapQuery, type WebMap } from "~/api/web-maps";
import { DocumentTitle } from "~/components/page";
import { QueryState } from "~/components/query-state";
import { BookmarkSection } from "./bookmarks/bookmark-section";
import { EditorSection } from "./editor-section";
import { LayerSection } from "./layers/layer-section";
import { MapSurveyLinks } from "./map-surveys";
import { PositionReadout } from "./preview/position-readout";
import { usePreview } from "./preview/use-preview";
import { ProjectionSection } from "./projection-section";
import classes from "./web-map-editor.module.css";
import { WebMapMenu } from "./web-map-menu";

function EditorHeader({ webMap }: { webMap: WebMap }): ReactNode {
  const isSaving = useIsMutating() > 0;
  return (
    <div className={classes.header}>
      <DocumentTitle title={webMap.title} />
      <ActionIcon component={Link} to="/web-maps" aria-label="Back to Web maps">
        <IoArrowBack size={20} aria-hidden />
      </ActionIcon>
      <Title order={1} fz="xl" lineClamp={2} flex={1}>
        {webMap.title}
      </Title>
      <Group role="status" gap={6} c="dimmed" wrap="nowrap">
        {isSaving ? <Loader size={14} /> : <IoCloudDoneOutline size={16} aria-hidden />}
        <Text size="sm">{isSaving ? "Saving" : "Saved"}</Text>
      </Group>
      <WebMapMenu webMap={webMap} />
    </div>
  );
}

function EditorBody({ webMap, projection }: { webMap: WebMap; projection: Projection }): ReactNode {
  const { containerRef, preview } = usePreview(webMap, projection);
  return (
    <div className={classes.body}>
      <div className={classes.sidePanel}>
        <LayerSection webMap={webMap} preview={preview} />
        <BookmarkSection webMap={webMap} preview={preview} />
        <ProjectionSection webMap={webMap} projection={projection} isPreviewProjected={preview.isProjected} />
        <EditorSection title="Used by">
          <MapSurveyLinks
            webMapId={webMap.id}
            emptyText="No survey yet. Choose this map on a survey’s Settings tab."
          />
        </EditorSection>
      </div>
      <div className={classes.preview}>
        <div ref={containerRef} className={classes.map} />
        <PositionReadout map={preview.map} />
      </div>
    </div>
  );
}

function WebMapEditor({ webMap }: { webMap: WebMap }): ReactNode {
  const projectionQuery = useQuery(getProjectionQuery(webMap.projectionWkid));
  return (
    <>
      <EditorHeader webMap={webMap} />
      <QueryState query={projectionQuery}>
        {(projection) => <EditorBody webMap={webMap} projection={projection} />}
      </QueryState>
    </>
  );
}

export function WebMapPage(): ReactNode {
  const { webMapId = "" } = useParams();
  return (
    <QueryState query={useQuery(getWebMapQuery(webMapId))}>
      {(webMap) => <WebMapEditor key={webMap.id} webMap={webMap} />}
    </QueryState>
  );
}
