import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { authTokens, users } from "../../db/schema/accounts.ts";
import { layers } from "../../db/schema/web-maps.ts";
import { isActiveUserToken, type TokenRow } from "../auth/queries.ts";
import type { LayerRow } from "../layers/queries.ts";

const tileLayerColumns = {
  id: layers.id,
  revision: layers.revision,
  minZoom: layers.minZoom,
  maxZoom: layers.maxZoom,
  bounds: layers.bounds,
  tileSource: layers.tileSource,
  credentials: layers.credentials,
};

const IS_REQUESTED_LAYER = eq(layers.id, sql.placeholder("layerId"));

/** The part of a layer that its tiles are made from. */
export type TileLayer = Pick<LayerRow, keyof typeof tileLayerColumns>;

interface TokenLayerRow extends TokenRow {
  user: { id: string; orgId: string };
  /** Null unless the user's organization has the layer. */
  layer: TileLayer | null;
}

export type FindTokenLayer = (
  tokenHash: string,
  layerId: string | null,
) => Promise<TokenLayerRow | undefined>;
export type FindPublicLayer = (webMapId: string, layerId: string) => Promise<TileLayer | undefined>;

/** Reads the token and the layer together, so that a tile in memory costs one round trip. */
export function prepareFindTokenLayer(database: Database): FindTokenLayer {
  const statement = database
    .select({
      user: { id: users.id, orgId: users.orgId },
      lastUsedAt: authTokens.lastUsedAt,
      layer: tileLayerColumns,
    })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .leftJoin(layers, and(IS_REQUESTED_LAYER, eq(layers.orgId, users.orgId)))
    .where(isActiveUserToken(sql.placeholder("tokenHash")))
    .prepare("find_token_layer");
  return async (tokenHash, layerId) => (await statement.execute({ tokenHash, layerId }))[0];
}

export function prepareFindPublicLayer(database: Database): FindPublicLayer {
  const statement = database
    .select(tileLayerColumns)
    .from(layers)
    .where(
      and(IS_REQUESTED_LAYER, eq(layers.webMapId, sql.placeholder("webMapId")), eq(layers.isPublic, true)),
    )
    .prepare("find_public_layer");
  return async (webMapId, layerId) => (await statement.execute({ webMapId, layerId }))[0];
}
