import { containsExtent, getIntersection, intersects, type Extent } from "ol/extent";
import type OpenLayersMap from "ol/Map";
import View from "ol/View";
import { useEffect, useEffectEvent, useMemo, type RefCallback } from "react";
import type { Projection } from "~/api/projections";
import type { WebMap } from "~/api/web-maps";
import { getAnimationDurationMs } from "~/components/map/animation-duration";
import { toDegreeExtent } from "~/components/map/degree-extent";
import { useOpenLayersMap } from "~/components/map/use-open-layers-map";
import { showErrorToast } from "~/components/toasts";
import type { Bookmark, BookmarkExtent } from "../bookmarks/use-bookmarks";
import { findViewProjection, projectExtent, WORLD_BOUNDS, type Bounds } from "./view-projection";

const MIN_METRES_PER_PIXEL = 0.05;
const LAYER_PADDING_PIXELS = [32, 32, 32, 32];
/** A layer of one point has no size to fit. */
const MIN_LAYER_METRES_PER_PIXEL = 0.5;

export interface Preview {
  map: OpenLayersMap;
  /** False when the preview is in Web Mercator because the web map's projection cannot be drawn. */
  isProjected: boolean;
  showsSouthPole: boolean;
  getVisibleExtent: () => BookmarkExtent;
  isViewWithin: (bounds: Bounds) => boolean;
  showBounds: (bounds: Bounds) => void;
  showBookmark: (bookmark: Bookmark) => void;
}

function getMetresPerUnit(view: View): number {
  return view.getProjection().getMetersPerUnit() ?? 1;
}

function createView(projection: Projection): { view: View; isProjected: boolean } {
  const viewProjection = findViewProjection(projection);
  const limits = typeof viewProjection === "object" && {
    extent: viewProjection.getExtent(),
    minResolution: MIN_METRES_PER_PIXEL / (viewProjection.getMetersPerUnit() ?? 1),
  };
  const view = new View({ projection: viewProjection, enableRotation: false, maxZoom: 22, ...limits });
  return { view, isProjected: viewProjection !== undefined };
}

/** The part of `bounds` that the view can show. */
function findViewExtent(view: View, bounds: Bounds): Extent | undefined {
  const projection = view.getProjection();
  const extent = projectExtent(toDegreeExtent(bounds), projection);
  const projectionExtent = projection.getExtent();
  if (projection.canWrapX()) return extent;
  return intersects(extent, projectionExtent) ? getIntersection(extent, projectionExtent) : undefined;
}

function fitBounds(view: View, bounds: Bounds, duration: number): boolean {
  const extent = findViewExtent(view, bounds);
  const minResolution = MIN_LAYER_METRES_PER_PIXEL / getMetresPerUnit(view);
  if (extent) view.fit(extent, { padding: LAYER_PADDING_PIXELS, minResolution, duration });
  return extent !== undefined;
}

/** Opens where the phone does: at the first bookmark, or else at the top layer that has bounds. */
export function usePreview(
  webMap: WebMap,
  projection: Projection,
): { containerRef: RefCallback<HTMLElement>; preview: Preview } {
  const { view, isProjected } = useMemo(() => createView(projection), [projection]);
  const { containerRef, map } = useOpenLayersMap({ view, capturesWheel: true });

  function fitBookmark({ xmin, ymin, xmax, ymax, bounds }: Bookmark, duration: number): void {
    if (isProjected) view.fit([xmin, ymin, xmax, ymax], { duration });
    else if (bounds) fitBounds(view, bounds, duration);
  }

  const fitInitialExtent = useEffectEvent(() => {
    const [bookmark] = webMap.bookmarks;
    const layerBounds = webMap.layers.findLast(({ bounds }) => bounds)?.bounds;
    if (bookmark) fitBookmark(bookmark, 0);
    else if (layerBounds && findViewExtent(view, layerBounds)) fitBounds(view, layerBounds, 0);
    else fitBounds(view, projection.areaOfUse?.bounds ?? WORLD_BOUNDS, 0);
  });
  useEffect(() => fitInitialExtent(), [view]);

  const preview: Preview = {
    map,
    isProjected,
    showsSouthPole: isProjected && projection.areaOfUse?.bounds.south === -90,
    getVisibleExtent: () => {
      const [xmin = 0, ymin = 0, xmax = 0, ymax = 0] = view.calculateExtent();
      return { xmin, ymin, xmax, ymax };
    },
    isViewWithin: (bounds) => {
      const extent = findViewExtent(view, bounds);
      return extent !== undefined && containsExtent(extent, view.calculateExtent());
    },
    showBounds: (bounds) => {
      if (fitBounds(view, bounds, getAnimationDurationMs())) return;
      showErrorToast(`That layer is outside the area that ${projection.name} covers.`);
    },
    showBookmark: (bookmark) => fitBookmark(bookmark, getAnimationDurationMs()),
  };
  return { containerRef, preview };
}
