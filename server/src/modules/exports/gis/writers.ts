export { writeFileGeodatabase } from "./file-geodatabase.ts";
export { writeGeoJson } from "./geojson.ts";
export { writeGeoPackage } from "./geopackage.ts";
export { writeShapefile } from "./shapefile.ts";
