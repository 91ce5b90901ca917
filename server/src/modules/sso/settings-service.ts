import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import { lockOrganization } from "../organizations/queries.ts";
import { assertAdminRemains } from "../users/member-queries.ts";
import type { User } from "../users/schemas.ts";
import type { OidcClient } from "./oidc-client.ts";
import { deleteProvider, findProvider, upsertProvider } from "./queries.ts";
import type { IdentityProviderInput, SsoSettings } from "./schemas.ts";

export class SsoSettingsService {
  constructor(
    private readonly database: Database,
    private readonly oidcClient: OidcClient,
  ) {}

  async getSettings(user: User): Promise<SsoSettings> {
    const provider = await findProvider(this.database, user.orgId);
    return {
      issuerUrl: provider?.issuerUrl ?? null,
      clientId: provider?.clientId ?? null,
      callbackUrl: this.oidcClient.getCallbackUrl(user.orgId),
    };
  }

  async replaceProvider(user: User, input: IdentityProviderInput): Promise<SsoSettings> {
    const clientSecret = input.clientSecret ?? (await this.getStoredSecret(user.orgId, input.issuerUrl));
    const provider = { ...input, clientSecret };
    await this.oidcClient.discoverProvider(provider);
    await upsertProvider(this.database, user.orgId, provider);
    return this.getSettings(user);
  }

  deleteProvider(user: User): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await lockOrganization(transaction, user.orgId);
      await deleteProvider(transaction, user.orgId);
      await assertAdminRemains(transaction, user.orgId);
    });
  }

  /** A secret is never reused for another issuer, which would receive it. */
  private async getStoredSecret(orgId: string, issuerUrl: string): Promise<string> {
    const provider = await findProvider(this.database, orgId);
    if (provider?.issuerUrl === issuerUrl) return provider.clientSecret;
    throw new ProblemError("invalid_request", "body.clientSecret: required for a new issuerUrl");
  }
}
