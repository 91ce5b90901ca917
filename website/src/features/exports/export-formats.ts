import type { IconType } from "react-icons";
import {
  IoCodeSlashOutline,
  IoCubeOutline,
  IoDocumentTextOutline,
  IoGridOutline,
  IoReaderOutline,
  IoServerOutline,
  IoShapesOutline,
} from "react-icons/io5";
import type { Export, ExportFormat } from "~/api/exports";

interface FormatDescription {
  name: string;
  extension: string;
  icon: IconType;
  summary: string;
  hasProjection?: boolean;
}

export const TABLE_FORMATS: ExportFormat[] = ["csv", "xlsx"];
export const GIS_FORMATS: ExportFormat[] = ["shapefile", "filegdb", "geopackage", "geojson"];

export const FORMAT_DESCRIPTIONS: Record<Export["format"], FormatDescription> = {
  csv: {
    name: "CSV",
    extension: ".csv",
    icon: IoDocumentTextOutline,
    summary: "Plain text that any tool reads. Each repeat is a file of its own, in one ZIP.",
  },
  xlsx: {
    name: "Excel",
    extension: ".xlsx",
    icon: IoGridOutline,
    summary: "A workbook with real numbers and dates, and a sheet for each repeat.",
  },
  shapefile: {
    name: "Shapefile",
    extension: ".shp.zip",
    icon: IoShapesOutline,
    summary: "For any GIS. Long names and long text are shortened, and listed in full beside it.",
    hasProjection: true,
  },
  filegdb: {
    name: "File geodatabase",
    extension: ".gdb.zip",
    icon: IoServerOutline,
    summary: "For ArcGIS, with aliases, domains and a table for each repeat.",
    hasProjection: true,
  },
  geopackage: {
    name: "GeoPackage",
    extension: ".gpkg",
    icon: IoCubeOutline,
    summary: "One file for QGIS or ArcGIS, with a table for each repeat.",
    hasProjection: true,
  },
  geojson: {
    name: "GeoJSON",
    extension: ".geojson",
    icon: IoCodeSlashOutline,
    summary: "For web maps and scripts. Always in WGS 84 longitude and latitude.",
  },
  report: {
    name: "Word report",
    extension: ".docx",
    icon: IoReaderOutline,
    summary: "Made from a template.",
  },
};
