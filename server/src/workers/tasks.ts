import { parseAddressFile } from "../modules/addresses/address-file.ts";
import { parseFeatureFile } from "../modules/layers/feature-file.ts";
import { parseWmsCapabilities } from "../modules/layers/wms-capabilities.ts";
import { findCoordinateSystem, findCoordinateSystemByWkt } from "../modules/projections/catalogue.ts";
import { transformPoints } from "../modules/projections/gdal.ts";
import { createProj4Definition } from "../modules/projections/proj4-definition.ts";
import { searchProjections } from "../modules/projections/search.ts";
import { writeStarterTemplate } from "../modules/reports/starter/template-writer.ts";
import { fillTemplate } from "../modules/reports/word/template-filler.ts";
import {
  assertTemplateFillable,
  parseTemplate,
  parseUploadedTemplate,
} from "../modules/reports/word/template-parser.ts";
import { parseTableFile } from "../modules/tables/table-file.ts";
import { drawFeatureTile } from "../modules/tiles/feature-index.ts";
import { writeXlsform } from "../modules/xlsforms/export/write-xlsform.ts";
import { convertXlsformWithinLimit } from "../modules/xlsforms/limited-conversion.ts";

/** The functions that run in a worker process. Only `worker.ts` imports them as values. */
export const WORKER_TASKS = {
  assertTemplateFillable,
  convertXlsformWithinLimit,
  createProj4Definition,
  drawFeatureTile,
  fillTemplate,
  findCoordinateSystem,
  findCoordinateSystemByWkt,
  parseAddressFile,
  parseFeatureFile,
  parseTableFile,
  parseTemplate,
  parseUploadedTemplate,
  parseWmsCapabilities,
  searchProjections,
  transformPoints,
  writeStarterTemplate,
  writeXlsform,
};

export type WorkerTasks = typeof WORKER_TASKS;
