import type { ReactElement } from "react";
import type { MapCamera, MapSize } from "@/lib/geo/camera";
import type { LatLon } from "@/lib/geo/web-mercator";

export interface MapTileLayer {
  id: string;
  urlTemplate: string;
  opacity: number;
  /** Closer zooms scale this level's tiles. This level and the one before it are on disk. */
  maxNativeZoom: number;
  /** Changes when tiles were added, which redraws the layer without a flash. */
  redrawKey: number;
}

export interface MapMarker {
  /** Changes whenever `content` looks different. */
  id: string;
  position: LatLon;
  anchor: "center" | "bottom";
  size: MapSize;
  content: ReactElement;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapCircle {
  id: string;
  center: LatLon;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapViewProps {
  /** The view's measured size. The caller mounts the view only once that is known, and it fills its parent. */
  size: MapSize;
  /** The initial camera. The map moves to it again each time this prop is a new object. */
  camera: MapCamera;
  isAnimated: boolean;
  isInteractive: boolean;
  isDark: boolean;
  /** Bottom first. */
  tileLayers: MapTileLayer[];
  /** Later ones are on top. */
  markers: MapMarker[];
  circles: MapCircle[];
  /** The platform's own base map, which needs a connection. False when an opaque tile layer replaces it. */
  showsPlatformBaseMap: boolean;
  /** The dp kept clear at both top and bottom for the platform's logo and legal link. */
  verticalInset: number;
  /** Android calls it again after each return to the screen. */
  onReady: () => void;
  /** Called for a single tap beside the markers, and not for a double tap. */
  onPress?: (position: LatLon) => void;
  /** Called once for each pan or pinch by the user, as it starts, and never for a `camera` move. */
  onGestureStart: () => void;
  /**
   * Called continuously while the map moves, and with `isSettled` when it stops and when it is ready.
   * `camera.center` is the view's centre. On iOS the user can zoom up to one level past `MAX_ZOOM`.
   */
  onCameraChange: (camera: MapCamera, isSettled: boolean) => void;
}
