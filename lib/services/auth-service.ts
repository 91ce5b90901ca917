import { z } from "zod";
import { createToken, revokeToken, type Credentials, type SessionReply } from "@/lib/api/auth";
import type { ApiClient, PortalConnection } from "@/lib/api/client";
import { hasHttpStatus, RequestError } from "@/lib/api/request-failure";
import type { Account, AccountRepository } from "@/lib/db/repositories/account-repository";
import type { SecureStore } from "@/lib/device/secure-store";
import type { Portal } from "./preferences";
import type { ServiceEvents } from "./service-events";

const SESSION_KEY = "session";

// One item holds both values, so that no interrupted write can pair a token with another account.
const sessionSchema = z.object({ accountId: z.string(), token: z.string() });

interface Session {
  account: Account;
  token: string;
  isExpired: boolean;
}

interface AuthDependencies {
  apiClient: ApiClient;
  accountRepository: AccountRepository;
  secureStore: SecureStore;
  events: ServiceEvents;
  createUuid: () => string;
}

export function getAccountPortal(account: Account): Portal {
  return { kind: account.portalKind, baseUrl: account.portalUrl, name: account.orgName };
}

/** Owns the token. No other module stores it, and it never enters the Redux state. */
export class AuthService {
  private session: Session | undefined;

  constructor(private readonly dependencies: AuthDependencies) {}

  /** Returns the signed-in account, using no network. */
  async restoreSession(): Promise<Account | undefined> {
    if (this.session) return this.session.account;
    const storedSession = await this.readStoredSession();
    if (!storedSession) return undefined;
    const account = await this.dependencies.accountRepository.findAccountById(storedSession.accountId);
    // The iOS keychain outlives an uninstall and the database does not.
    if (!account) return undefined;
    this.session = { account, token: storedSession.token, isExpired: false };
    return account;
  }

  async signIn(portal: Portal, credentials: Credentials): Promise<Account> {
    return this.storeSession(
      portal,
      await createToken(this.dependencies.apiClient, portal.baseUrl, credentials),
    );
  }

  async storeSession(portal: Portal, { token, user }: SessionReply): Promise<Account> {
    const { accountRepository, secureStore, createUuid } = this.dependencies;
    const account = await accountRepository.upsertAccount({
      ...user,
      id: createUuid(),
      userId: user.id,
      portalKind: portal.kind,
      portalUrl: portal.baseUrl,
    });
    await secureStore.setItem(SESSION_KEY, JSON.stringify({ accountId: account.id, token }));
    this.session = { account, token, isExpired: false };
    return account;
  }

  /** Removes the token alone. Revoking it on the server is best effort, because sign-out works offline. */
  async signOut(): Promise<void> {
    const { session } = this;
    await this.dependencies.secureStore.deleteItem(SESSION_KEY);
    this.session = undefined;
    if (!session || session.isExpired) return;
    const connection = { baseUrl: session.account.portalUrl, token: session.token };
    revokeToken(this.dependencies.apiClient, connection).catch((error: unknown) => {
      console.info("token revocation failed; the token will expire unused", error);
    });
  }

  /** The account whose requests can be authenticated now, if any. */
  getAuthenticatedAccountId(): string | undefined {
    return this.session?.isExpired === false ? this.session.account.id : undefined;
  }

  /**
   * Calls `sendRequest` with the token of `accountId`, or with none for an anonymous account. A 401 reply to a
   * token marks the session as expired.
   */
  async callAsAccount<Reply>(
    accountId: string,
    sendRequest: (client: ApiClient, connection: PortalConnection) => Promise<Reply>,
  ): Promise<Reply> {
    const { session } = this;
    if (session?.account.id !== accountId) {
      const { role, portalUrl } = await this.dependencies.accountRepository.getAccountById(accountId);
      if (role !== "anonymous") throw new RequestError({ kind: "http", status: 401 });
      return sendRequest(this.dependencies.apiClient, { baseUrl: portalUrl });
    }
    try {
      return await sendRequest(this.dependencies.apiClient, {
        baseUrl: session.account.portalUrl,
        token: session.token,
      });
    } catch (error) {
      if (error instanceof RequestError && hasHttpStatus(error.failure, 401) && session === this.session) {
        session.isExpired = true;
        this.dependencies.events.emit("sessionExpired");
      }
      throw error;
    }
  }

  private async readStoredSession(): Promise<z.infer<typeof sessionSchema> | undefined> {
    try {
      const item = await this.dependencies.secureStore.getItem(SESSION_KEY);
      return item === null ? undefined : sessionSchema.parse(JSON.parse(item));
    } catch (error) {
      console.warn(`secure store key "${SESSION_KEY}" is unreadable; starting signed out`, error);
      return undefined;
    }
  }
}
