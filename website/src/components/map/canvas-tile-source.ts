import ImageTile from "ol/ImageTile";
import XYZ, { type Options } from "ol/source/XYZ";
import type { TileCoord } from "ol/tilecoord";
import TileState from "ol/TileState";

export const TILE_SIZE_PIXELS = 256;

type DrawTile = (context: CanvasRenderingContext2D, url: string, tileCoord: TileCoord) => Promise<void>;

/** A source whose tiles `drawTile` paints. A rejection is reported as a `tileloaderror` event. */
export function createCanvasTileSource(options: Options, drawTile: DrawTile): XYZ {
  return new XYZ({
    ...options,
    tileLoadFunction: (tile, url) => {
      const canvas = document.createElement("canvas");
      canvas.width = canvas.height = TILE_SIZE_PIXELS * (options.tilePixelRatio ?? 1);
      const context = canvas.getContext("2d");
      if (!context || !(tile instanceof ImageTile)) {
        tile.setState(TileState.ERROR);
        return;
      }
      drawTile(context, url, tile.getTileCoord()).then(
        () => tile.setImage(canvas),
        () => tile.setState(TileState.ERROR),
      );
    },
  });
}
