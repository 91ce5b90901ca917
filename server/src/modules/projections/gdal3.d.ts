// The package declares types for its browser entry point alone; the Node one has the same interface.
declare module "gdal3.js/node.js" {
  export { default } from "gdal3.js";
}
