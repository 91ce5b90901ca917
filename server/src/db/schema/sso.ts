import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { organizations, users } from "./accounts.ts";
import { TIMESTAMP_OPTIONS } from "./columns.ts";

export const identityProviders = pgTable("identity_providers", {
  orgId: uuid()
    .primaryKey()
    .references(() => organizations.id, { onDelete: "cascade" }),
  issuerUrl: text().notNull(),
  clientId: text().notNull(),
  clientSecret: text().notNull(),
});

const pendingLoginColumns = {
  /** Deleting a provider deletes the logins in progress through it. */
  orgId: uuid()
    .notNull()
    .references(() => identityProviders.orgId, { onDelete: "cascade" }),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
  /** The app's PKCE challenge. */
  codeChallenge: text().notNull(),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
};

/** Logins that wait for the identity provider's callback. */
export const ssoAttempts = pgTable(
  "sso_attempts",
  {
    stateHash: text().primaryKey(),
    ...pendingLoginColumns,
    redirectUri: text().notNull(),
    nonce: text().notNull(),
    /** The server's own PKCE verifier, towards the identity provider. */
    providerCodeVerifier: text().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** Logins that the identity provider has confirmed and the app has not yet exchanged for a token. */
export const ssoCodes = pgTable(
  "sso_codes",
  { codeHash: text().primaryKey(), ...pendingLoginColumns },
  (table) => [index().on(table.expiresAt)],
);
