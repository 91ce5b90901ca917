import { Platform } from "react-native";
import type MapView from "react-native-maps";
import type { EdgePadding, LatLng, MapViewProps, Region } from "react-native-maps";
import {
  getVisibleBounds,
  getWorldSize,
  MAX_ZOOM,
  MIN_ZOOM,
  TILE_SIZE,
  type MapCamera,
} from "@/lib/geo/camera";
import { projectPosition, unprojectPoint, wrapLongitude, type LatLon } from "@/lib/geo/web-mercator";

/** What differs between the two map SDKs. `width` is the dp between the left and right insets. */
interface MapProvider {
  /** The insets that the SDK adds to `mapPadding` by itself. */
  getImplicitInsets: (safeAreaInsets: EdgePadding) => EdgePadding;
  getInitialProps: (camera: MapCamera, width: number) => MapViewProps;
  moveCamera: (map: MapView, camera: MapCamera, width: number, isAnimated: boolean) => void;
  convertToCamera: (region: Region, width: number) => MapCamera;
}

const NO_INSETS: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };
const ANIMATION_DURATION_MS = 350;

export function convertToLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

function getZoom(longitudeDelta: number, width: number): number {
  // Google's delta is negative across the antimeridian.
  const longitudeSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return Math.log2((360 * width) / (longitudeSpan * TILE_SIZE));
}

const googleProvider: MapProvider = {
  getImplicitInsets: () => NO_INSETS,
  getInitialProps: ({ center, zoom }) => ({
    initialCamera: { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 },
    /* eslint-disable @typescript-eslint/no-deprecated -- These are deprecated only for Apple's map. */
    minZoomLevel: MIN_ZOOM,
    maxZoomLevel: MAX_ZOOM,
    /* eslint-enable @typescript-eslint/no-deprecated */
  }),
  moveCamera: (map, { center, zoom }, _width, isAnimated) => {
    const camera = { center: convertToLatLng(center), zoom };
    if (isAnimated) map.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
    else map.setCamera(camera);
  },
  // `latitude` is the mean of the north and south edges, which in Web Mercator is not the view's centre.
  convertToCamera: ({ latitude, longitude, latitudeDelta, longitudeDelta }, width) => {
    const north = projectPosition({ lat: latitude + latitudeDelta / 2, lon: longitude });
    const south = projectPosition({ lat: latitude - latitudeDelta / 2, lon: longitude });
    return {
      center: unprojectPoint({ x: north.x, y: (north.y + south.y) / 2 }),
      zoom: getZoom(longitudeDelta, width),
    };
  },
};

// MapKit has no zoom level. It is given a strip 1 dp high to fit, so that the width alone decides the scale.
const appleProvider: MapProvider = {
  getImplicitInsets: (safeAreaInsets) => safeAreaInsets,
  getInitialProps: (camera, width) => {
    const { north, south } = getVisibleBounds(camera, { width, height: 1 });
    const longitudeDelta = Math.min(360, (360 * width) / getWorldSize(camera.zoom));
    return {
      initialRegion: { ...convertToLatLng(camera.center), latitudeDelta: north - south, longitudeDelta },
    };
  },
  // `animateToRegion` mutes the region events. When the map is already there, that includes the next drag's.
  moveCamera: (map, camera, width, isAnimated) => {
    const { west, south, east, north } = getVisibleBounds(camera, { width, height: 1 });
    const positions = [{ lat: north, lon: west }, camera.center, { lat: south, lon: east }];
    map.fitToCoordinates(positions.map(convertToLatLng), { edgePadding: NO_INSETS, animated: isAnimated });
  },
  convertToCamera: ({ latitude, longitude, longitudeDelta }, width) => ({
    center: { lat: latitude, lon: wrapLongitude(longitude) },
    zoom: getZoom(longitudeDelta, width),
  }),
};

/** iOS never uses Google's map, whose `UrlTile` has no opacity and cannot scale the tiles of a lower zoom level. */
export const mapProvider = Platform.OS === "android" ? googleProvider : appleProvider;

/** Both SDKs centre the camera between their insets, so `padding` makes opposite ones equal. */
export function balanceInsets(
  verticalInset: number,
  safeAreaInsets: EdgePadding,
): { padding: EdgePadding; horizontalInset: number } {
  const { top, right, bottom, left } = mapProvider.getImplicitInsets(safeAreaInsets);
  const vertical = Math.max(verticalInset, top, bottom);
  const horizontal = Math.max(left, right);
  return {
    padding: {
      top: vertical - top,
      right: horizontal - right,
      bottom: vertical - bottom,
      left: horizontal - left,
    },
    horizontalInset: horizontal,
  };
}
