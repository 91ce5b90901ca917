import { and, eq, inArray, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { addresses, addressLists, addressTerms } from "../../db/schema/addresses.ts";
import type { GeocodeResult } from "../geocoding/schemas.ts";
import type { AddressImport } from "./address-file.ts";
import { getLastTerm, type TermBitmap } from "./search-index.ts";

/** Bounds a search for a prefix of four or more characters that starts very many words. */
const MAX_TERM_COUNT_PER_WORD = 1000;

export type AddressListRow = typeof addressLists.$inferSelect;

export async function findAddressList(
  database: Database,
  orgId: string,
): Promise<AddressListRow | undefined> {
  const [list] = await database.select().from(addressLists).where(eq(addressLists.orgId, orgId));
  return list;
}

export async function updatePublicAccess(
  database: Database,
  orgId: string,
  isPublic: boolean,
): Promise<AddressListRow | undefined> {
  const [list] = await database
    .update(addressLists)
    .set({ isPublic })
    .where(eq(addressLists.orgId, orgId))
    .returning();
  return list;
}

async function deleteAddressRows(transaction: Database, orgId: string): Promise<void> {
  await transaction.delete(addresses).where(eq(addresses.orgId, orgId));
  await transaction.delete(addressTerms).where(eq(addressTerms.orgId, orgId));
}

export async function deleteAddressList(transaction: Database, orgId: string): Promise<void> {
  const deletedLists = await transaction
    .delete(addressLists)
    .where(eq(addressLists.orgId, orgId))
    .returning();
  // With no list, any rows belong to a first import that has just committed.
  if (deletedLists.length > 0) await deleteAddressRows(transaction, orgId);
}

export async function replaceAddresses(
  transaction: Database,
  orgId: string,
  { addressCount, addressBatches, termBatches }: AddressImport,
  updatedAt: Date,
): Promise<void> {
  // First, because the row's lock serializes parallel imports.
  await transaction
    .insert(addressLists)
    .values({ orgId, addressCount, updatedAt })
    .onConflictDoUpdate({ target: addressLists.orgId, set: { addressCount, updatedAt } });
  await deleteAddressRows(transaction, orgId);
  for (const batch of addressBatches) {
    await transaction.execute(sql`
      insert into ${addresses} (org_id, ordinal, label, lat, lon)
      select ${orgId}, ordinal, label, lat, lon
      from json_to_recordset(${batch}) as batch (ordinal integer, label text, lat float8, lon float8)`);
  }
  for (const batch of termBatches) {
    await transaction.execute(sql`
      insert into ${addressTerms} (org_id, term, ordinals)
      select ${orgId}, term, decode(ordinals, 'base64')
      from json_to_recordset(${batch}) as batch (term text, ordinals text)`);
  }
}

/** Returns the terms that each of `words` is a prefix of. */
export async function selectTermBitmaps(
  database: Database,
  orgId: string,
  words: string[],
): Promise<TermBitmap[]> {
  const matchingTerms = database
    .select({ term: addressTerms.term, ordinals: addressTerms.ordinals })
    .from(addressTerms)
    .where(and(eq(addressTerms.orgId, orgId), sql`${addressTerms.term} between first_term and last_term`))
    .orderBy(addressTerms.term)
    .limit(MAX_TERM_COUNT_PER_WORD)
    .as("matching_terms");
  const [firstTerms, lastTerms] = [sql.param(words), sql.param(words.map(getLastTerm))];
  return database
    .select({ term: matchingTerms.term, ordinals: matchingTerms.ordinals })
    .from(sql`unnest(${firstTerms}::text[], ${lastTerms}::text[]) as ranges (first_term, last_term)`)
    .crossJoinLateral(matchingTerms);
}

/** Returns the addresses in the order of `ordinals`. */
export async function selectAddresses(
  database: Database,
  orgId: string,
  ordinals: number[],
): Promise<GeocodeResult[]> {
  return database
    .select({ lat: addresses.lat, lon: addresses.lon, label: addresses.label })
    .from(addresses)
    .where(and(eq(addresses.orgId, orgId), inArray(addresses.ordinal, ordinals)))
    .orderBy(sql`array_position(${sql.param(ordinals)}::integer[], ${addresses.ordinal})`);
}

/** Without fresh statistics the planner may take a new list for a few rows and scan it. */
export async function analyzeAddressTables(database: Database): Promise<void> {
  await database.execute(sql`analyze (skip_locked) ${addresses}, ${addressTerms}`);
}
