import { buffer } from "node:stream/consumers";
import type { Logger } from "pino";
import type { Database } from "../../../db/database.ts";
import { ProblemError } from "../../../http/problem.ts";
import type { FileStorage } from "../../../storage/file-storage.ts";
import type { AttachmentDeclaration } from "../../attachments/schemas.ts";
import type { ImageSource } from "../placeholders/fields.ts";
import type { ReportImage } from "../placeholders/template-tree.ts";
import { findStorageKey } from "../queries.ts";
import type { MapRenderer } from "./map-renderer.ts";
import type { MapPosition } from "./map-viewport.ts";
import { preparePicture } from "./pictures.ts";

/** Supplies the images of one report or batch. A file that cannot be shown becomes a sentence that says so. */
export class ReportImageSource implements ImageSource {
  unavailableFileCount = 0;

  constructor(
    private readonly database: Database,
    private readonly storage: FileStorage,
    private readonly logger: Logger,
    readonly mapRenderer: MapRenderer,
  ) {}

  async loadAttachment(
    responseId: string,
    { id, kind }: AttachmentDeclaration,
    sizeCm: number,
    description: string,
  ): Promise<ReportImage | string> {
    const storageKey = await findStorageKey(this.database, responseId, id);
    if (storageKey === undefined) {
      this.unavailableFileCount++;
      return `[This ${kind} has not arrived from the device]`;
    }
    try {
      const content = await buffer(await this.storage.openFile(storageKey));
      return await preparePicture(content, kind === "signature", sizeCm, description);
    } catch (error) {
      // During an outage the report would lack every picture.
      if (error instanceof ProblemError && error.code === "storage_unavailable") throw error;
      this.logger.warn({ error, storageKey }, "attachment left out of a report");
      this.unavailableFileCount++;
      return `[This ${kind} could not be read]`;
    }
  }

  drawMap(positions: MapPosition[], widthCm: number): Promise<ReportImage> {
    return this.mapRenderer.drawMap(positions, widthCm);
  }
}
