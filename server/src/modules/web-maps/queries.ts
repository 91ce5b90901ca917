import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { webMaps } from "../../db/schema/web-maps.ts";

export type WebMapRow = typeof webMaps.$inferSelect;

export async function selectWebMaps(database: Database, orgId: string): Promise<WebMapRow[]> {
  return database.select().from(webMaps).where(eq(webMaps.orgId, orgId)).orderBy(webMaps.title, webMaps.id);
}

export async function findWebMap(
  database: Database,
  orgId: string,
  webMapId: string,
): Promise<WebMapRow | undefined> {
  const [webMap] = await database
    .select()
    .from(webMaps)
    .where(and(eq(webMaps.orgId, orgId), eq(webMaps.id, webMapId)));
  return webMap;
}

export async function insertWebMap(database: Database, webMap: WebMapRow): Promise<void> {
  await database.insert(webMaps).values(webMap);
}

export async function updateWebMap(
  database: Database,
  webMapId: string,
  changes: Partial<WebMapRow>,
): Promise<void> {
  await database.update(webMaps).set(changes).where(eq(webMaps.id, webMapId));
}

export async function deleteWebMap(database: Database, webMapId: string): Promise<void> {
  await database.delete(webMaps).where(eq(webMaps.id, webMapId));
}
