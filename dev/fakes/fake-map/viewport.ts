import { getWorldSize, MAX_ZOOM, MIN_ZOOM, type MapCamera, type MapSize } from "@/lib/geo/camera";
import { getCenterOffset } from "@/lib/geo/map-target";
import { clampNumber, projectPosition, unprojectPoint } from "@/lib/geo/web-mercator";

/** In px from the view's centre. */
export interface Offset {
  x: number;
  y: number;
}

export const CENTER_OFFSET: Offset = { x: 0, y: 0 };

export interface Viewport {
  camera: MapCamera;
  size: MapSize;
}

/** The camera after the point at `from` has moved to `to`, and the zoom has changed by `zoomDelta`. */
export function transformCamera(camera: MapCamera, from: Offset, to: Offset, zoomDelta: number): MapCamera {
  const zoom = clampNumber(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  const { x, y } = projectPosition(camera.center);
  const center = unprojectPoint({
    x: x + from.x / getWorldSize(camera.zoom) - to.x / getWorldSize(zoom),
    y: y + from.y / getWorldSize(camera.zoom) - to.y / getWorldSize(zoom),
  });
  return { center, zoom };
}

/** The camera at `progress`, from 0 to 1, of an eased move. */
export function interpolateCamera(from: MapCamera, to: MapCamera, progress: number): MapCamera {
  if (progress >= 1) return to;
  const fraction = 1 - (1 - progress) ** 3;
  const start = getCenterOffset(to.center, from);
  const end = { x: start.x * (1 - fraction), y: start.y * (1 - fraction) };
  return transformCamera(from, start, end, (to.zoom - from.zoom) * fraction);
}
