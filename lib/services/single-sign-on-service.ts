import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base64urlnopad } from "@scure/base";
import { Mutex } from "async-mutex";
import { z } from "zod";
import { exchangeSingleSignOnCode, startSingleSignOn } from "@/lib/api/auth";
import type { ApiClient } from "@/lib/api/client";
import type { Account } from "@/lib/db/repositories/account-repository";
import type { AuthBrowser } from "@/lib/device/auth-browser";
import type { SecureStore } from "@/lib/device/secure-store";
import type { AuthService } from "./auth-service";
import { portalSchema, type Portal } from "./preferences";

const REQUEST_KEY = "singleSignOnRequest";
const requestSchema = z.object({ portal: portalSchema, codeVerifier: z.string() });
const refusalSchema = z.enum(["access_denied", "unknown_account", "provider_error"]).catch("provider_error");

interface SingleSignOnDependencies {
  apiClient: ApiClient;
  authService: AuthService;
  authBrowser: AuthBrowser;
  secureStore: SecureStore;
  createUuid: () => string;
}

export class SingleSignOnError extends Error {
  constructor(readonly refusal: z.infer<typeof refusalSchema>) {
    super(`single sign-on ended with error "${refusal}"`);
  }
}

/** The server runs OpenID Connect. The app receives a single-use code that only its PKCE verifier can redeem. */
export class SingleSignOnService {
  private readonly redirectMutex = new Mutex();

  constructor(private readonly dependencies: SingleSignOnDependencies) {}

  /** Resolves to the redirect URL for `completeSignIn`, or to undefined when the browser was closed. */
  async openProvider(portal: Portal, email: string): Promise<string | undefined> {
    const { apiClient, authBrowser, secureStore, createUuid } = this.dependencies;
    const codeVerifier = createUuid() + createUuid();
    const { authorizationUrl } = await startSingleSignOn(apiClient, portal.baseUrl, {
      email,
      codeChallenge: base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))),
      redirectUri: authBrowser.redirectUrl,
    });
    // Stored because the system may end the app while the user is in the browser or an authenticator.
    await secureStore.setItem(REQUEST_KEY, JSON.stringify({ portal, codeVerifier }));
    return authBrowser.openAuthSession(authorizationUrl);
  }

  isRedirectUrl(url: string): boolean {
    return url.startsWith(this.dependencies.authBrowser.redirectUrl);
  }

  /** Resolves to undefined when no sign-in is waiting, as for the second delivery of one redirect. */
  completeSignIn(redirectUrl: string): Promise<Account | undefined> {
    const { apiClient, authService, secureStore } = this.dependencies;
    return this.redirectMutex.runExclusive(async () => {
      const storedRequest = await secureStore.getItem(REQUEST_KEY);
      if (storedRequest === null) return undefined;
      await secureStore.deleteItem(REQUEST_KEY);

      const { portal, codeVerifier } = requestSchema.parse(JSON.parse(storedRequest));
      const { searchParams } = new URL(redirectUrl);
      const code = searchParams.get("code");
      if (code === null) throw new SingleSignOnError(refusalSchema.parse(searchParams.get("error")));
      const session = await exchangeSingleSignOnCode(apiClient, portal.baseUrl, { code, codeVerifier });
      return authService.storeSession(portal, session);
    });
  }
}
