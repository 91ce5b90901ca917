import { ActionIcon, Box, Text, ThemeIcon, Tooltip, UnstyledButton } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import {
  IoExpandOutline,
  IoEyeOffOutline,
  IoEyeOutline,
  IoPencilOutline,
  IoTrashOutline,
} from "react-icons/io5";
import { deleteLayer, updateLayer, type Layer, type WebMap } from "~/api/web-maps";
import { confirmAction } from "~/components/confirmation";
import { IconTile } from "~/components/icon-tile";
import { RowMenu, type MenuAction } from "~/components/row-menu";
import { formatCount } from "~/text/quantities";
import type { Preview } from "../preview/use-preview";
import { usePreviewLayer } from "../preview/use-preview-layer";
import classes from "../web-map-editor.module.css";
import { LayerDialog } from "./layer-dialog";
import { describeTileError } from "./layer-errors";
import { SOURCE_APPEARANCES } from "./source-types";
import { TileStatus } from "./tile-status";

interface LayerRowProps {
  webMap: WebMap;
  layer: Layer;
  zIndex: number;
  preview: Preview;
  moveActions: MenuAction[];
}

function summarizeLayer({ source, featureCount, isBaseLayer, allowsDownload, isPublic }: Layer): string {
  const content = featureCount ? formatCount(featureCount, "feature") : SOURCE_APPEARANCES[source.type].label;
  return [isBaseLayer ? "Base layer" : content, allowsDownload && "Offline", isPublic && "Public"]
    .filter(Boolean)
    .join(" · ");
}

function LayerIcon({ layer: { source, color, isBaseLayer } }: { layer: Layer }): ReactNode {
  const { icon: Icon } = SOURCE_APPEARANCES[source.type];
  if (color === null) return <IconTile icon={Icon} tone={isBaseLayer ? "primary" : "neutral"} size={32} />;
  return (
    <ThemeIcon color={color} autoContrast size={32} radius="sm">
      <Icon size={16} aria-hidden />
    </ThemeIcon>
  );
}

function VisibilityButton({ layer }: { layer: Layer }): ReactNode {
  const change = useMutation({
    mutationFn: (visible: boolean) => updateLayer(layer.id, { visible }),
    scope: { id: layer.id },
  });
  const isVisible = change.isPending ? change.variables : layer.visible;
  const Icon = isVisible ? IoEyeOutline : IoEyeOffOutline;
  return (
    <Tooltip label={`${isVisible ? "On" : "Off"} when crews open the map`}>
      <ActionIcon
        aria-label={`Show ${layer.title}`}
        aria-pressed={isVisible}
        color={isVisible ? "primary" : "neutral"}
        onClick={() => change.mutate(!isVisible)}
      >
        <Icon size={18} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}

export function LayerRow({ webMap, layer, zIndex, preview, moveActions }: LayerRowProps): ReactNode {
  const { id, title, source, bounds, featureCount } = layer;
  const [isDialogOpen, dialog] = useDisclosure();
  const { result, reloadTiles } = usePreviewLayer(preview.map, layer, zIndex);
  const deletion = useMutation({ mutationFn: deleteLayer });

  function confirmDeletion(): void {
    confirmAction({
      title: `Delete the layer “${title}”?`,
      message:
        "Crews will lose it, also in the areas that they saved for offline use. This cannot be undone.",
      confirmLabel: "Delete layer",
      onConfirm: () => deletion.mutate(id),
    });
  }

  const actions: MenuAction[] = [
    { label: "Edit", icon: IoPencilOutline, onSelect: dialog.open },
    ...(bounds
      ? [{ label: "Zoom to layer", icon: IoExpandOutline, onSelect: () => preview.showBounds(bounds) }]
      : []),
    ...moveActions,
    { label: "Delete", icon: IoTrashOutline, isDestructive: true, onSelect: confirmDeletion },
  ];

  return (
    <Box flex={1} miw={0}>
      <div className={classes.row}>
        <UnstyledButton className={classes.rowButton} aria-label={`Edit ${title}`} onClick={dialog.open}>
          <LayerIcon layer={layer} />
          <div>
            <Text size="sm" fw={500}>
              {title}
            </Text>
            <Text size="xs" c="dimmed">
              {summarizeLayer(layer)}
            </Text>
          </div>
        </UnstyledButton>
        <VisibilityButton layer={layer} />
        <RowMenu name={title} actions={actions} />
      </div>
      {result?.status === "failed" && (
        <TileStatus tone="error" text={describeTileError(result.error)} onRetry={reloadTiles} />
      )}
      {result?.status === "empty" && source.type === "xyz" && (
        <TileStatus
          tone="warning"
          text="The service has no tiles here. Move to its area, or check its address."
        />
      )}
      {source.type === "geojson" && featureCount === null && (
        <TileStatus tone="warning" text="It has no file yet. Edit the layer to upload one." />
      )}
      <LayerDialog
        webMap={webMap}
        layer={layer}
        isOpen={isDialogOpen}
        onSaved={reloadTiles}
        onClose={dialog.close}
      />
    </Box>
  );
}
