import type { components } from "@cairnfield/api-types";

type Schemas = components["schemas"];

export interface DemoLayer {
  settings: Required<Omit<Schemas["NewLayer"], "source">>;
  /** The fake tile source serves `xyz` and `wms`. The server returns `color` in upper case. */
  content: { type: "xyz" } | { type: "wms" } | { type: "geojson"; color: string; path: string };
}

const OVERLAY_SETTINGS = {
  visible: false,
  isBaseLayer: false,
  opacity: 1,
  attribution: "Alder Bay Council (fictional data)",
  allowsDownload: true,
  isPublic: false,
  minZoom: 0,
  maxZoom: 19,
};

export const DEMO_ADDRESSES_PATH = "dev/demo/town/addresses.csv";

export const DEMO_WEB_MAP = {
  title: "Alder Bay",
  projectionWkid: 27700,
  bookmarks: [
    { name: "Town centre", xmin: 259_250, ymin: 316_550, xmax: 259_800, ymax: 317_100 },
    { name: "Millmead Park", xmin: 259_650, ymin: 316_600, xmax: 260_020, ymax: 316_880 },
    { name: "Harbour", xmin: 258_950, ymin: 316_500, xmax: 259_320, ymax: 316_800 },
  ],
} satisfies Schemas["NewWebMap"];

/** Bottom first. */
export const DEMO_LAYERS: DemoLayer[] = [
  {
    settings: { ...OVERLAY_SETTINGS, title: "Street map", visible: true, isBaseLayer: true, isPublic: true },
    content: { type: "xyz" },
  },
  {
    settings: { ...OVERLAY_SETTINGS, title: "Survey plan", allowsDownload: false },
    content: { type: "wms" },
  },
  {
    settings: { ...OVERLAY_SETTINGS, title: "Wards", isPublic: true },
    content: { type: "geojson", color: "#6741C9", path: "dev/demo/town/wards.geojson" },
  },
  {
    // Translucent, because the mains run over the street names.
    settings: { ...OVERLAY_SETTINGS, title: "Water mains", opacity: 0.6 },
    content: { type: "geojson", color: "#0A7EA4", path: "dev/demo/town/water-mains.geojson" },
  },
];
