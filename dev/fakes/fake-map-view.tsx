import type { ComponentType, CSSProperties, ReactNode } from "react";
import type { MapCircle, MapMarker, MapViewProps } from "@/lib/device/map-view";
import { getWorldSize, type MapSize } from "@/lib/geo/camera";
import { getCenterOffset } from "@/lib/geo/map-target";
import { getWorldWidthM, type LatLon } from "@/lib/geo/web-mercator";
import { TileLayer } from "./fake-map/tile-layer";
import { useMapCamera } from "./fake-map/use-map-camera";
import { useMapGestures } from "./fake-map/use-map-gestures";
import type { Viewport } from "./fake-map/viewport";
import type { TileImages } from "./fake-tile-store";

const BACKDROP_COLORS = { light: "#EAE7E2", dark: "#26242A" };
const BUTTON_RESET: CSSProperties = { padding: 0, border: 0, background: "none", cursor: "pointer" };

/** The style of a box of `boxSize` whose centre is at `position`. */
function getBoxStyle({ camera, size }: Viewport, position: LatLon, boxSize: MapSize): CSSProperties {
  const { x, y } = getCenterOffset(position, camera);
  const left = x + (size.width - boxSize.width) / 2;
  const top = y + (size.height - boxSize.height) / 2;
  return { position: "absolute", boxSizing: "border-box", left, top, ...boxSize };
}

function CircleShape({ circle, viewport }: { circle: MapCircle; viewport: Viewport }): ReactNode {
  const { center, radiusM, fillColor, strokeColor } = circle;
  const diameter = (2 * radiusM * getWorldSize(viewport.camera.zoom)) / getWorldWidthM(center.lat);
  const boxStyle = getBoxStyle(viewport, center, { width: diameter, height: diameter });
  return (
    <div
      data-testid="map-circle"
      style={{ ...boxStyle, borderRadius: "50%", background: fillColor, border: `1px solid ${strokeColor}` }}
    />
  );
}

function MarkerBox({ marker, viewport }: { marker: MapMarker; viewport: Viewport }): ReactNode {
  const { position, anchor, size, content, accessibilityLabel, onPress } = marker;
  const style: CSSProperties = {
    ...getBoxStyle(viewport, position, size),
    marginTop: anchor === "bottom" ? -size.height / 2 : 0,
    display: "flex",
    flexDirection: "column",
    alignItems: "stretch",
  };
  const attributes = { "data-testid": "map-marker", "aria-label": accessibilityLabel };
  return onPress ? (
    <button
      {...attributes}
      type="button"
      onClick={(event) => {
        event.stopPropagation();
        onPress();
      }}
      style={{ ...BUTTON_RESET, ...style }}
    >
      {content}
    </button>
  ) : (
    <div
      {...attributes}
      role="img"
      aria-hidden={accessibilityLabel === undefined}
      style={{ ...style, pointerEvents: "none" }}
    >
      {content}
    </div>
  );
}

function FakeMapView(props: MapViewProps & { tileImages: TileImages }): ReactNode {
  const { size, isInteractive, isDark, tileLayers, markers, circles, tileImages } = props;
  const [camera, controls] = useMapCamera(props);
  const gestureHandlers = useMapGestures(controls);
  const viewport = { camera, size };

  return (
    <div
      data-testid="map-view"
      data-camera={`${camera.center.lat.toFixed(6)},${camera.center.lon.toFixed(6)},${camera.zoom.toFixed(2)}`}
      {...(isInteractive && { ...gestureHandlers, role: "group", "aria-label": "Map", tabIndex: 0 })}
      style={{
        position: "absolute",
        inset: 0,
        // Unlike `hidden`, this does not scroll when a marker outside the view takes the focus.
        overflow: "clip",
        outlineOffset: -2,
        background: BACKDROP_COLORS[isDark ? "dark" : "light"],
        userSelect: "none",
        ...(isInteractive ? { cursor: "grab", touchAction: "none" } : { pointerEvents: "none" }),
      }}
    >
      {tileLayers.map((layer) => (
        <TileLayer key={layer.id} layer={layer} viewport={viewport} tileImages={tileImages} />
      ))}
      {circles.map((circle) => (
        <CircleShape key={circle.id} circle={circle} viewport={viewport} />
      ))}
      {markers.map((marker) => (
        <MarkerBox key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </div>
  );
}

/** A map of DOM elements that draws the fake tile store's tiles. A plain backdrop stands for the platform's base map. */
export function createFakeMapView(tileImages: TileImages): ComponentType<MapViewProps> {
  return function BoundFakeMapView(props) {
    return <FakeMapView {...props} tileImages={tileImages} />;
  };
}
