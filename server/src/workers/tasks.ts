import { parseAddressFile } from "../modules/addresses/address-file.ts";
import { parseFeatureFile } from "../modules/layers/feature-file.ts";
import { parseWmsCapabilities } from "../modules/layers/wms-capabilities.ts";
import { findCoordinateSystem, findCoordinateSystemByWkt } from "../modules/projections/catalogue.ts";
import { transformPoints } from "../modules/projections/gdal.ts";
import { createProj4Definition } from "../modules/projections/proj4-definition.ts";
import { searchProjections } from "../modules/projections/search.ts";
import { parseTableFile } from "../modules/tables/table-file.ts";
import { drawFeatureTile } from "../modules/tiles/feature-index.ts";

/** The functions that run in a worker process. Only `worker.ts` imports them as values. */
export const WORKER_TASKS = {
  createProj4Definition,
  drawFeatureTile,
  findCoordinateSystem,
  findCoordinateSystemByWkt,
  parseAddressFile,
  parseFeatureFile,
  parseTableFile,
  parseWmsCapabilities,
  searchProjections,
  transformPoints,
};

export type WorkerTasks = typeof WORKER_TASKS;
