import type { MapConfig } from "../../config.ts";
import type { Database } from "../../db/database.ts";
import type { AuthService } from "../auth/service.ts";
import { DEFAULT_LAYER_ID, findDefaultLayer } from "../layers/default-layer.ts";
import type { PublicMapViewer } from "../web-maps/map-viewer.ts";
import {
  prepareFindPublicLayer,
  prepareFindTokenLayer,
  type FindPublicLayer,
  type FindTokenLayer,
  type TileLayer,
} from "./access-queries.ts";

/** Finds the layer of a tile request. Nothing is cached, so a loss of access applies to the next request. */
export class TileAccessService {
  private readonly findTokenLayer: FindTokenLayer;
  private readonly findStoredPublicLayer: FindPublicLayer;

  constructor(
    database: Database,
    private readonly config: MapConfig,
    private readonly authService: AuthService,
  ) {
    this.findTokenLayer = prepareFindTokenLayer(database);
    this.findStoredPublicLayer = prepareFindPublicLayer(database);
  }

  /** Returns undefined for an invalid token, and no `layer` if the member's organization lacks it. */
  async findMember(token: string, layerId: string): Promise<{ layer: TileLayer | undefined } | undefined> {
    const isDefault = layerId === DEFAULT_LAYER_ID;
    const row = await this.authService.verifyToken(token, (tokenHash) =>
      this.findTokenLayer(tokenHash, isDefault ? null : layerId),
    );
    if (!row) return undefined;
    if (isDefault) return { layer: findDefaultLayer(this.config, { type: "member", orgId: row.user.orgId }) };
    return { layer: row.layer ?? undefined };
  }

  async findPublicLayer(viewer: PublicMapViewer, layerId: string): Promise<TileLayer | undefined> {
    if (layerId === DEFAULT_LAYER_ID) return findDefaultLayer(this.config, viewer);
    return viewer.webMapId === null ? undefined : this.findStoredPublicLayer(viewer.webMapId, layerId);
  }
}
