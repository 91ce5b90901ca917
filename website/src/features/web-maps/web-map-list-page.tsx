import { Anchor, Box, Button, Group, Table, Text, VisuallyHidden } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoAdd, IoMapOutline, IoWarning } from "react-icons/io5";
import { Link } from "react-router";
import { formatProjectionCode, getProjectionQuery } from "~/api/projections";
import { defaultLayerQuery, webMapListQuery, type WebMap } from "~/api/web-maps";
import { IconTile } from "~/components/icon-tile";
import { Page } from "~/components/page";
import { Panel } from "~/components/panel";
import { Pill } from "~/components/pill";
import { QueryState } from "~/components/query-state";
import { StateMessage } from "~/components/state-message";
import { formatCount } from "~/text/quantities";
import { MapSurveyLinks } from "./map-surveys";
import { openNewWebMapDialog } from "./new-web-map-dialog";
import { WebMapMenu } from "./web-map-menu";

function BaseLayerStatus({ layers }: Pick<WebMap, "layers">): ReactNode {
  const { data: defaultLayer } = useQuery(defaultLayerQuery);
  const baseLayer = layers.find(({ isBaseLayer }) => isBaseLayer) ?? defaultLayer;
  if (baseLayer !== null) return <Text size="sm">{baseLayer?.title}</Text>;
  return (
    <Pill tone="warning" icon={IoWarning}>
      No base layer
    </Pill>
  );
}

function WebMapRow({ webMap }: { webMap: WebMap }): ReactNode {
  const { id, title, layers, bookmarks, projectionWkid } = webMap;
  const { data: projection } = useQuery(getProjectionQuery(projectionWkid));
  const projectionCode = projection ? formatProjectionCode(projection) : projectionWkid;
  const surveyLinks = <MapSurveyLinks webMapId={id} emptyText="No survey yet" />;

  return (
    <Table.Tr>
      <Table.Td>
        <Group gap="sm" wrap="nowrap">
          <Box visibleFrom="xs" lh={0}>
            <IconTile icon={IoMapOutline} size={48} />
          </Box>
          <div>
            <Anchor component={Link} to={`/web-maps/${id}`} c="var(--cf-text)" fw={600}>
              {title}
            </Anchor>
            <Text size="sm" c="dimmed">
              {formatCount(layers.length, "layer")} · {formatCount(bookmarks.length, "bookmark")}
            </Text>
            <Box hiddenFrom="sm">
              <Text size="sm" c="dimmed">
                {projectionCode}
              </Text>
              {surveyLinks}
            </Box>
          </div>
        </Group>
      </Table.Td>
      <Table.Td visibleFrom="sm">
        <Text size="sm">{projection?.name}</Text>
        <Text size="xs" c="dimmed">
          {projectionCode}
        </Text>
      </Table.Td>
      <Table.Td visibleFrom="lg">
        <BaseLayerStatus layers={layers} />
      </Table.Td>
      <Table.Td visibleFrom="sm">{surveyLinks}</Table.Td>
      <Table.Td px={0}>
        <WebMapMenu webMap={webMap} />
      </Table.Td>
    </Table.Tr>
  );
}

function WebMapTable({ webMaps }: { webMaps: WebMap[] }): ReactNode {
  return (
    <Table horizontalSpacing="lg" verticalSpacing="md" layout="fixed" style={{ overflowWrap: "anywhere" }}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th py="xs">Web map</Table.Th>
          <Table.Th py="xs" w="26%" visibleFrom="sm">
            Projection
          </Table.Th>
          <Table.Th py="xs" w="16%" visibleFrom="lg">
            Base layer
          </Table.Th>
          <Table.Th py="xs" w="24%" visibleFrom="sm">
            Used by
          </Table.Th>
          <Table.Th py="xs" w={48}>
            <VisuallyHidden>Actions</VisuallyHidden>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {webMaps.map((webMap) => (
          <WebMapRow key={webMap.id} webMap={webMap} />
        ))}
      </Table.Tbody>
    </Table>
  );
}

function EmptyList(): ReactNode {
  return (
    <StateMessage
      icon={IoMapOutline}
      title="Give your crews your own map"
      message="Combine your tile services, WMS, ArcGIS and GeoJSON layers in any projection. Crews see the map when they place a point, and can take it offline."
    >
      <Button variant="light" onClick={openNewWebMapDialog}>
        Create your first map
      </Button>
    </StateMessage>
  );
}

export function WebMapListPage(): ReactNode {
  const query = useQuery(webMapListQuery);
  return (
    <Page
      title="Web maps"
      description="The layers and bookmarks that crews see in a survey’s map"
      actions={
        <Button leftSection={<IoAdd size={18} aria-hidden />} onClick={openNewWebMapDialog}>
          New web map
        </Button>
      }
    >
      <Panel>
        <QueryState query={query}>
          {(webMaps) => (webMaps.length === 0 ? <EmptyList /> : <WebMapTable webMaps={webMaps} />)}
        </QueryState>
      </Panel>
    </Page>
  );
}
