import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoAdd } from "react-icons/io5";
import { defaultLayerQuery, updateWebMap, type Layer, type WebMap } from "~/api/web-maps";
import { Notice } from "~/components/notice";
import { showErrorToast } from "~/components/toasts";
import { EditorSection } from "../editor-section";
import { describeMapError } from "../map-errors";
import { useMapSurveys } from "../map-surveys";
import type { Preview } from "../preview/use-preview";
import { useCountryOutlines } from "../preview/use-preview-layer";
import { SortableList } from "../sortable-list";
import { DefaultLayerRow } from "./default-layer-row";
import { LayerDialog } from "./layer-dialog";
import { LayerRow } from "./layer-row";

/** What the map's own base layers do not allow. */
function BaseLayerNotices({ webMapId, baseLayers }: { webMapId: string; baseLayers: Layer[] }): ReactNode {
  const hasPublicSurvey = useMapSurveys(webMapId)?.some(({ access }) => access === "public");
  return (
    <>
      {!baseLayers.some(({ allowsDownload }) => allowsDownload) && (
        <Notice tone="info">
          Crews cannot download the base layer, so offline they have only the parts that they have looked at.
        </Notice>
      )}
      {hasPublicSurvey && !baseLayers.some(({ isPublic }) => isPublic) && (
        <Notice tone="info">A public survey uses this map, but may not show its base layer.</Notice>
      )}
    </>
  );
}

export function LayerSection({ webMap, preview }: { webMap: WebMap; preview: Preview }): ReactNode {
  const [isDialogOpen, dialog] = useDisclosure();
  const { data: defaultLayer, isPending: isDefaultLayerPending } = useQuery(defaultLayerQuery);
  const reordering = useMutation({
    mutationFn: (newLayers: Layer[]) => updateWebMap(webMap.id, { layerIds: newLayers.map(({ id }) => id) }),
    scope: { id: webMap.id },
    meta: { showsError: true },
    onError: (error) => showErrorToast(describeMapError(error)),
  });
  const layers = reordering.isPending ? reordering.variables : webMap.layers;
  const baseLayers = layers.filter(({ isBaseLayer }) => isBaseLayer);
  const hasOwnBaseLayer = baseLayers.length > 0;
  const showsBaseLayer = hasOwnBaseLayer
    ? baseLayers.some(({ visible }) => visible)
    : isDefaultLayerPending || Boolean(defaultLayer);
  useCountryOutlines(preview, !showsBaseLayer);

  function showNewLayer(layer: Layer): void {
    const otherLayers = layers.filter(({ id }) => id !== layer.id);
    const overlayIndex = otherLayers.findIndex(({ isBaseLayer }) => !isBaseLayer);
    // The server adds a layer on top, where a base layer would hide the others.
    if (layer.isBaseLayer && overlayIndex >= 0)
      reordering.mutate(otherLayers.toSpliced(overlayIndex, 0, layer));
    if (layer.bounds && !preview.isViewWithin(layer.bounds)) preview.showBounds(layer.bounds);
  }

  return (
    <EditorSection
      title="Layers"
      count={layers.length}
      description={
        layers.length === 0
          ? "Add XYZ tiles, a WMS, an ArcGIS map service or a GeoJSON file."
          : "The top layer is drawn over the others."
      }
      action={
        <Button size="xs" leftSection={<IoAdd size={16} aria-hidden />} onClick={dialog.open}>
          Add layer
        </Button>
      }
    >
      <SortableList
        label="Layers"
        items={layers.toReversed()}
        getId={({ id }) => id}
        getName={({ title }) => title}
        onReorder={(topFirstLayers) => reordering.mutate(topFirstLayers.toReversed())}
        renderRow={(layer, moveActions) => (
          <LayerRow
            webMap={webMap}
            layer={layer}
            zIndex={layers.indexOf(layer)}
            preview={preview}
            moveActions={moveActions}
          />
        )}
      />
      {hasOwnBaseLayer && <BaseLayerNotices webMapId={webMap.id} baseLayers={baseLayers} />}
      {!hasOwnBaseLayer && defaultLayer && <DefaultLayerRow map={preview.map} layer={defaultLayer} />}
      {!hasOwnBaseLayer && defaultLayer === null && (
        <Notice tone="warning" title="Crews will have no base map offline">
          Add a base layer, such as streets or aerial photos. Until then the preview shows country outlines.
        </Notice>
      )}
      <LayerDialog webMap={webMap} isOpen={isDialogOpen} onSaved={showNewLayer} onClose={dialog.close} />
    </EditorSection>
  );
}
