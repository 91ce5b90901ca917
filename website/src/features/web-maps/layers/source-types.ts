import type { IconType } from "react-icons";
import { IoGridOutline, IoImageOutline, IoServerOutline, IoShapesOutline } from "react-icons/io5";
import type { Layer } from "~/api/web-maps";

export type SourceType = Layer["source"]["type"];

export const SOURCE_TYPES: SourceType[] = ["xyz", "wms", "arcgis", "geojson"];

export const SOURCE_APPEARANCES: Record<SourceType, { label: string; icon: IconType }> = {
  xyz: { label: "XYZ tiles", icon: IoGridOutline },
  wms: { label: "WMS", icon: IoImageOutline },
  arcgis: { label: "ArcGIS", icon: IoServerOutline },
  geojson: { label: "GeoJSON", icon: IoShapesOutline },
};
