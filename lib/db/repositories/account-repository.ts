import { and, count, eq, inArray, ne } from "drizzle-orm";
import type { Database } from "../database";
import { accounts, responses } from "../schema";
import { UNSENT_STATUSES } from "./response-repository";

export type Account = typeof accounts.$inferSelect;

export interface UnsentWork {
  account: Account;
  responseCount: number;
}

export class AccountRepository {
  constructor(private readonly database: Database) {}

  async findAccountById(accountId: string): Promise<Account | undefined> {
    const [account] = await this.database.runQuery((db) =>
      db.select().from(accounts).where(eq(accounts.id, accountId)),
    );
    return account;
  }

  async getAccountById(accountId: string): Promise<Account> {
    const account = await this.findAccountById(accountId);
    if (!account) throw new Error(`accountId ${accountId} is not stored`);
    return account;
  }

  /** A returning user keeps their stored `id`, and with it their data. */
  async upsertAccount({ id, ...profile }: Account): Promise<Account> {
    const [account] = await this.database.runQuery((db) =>
      db
        .insert(accounts)
        .values({ id, ...profile })
        .onConflictDoUpdate({ target: [accounts.portalUrl, accounts.userId], set: profile })
        .returning(),
    );
    if (!account) throw new Error(`upsert of the account with userId ${profile.userId} returned no row`);
    return account;
  }

  listUnsentWork(): Promise<UnsentWork[]> {
    return this.database.runQuery((db) =>
      db
        .select({ account: accounts, responseCount: count() })
        .from(accounts)
        .innerJoin(
          responses,
          and(eq(responses.accountId, accounts.id), inArray(responses.status, UNSENT_STATUSES)),
        )
        .where(ne(accounts.role, "anonymous"))
        .groupBy(accounts.id),
    );
  }
}
