import type { Database } from "../../db/database.ts";
import type { User } from "../users/schemas.ts";
import type { OidcClient } from "./oidc-client.ts";
import { deleteProvider, findProvider, upsertProvider } from "./queries.ts";
import type { IdentityProvider, SsoSettings } from "./schemas.ts";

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

  async replaceProvider(user: User, provider: IdentityProvider): Promise<SsoSettings> {
    await this.oidcClient.discoverProvider(provider);
    await upsertProvider(this.database, user.orgId, provider);
    return this.getSettings(user);
  }

  deleteProvider(user: User): Promise<void> {
    return deleteProvider(this.database, user.orgId);
  }
}
