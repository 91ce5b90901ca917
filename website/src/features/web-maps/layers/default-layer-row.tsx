import { Box, Group, Text } from "@mantine/core";
import type OpenLayersMap from "ol/Map";
import type { ReactNode } from "react";
import { IoMapOutline } from "react-icons/io5";
import { IconTile } from "~/components/icon-tile";
import type { MapLayer } from "~/components/map/map-layers";
import { DEFAULT_LAYER_Z_INDEX, usePreviewLayer } from "../preview/use-preview-layer";
import { describeTileError } from "./layer-errors";
import { TileStatus } from "./tile-status";

/** The operator's base layer, which an admin cannot change. */
export function DefaultLayerRow({ map, layer }: { map: OpenLayersMap; layer: MapLayer }): ReactNode {
  const { result, reloadTiles } = usePreviewLayer(map, layer, DEFAULT_LAYER_Z_INDEX);
  return (
    <Box pl="md">
      <Group gap="xs" wrap="nowrap">
        <IconTile icon={IoMapOutline} tone="neutral" size={32} />
        <div>
          <Text size="sm" fw={500}>
            {layer.title}
          </Text>
          <Text size="xs" c="dimmed">
            This server’s base layer, until you add your own
          </Text>
        </div>
      </Group>
      {result?.status === "failed" && (
        <TileStatus tone="error" text={describeTileError(result.error)} onRetry={reloadTiles} />
      )}
    </Box>
  );
}
