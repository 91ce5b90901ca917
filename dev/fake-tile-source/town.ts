import { readFeatures } from "./features";

/** Alder Bay is fictional. Each feature has a `kind`, and land use is in drawing order. */
export const TOWN = {
  landUse: readFeatures("dev/demo/town/landuse.geojson"),
  water: readFeatures("dev/demo/town/water.geojson"),
  buildings: readFeatures("dev/demo/town/buildings.geojson"),
  roads: readFeatures("dev/demo/town/roads.geojson"),
  places: readFeatures("dev/demo/town/places.geojson"),
};
