import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { organizations } from "../../db/schema/accounts.ts";

export async function insertOrganization(
  database: Database,
  organization: typeof organizations.$inferInsert,
): Promise<void> {
  await database.insert(organizations).values(organization);
}

export async function selectOrganizationNames(database: Database, limit: number): Promise<string[]> {
  const rows = await database.select({ name: organizations.name }).from(organizations).limit(limit);
  return rows.map((row) => row.name);
}

/** Blocks other callers until the transaction ends; rows that reference the organization stay writable. */
export async function lockOrganization(transaction: Database, orgId: string): Promise<void> {
  await transaction
    .select({ id: organizations.id })
    .from(organizations)
    .where(eq(organizations.id, orgId))
    .for("no key update");
}

export async function updateOrganizationName(database: Database, orgId: string, name: string): Promise<void> {
  await database.update(organizations).set({ name }).where(eq(organizations.id, orgId));
}
